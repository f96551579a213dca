import { screen, waitFor } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { createFakeEvents } from '@/testing/fakeEvents';
import { createFakeServices } from '@/testing/fakeServices';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildBalance } from '@/testing/fixtures/ledger';
import { readOutboxItems } from '@/testing/fixtures/outbox';
import { renderApp, setOnline } from '@/testing/renderApp';
import { pressButton, pressTab } from '@/testing/userActions';

describe('offline under "All properties"', () => {
  async function prefetchAndDisconnect() {
    const { api, services } = await renderApp({
      path: '/more',
      selection: 'all',
      routes: {
        'GET /bookings': { items: [buildBooking()], nextCursor: 'second-page' },
        'GET /balances': createPage([buildBalance()]),
      },
    });
    await waitFor(() => expect(api.getRequests('GET /balances')).not.toEqual([]));
    await setOnline(false);
    return services;
  }

  it('shows a list that was never opened', async () => {
    await prefetchAndDisconnect();
    await pressTab('Tenants');

    expect(await screen.findByText('Rohan Iyer')).toBeOnTheScreen();
  });

  it('says that a list has more rows than the phone holds', async () => {
    await prefetchAndDisconnect();
    await pressTab('Tenants');

    expect(await screen.findByText(/The rest of this list/)).toBeOnTheScreen();
  });

  it('records a payment', async () => {
    const services = await prefetchAndDisconnect();
    await pressTab('Payments');
    await pressButton(/Rohan Iyer/);
    await pressButton('Record ₹9,000');

    expect(readOutboxItems(services)).toMatchObject([
      { payload: { payments: [{ dueId: 'due-1', amount: '9000.00' }] } },
    ]);
  });
});

it('does not reload the properties for a change to a bed or a task', async () => {
  const events = createFakeEvents();
  const { api } = await renderApp({
    path: '/tenants',
    services: createFakeServices({ events }),
    routes: { 'GET /bookings': createPage([buildBooking()]) },
  });
  await screen.findByText('Rohan Iyer');

  events.emitMessage({
    changes: [
      { topic: 'tenancy', propertyId: 'property-1' },
      { topic: 'tasks', propertyId: 'property-2' },
    ],
  });
  await waitFor(() => expect(api.getRequests('GET /bookings')).toHaveLength(2));

  expect(api.getRequests('GET /properties')).toHaveLength(1);
});
