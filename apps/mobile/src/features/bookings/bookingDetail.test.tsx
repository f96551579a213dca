import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, failWithStatus } from '@/testing/fakeApi';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildDue, buildLedger, buildPayment } from '@/testing/fixtures/ledger';
import { renderApp, setOnline } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

async function openSettledBooking(booking = buildBooking()) {
  const paidDue = buildDue({
    status: 'paid',
    paidAmount: '9000.00',
    balance: '0.00',
    isOverdue: false,
  });
  const voidedPayment = buildPayment({
    id: 'payment-2',
    mode: 'cash',
    voidedAt: '2027-01-08T04:00:00Z',
  });
  await renderApp({
    path: '/bookings/booking-1',
    routes: {
      'GET /bookings/booking-1': booking,
      'GET /bookings/booking-1/ledger': buildLedger({
        dues: [paidDue],
        payments: [voidedPayment, buildPayment()],
      }),
    },
  });
  await screen.findByText(/UPI/);
}

it('shows how and when a paid due was paid', async () => {
  await openSettledBooking();

  expect(screen.getByText('₹9,000 · UPI · 6 Jan')).toBeOnTheScreen();
});

it('opens a payment for the first time while offline', async () => {
  await openSettledBooking();
  await setOnline(false);

  await pressButton(/January rent/);
  await pressButton(/UPI/);

  expect(await screen.findByLabelText('Receipt number: 12')).toBeOnTheScreen();
});

it('offers no payment for a former tenant who owes nothing', async () => {
  await openSettledBooking(buildBooking({ status: 'exited' }));

  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
});

it('links a former tenant to their exit statement', async () => {
  const { api } = await renderApp({
    path: '/bookings/booking-1',
    routes: {
      'GET /bookings/booking-1': buildBooking({ status: 'exited', exitedOn: '2027-01-07' }),
      'GET /bookings/booking-1/ledger': buildLedger({ exitNoticeId: 'notice-7' }),
    },
  });
  await screen.findByText('Moved out on 7 Jan.');

  await pressButton('View statement');

  expect(api.getRequestedRoutes()).toContain('GET /notices/notice-7');
});

it('offers a retry when only the dues and payments fail to load', async () => {
  const { api } = await renderApp({
    path: '/bookings/booking-1',
    routes: {
      'GET /bookings/booking-1': buildBooking({ status: 'exited', exitedOn: '2027-01-07' }),
      'GET /bookings/booking-1/ledger': failWithStatus(503),
      'GET /dues': createPage([]),
    },
  });
  await screen.findByRole('button', { name: 'Retry' });
  api.stubRoutes({ 'GET /bookings/booking-1/ledger': buildLedger({ exitNoticeId: 'notice-7' }) });

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'View statement' })).toBeOnTheScreen();
});
