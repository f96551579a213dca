import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { emitChange } from '@/testing/emitChange';
import { createPage, stallResponse } from '@/testing/fakeApi';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildBalance, buildDue, buildLedger } from '@/testing/fixtures/ledger';
import { readOutboxItems } from '@/testing/fixtures/outbox';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

it('shows a booking offline with the balance after a payment made since it was last open', async () => {
  const { api, services } = await renderApp({
    path: '/payments',
    routes: {
      'GET /balances': createPage([buildBalance()]),
      'GET /bookings/booking-1': buildBooking(),
      'GET /bookings/booking-1/ledger': buildLedger(),
      'GET /dues': createPage([buildDue()]),
      'POST /payments/batch': {},
    },
  });
  await screen.findByText('Rohan Iyer');
  await act(async () => router.navigate('/bookings/booking-1'));
  await screen.findByRole('button', { name: /^January rent/ });
  await pressButton('Back');
  await pressButton(/Rohan Iyer/);
  await fillField('Amount', '4000');
  const partlyPaidDue = buildDue({ paidAmount: '4000.00', balance: '5000.00', status: 'partial' });
  api.stubRoutes({ 'GET /dues': createPage([partlyPaidDue]) });
  await pressButton('Record ₹4,000');
  await waitFor(() => expect(readOutboxItems(services)).toEqual([]));

  await setOnline(false);
  await act(async () => router.navigate('/bookings/booking-1'));

  expect(await screen.findByText(/₹4,000 of ₹9,000 paid/)).toBeOnTheScreen();
});

it("still shows what is already paid after a change to another tenant's dues", async () => {
  const due = buildDue({ paidAmount: '4000.00', balance: '5000.00', status: 'partial' });
  const { id, kind, period, description, dueDate, balance } = due;
  const row = buildBalance({ unpaidDues: [{ id, kind, period, description, dueDate, balance }] });
  const { api, services } = await renderApp({
    path: '/payments',
    routes: { 'GET /balances': createPage([row]), 'GET /dues': createPage([due]) },
  });
  await screen.findByText('Rohan Iyer');
  const otherRow = buildBalance({ bookingId: 'booking-2', tenantName: 'Kabir Singh' });
  api.stubRoutes({ 'GET /balances': createPage([row, otherRow]), 'GET /dues': stallResponse });
  emitChange(services, 'ledger');
  await screen.findByText('Kabir Singh');

  await pressButton(/Rohan Iyer/);

  expect(await screen.findByText('₹4,000')).toBeOnTheScreen();
});

describe('after another user voids a payment', () => {
  /** The screen at `path` refetches at once, and the prefetched unpaid dues stay outdated. */
  async function raiseBalance(path: string, outdatedText: RegExp, selection?: string) {
    const due = buildDue({ paidAmount: '4000.00', balance: '5000.00', status: 'partial' });
    const balance = buildBalance({ outstandingAmount: '5000.00', unpaidDues: [due] });
    const { api, services } = await renderApp({
      path,
      selection,
      routes: {
        'GET /balances': createPage([balance]),
        'GET /bookings/booking-1': buildBooking(),
        'GET /bookings/booking-1/ledger': buildLedger({ dues: [due] }),
        'GET /dues': createPage([due]),
      },
    });
    await screen.findByText(outdatedText);
    api.stubRoutes({
      'GET /balances': createPage([buildBalance()]),
      'GET /bookings/booking-1/ledger': buildLedger(),
      'GET /dues': stallResponse,
    });
    emitChange(services, 'ledger');
    await waitFor(() => expect(screen.queryByText(outdatedText)).toBeNull());
  }

  it("proposes the balance that the tenant's row shows", async () => {
    await raiseBalance('/payments', /₹5,000/);

    await pressButton(/Rohan Iyer/);

    expect(await screen.findByRole('button', { name: 'Record ₹9,000' })).toBeOnTheScreen();
  });

  it("reminds one tenant of the balance that the tenant's row shows", async () => {
    await raiseBalance('/payments', /₹5,000/);

    await pressButton(/Rohan Iyer/);
    await pressButton('Remind Rohan Iyer');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/Total: ₹9,000/);
  });

  it.each(['property-1', 'all'])(
    'reminds all of the balances on screen, with %s selected',
    async (selection) => {
      await raiseBalance('/payments', /₹5,000/, selection);

      await pressButton('Remind all overdue');

      expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/Total: ₹9,000/);
    },
  );

  it('proposes the balance that the booking shows', async () => {
    await raiseBalance('/bookings/booking-1', /₹4,000 of ₹9,000 paid/);

    await pressButton('Record payment');

    expect(await screen.findByRole('button', { name: 'Record ₹9,000' })).toBeOnTheScreen();
  });
});
