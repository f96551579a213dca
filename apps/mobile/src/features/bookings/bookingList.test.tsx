import { screen } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { buildBooking } from '@/testing/fixtures/bookings';
import { renderApp, setOnline } from '@/testing/renderApp';
import { pressButton, pressOption } from '@/testing/userActions';

async function renderBookings() {
  const onlineBooking = buildBooking({
    id: 'booking-2',
    tenantName: 'Dev Patel',
    source: 'online',
    status: 'reserved',
  });
  await renderApp({
    path: '/tenants',
    routes: { 'GET /bookings': createPage([buildBooking(), onlineBooking]) },
  });
  await screen.findByText('Rohan Iyer');
}

it.each(['Online', 'Reserved 1'])('narrows the list with the filter %s', async (filterLabel) => {
  await renderBookings();
  await pressOption(filterLabel);

  expect(screen.getByText('Dev Patel')).toBeOnTheScreen();
  expect(screen.queryByText('Rohan Iyer')).toBeNull();
});

it('opens a detail from the cached list while offline', async () => {
  await renderBookings();
  await setOnline(false);
  await pressButton(/Rohan Iyer/);

  expect(await screen.findByLabelText('Advance held: ₹9,000')).toBeOnTheScreen();
});

it('opens a former tenant from the Exited list while offline', async () => {
  await renderApp({
    path: '/tenants',
    routes: {
      'GET /bookings': ({ query }) =>
        createPage(query.status === 'exited' ? [buildBooking({ status: 'exited' })] : []),
    },
  });
  await pressOption('Exited');
  await screen.findByText('Rohan Iyer');
  await setOnline(false);

  await pressButton(/Rohan Iyer/);

  expect(await screen.findByLabelText('Rent: ₹9,000')).toBeOnTheScreen();
});
