import type { Role } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, type RouteStubs } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildDue, buildLedger, buildPayment } from '@/testing/fixtures/ledger';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

function openBooking(routes: RouteStubs = {}, role: Role = 'owner') {
  const due = buildDue({ status: 'partial', paidAmount: '4000.00', balance: '5000.00' });
  const payment = buildPayment({ amount: '4000.00' });
  return renderApp({
    path: '/bookings/booking-1',
    properties: [buildProperty({ role })],
    routes: {
      'GET /bookings/booking-1': buildBooking(),
      'GET /bookings/booking-1/ledger': buildLedger({ dues: [due], payments: [payment] }),
      'GET /dues': createPage([due]),
      'GET /payments/payment-1': payment,
      ...routes,
    },
  });
}

it('records a payment on the due that was opened', async () => {
  const decemberDue = buildDue({ id: 'december', period: '2026-12', dueDate: '2026-12-05' });
  const dues = [buildDue(), decemberDue];
  const { api } = await openBooking({
    'GET /bookings/booking-1/ledger': buildLedger({ dues }),
    'GET /dues': createPage(dues),
  });
  await pressButton(/January rent/);
  await pressButton('Record payment');
  await pressButton('Record ₹9,000');

  expect(api.getRequests('POST /payments/batch')[0]?.body).toMatchObject({
    payments: [{ dueId: 'due-1' }],
  });
});

it('waives part of a due with a reason', async () => {
  const { api } = await openBooking();
  await pressButton(/January rent/);
  await pressButton('Waive');
  await fillField('Amount', '1,500');
  await fillField('Reason', 'No water for a week');
  await pressButton('Waive ₹1,500');

  expect(api.getRequests('POST /dues/due-1/waive')[0]?.body).toEqual({
    amount: '1500.00',
    reason: 'No water for a week',
  });
});

it('refuses a waiver above the balance less pending payments', async () => {
  await openBooking();
  await pressButton('Record payment');
  await fillField('Amount', '2000');
  await pressButton('Record ₹2,000');
  await pressButton(/January rent/);
  await pressButton('Waive');
  await fillField('Amount', '3001');
  await pressButton('Waive ₹3,001');

  expect(await screen.findByText('This is more than the ₹3,000 still due')).toBeOnTheScreen();
});

it('voids a payment with a reason', async () => {
  const { api } = await openBooking();
  await pressButton(/January rent/);
  await pressButton(/^₹4,000/);
  await pressButton('Void payment');
  await fillField('Reason', 'Entered twice');
  await pressButton('Void payment');

  expect(api.getRequests('POST /payments/payment-1/void')[0]?.body).toEqual({
    reason: 'Entered twice',
  });
});

it('offers a manager no waiver', async () => {
  await openBooking({}, 'manager');
  await pressButton(/January rent/);
  await screen.findByText('Balance');

  expect(screen.queryByRole('button', { name: 'Waive' })).toBeNull();
});

it('offers a manager no void', async () => {
  await openBooking({}, 'manager');
  await pressButton(/January rent/);
  await pressButton(/^₹4,000/);
  await screen.findByText('Receipt number');

  expect(screen.queryByText('Void payment')).toBeNull();
});

it('adds the next rent for a tenant who pays early, and pays it', async () => {
  const januaryDue = buildDue({ status: 'paid', balance: '0.00', isOverdue: false });
  const februaryDue = buildDue({ id: 'february', period: '2027-02', isOverdue: false });
  const { api } = await openBooking({
    'GET /bookings/booking-1': buildBooking({ firstBillingPeriod: '2027-01' }),
    'GET /bookings/booking-1/ledger': buildLedger({ dues: [januaryDue] }),
    'GET /dues': createPage([januaryDue]),
    'POST /bookings/booking-1/rent-dues': februaryDue,
  });
  await pressButton('Record payment');
  await screen.findByText('Add February rent');
  const dues = [februaryDue, januaryDue];
  api.stubRoutes({
    'GET /bookings/booking-1/ledger': buildLedger({ dues }),
    'GET /dues': createPage(dues),
  });
  await pressButton('Add February rent');
  await pressButton('Record ₹9,000');

  expect(api.getRequests('POST /payments/batch')[0]?.body).toMatchObject({
    payments: [{ dueId: 'february' }],
  });
});

it('offers a former tenant in the charge form of their booking', async () => {
  await openBooking({
    'GET /bookings/booking-1': buildBooking({ status: 'exited' }),
    'GET /bookings': createPage([]),
  });
  await pressButton('More actions');
  await pressButton('Add charge');

  expect(await screen.findByRole('button', { name: /^Tenant: Rohan Iyer/ })).toBeOnTheScreen();
});
