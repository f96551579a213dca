import type { DueResponse } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { emitChange } from '@/testing/emitChange';
import { createPage, failWithStatus } from '@/testing/fakeApi';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildBalance, buildDue } from '@/testing/fixtures/ledger';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton, pressOption } from '@/testing/userActions';

const LAUNDRY_DUE = buildDue({
  id: 'laundry',
  kind: 'other',
  description: 'Laundry',
  amount: '250.00',
  balance: '250.00',
});

setTestClock('2027-01-09T04:00:00Z');

async function openPaymentSheet(dues: DueResponse[]) {
  const app = await renderApp({
    path: '/bookings/booking-1',
    routes: { 'GET /bookings/booking-1': buildBooking(), 'GET /dues': createPage(dues) },
  });
  await pressButton('Record payment');
  return app;
}

it('is the balance of the chosen due', async () => {
  await openPaymentSheet([buildDue(), LAUNDRY_DUE]);

  await pressOption('All dues');
  await pressOption('Laundry');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
});

it('stays as typed when another due is chosen', async () => {
  await openPaymentSheet([buildDue(), LAUNDRY_DUE]);
  await fillField('Amount', '9100');

  await pressOption('All dues');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9100');
});

it('is not unsaved input when only the due was changed', async () => {
  await openPaymentSheet([buildDue(), LAUNDRY_DUE]);
  await pressOption('Laundry');

  await pressButton('Close');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

it('stays as recorded when a rejected payment moves to other dues', async () => {
  const { api } = await openPaymentSheet([buildDue(), LAUNDRY_DUE]);
  api.stubRoutes({ 'POST /payments/batch': failWithStatus(422) });
  await pressButton('Record ₹9,000');
  await pressButton('Review');
  await pressButton('Edit and resend');

  await pressOption('All dues');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9,000');
});

it('is refused, and not replaced, after another user pays part of the due', async () => {
  const { api, services } = await openPaymentSheet([buildDue()]);
  await screen.findByLabelText('Amount');
  api.stubRoutes({
    'GET /dues': createPage([buildDue({ paidAmount: '4000.00', balance: '5000.00' })]),
  });
  emitChange(services, 'ledger');
  await screen.findByLabelText('Already paid: ₹4,000');

  await pressButton('Record ₹9,000');

  expect(await screen.findByText('This is more than the ₹5,000 still due')).toBeOnTheScreen();
});

it('is the balance of a due that arrives while nothing was due', async () => {
  const { api, services } = await openPaymentSheet([]);
  await screen.findByText(/has no balance left to pay/);

  api.stubRoutes({ 'GET /dues': createPage([buildDue()]) });
  emitChange(services, 'ledger');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('9,000');
});

it('comes from the list while offline under All properties', async () => {
  await renderApp({
    path: '/payments',
    selection: 'all',
    routes: { 'GET /balances': createPage([buildBalance()]) },
  });
  await screen.findByText('Rohan Iyer');
  await setOnline(false);

  await pressButton(/Rohan Iyer/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('9,000');
});
