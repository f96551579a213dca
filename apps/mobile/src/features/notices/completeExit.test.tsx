import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setTestClock } from '@/testing/clock';
import { createPage, failWithStatus, stallResponse } from '@/testing/fakeApi';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildDue } from '@/testing/fixtures/ledger';
import { buildNotice, buildSettlement } from '@/testing/fixtures/notices';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pickDate, pressButton } from '@/testing/userActions';

const SETTLEMENT_ROUTE = 'GET /notices/notice-1/settlement';
const EXIT_ROUTE = 'POST /notices/notice-1/complete-exit';

setTestClock('2027-01-20T04:00:00Z');

async function openExitForm(settlement = buildSettlement()) {
  const app = await renderApp({
    path: '/notices/notice-1/exit',
    routes: {
      'GET /notices/notice-1': buildNotice({ status: 'approved' }),
      'GET /bookings/booking-1': buildBooking({ status: 'on_notice' }),
      'GET /dues': createPage([buildDue()]),
      [SETTLEMENT_ROUTE]: settlement,
    },
  });
  await screen.findByText('Advance received');
  return app;
}

async function addDeduction() {
  await pressButton('Add');
  await fillField('Deduction for', 'Cupboard lock');
  await fillField('Amount', '₹1,000');
  await pressButton('Add deduction');
}

async function confirmExit() {
  await screen.findByRole('button', { name: 'Complete exit', disabled: false });
  await pressButton('Complete exit');
  await pressButton('Confirm exit');
}

it('sends the deductions with the refund that the server calculated for them', async () => {
  const { api } = await openExitForm();
  api.stubRoutes({ [SETTLEMENT_ROUTE]: buildSettlement({ refund: '8000.00' }) });
  await addDeduction();
  await confirmExit();

  expect(api.getRequests(SETTLEMENT_ROUTE).at(-1)?.query.deductions).toBe('1000.00');
  expect(api.getRequests(EXIT_ROUTE)[0]?.body).toMatchObject({
    deductionItems: [{ description: 'Cupboard lock', amount: '1000.00' }],
    expectedRefund: '8000.00',
  });
});

it('cannot be submitted while the settlement is being recalculated', async () => {
  const { api } = await openExitForm();
  api.stubRoutes({ [SETTLEMENT_ROUTE]: stallResponse });
  await addDeduction();

  expect(screen.getByRole('button', { name: 'Complete exit' })).toBeDisabled();
});

it('shows no outdated refund for a deduction that is added offline', async () => {
  await openExitForm();
  await setOnline(false);

  await addDeduction();

  expect(screen.queryByLabelText(/^Refund to tenant/)).toBeNull();
});

it('shows what is still owed when the advance is too small', async () => {
  await openExitForm(buildSettlement({ refund: '0.00', outstandingAmount: '4000.00' }));

  expect(screen.getByLabelText('Tenant still owes: ₹4,000')).toBeOnTheScreen();
});

it('shows the new refund after the server refuses the confirmed one', async () => {
  const { api } = await openExitForm();
  api.stubRoutes({
    [EXIT_ROUTE]: failWithStatus(422, { reason: 'The refund is now ₹8,500.' }),
    [SETTLEMENT_ROUTE]: buildSettlement({ refund: '8500.00' }),
  });
  await confirmExit();

  expect(await screen.findByLabelText('Refund to tenant: ₹8,500')).toBeOnTheScreen();
});

it('does not prorate the last month unless asked', async () => {
  const { api } = await openExitForm(buildSettlement({ lastRent: buildDue() }));
  await confirmExit();

  expect(api.getRequests(EXIT_ROUTE)[0]?.body).not.toHaveProperty('rentWaiver');
});

it('waives the days not stayed with one press', async () => {
  const { api } = await openExitForm(buildSettlement({ lastRent: buildDue() }));
  await pressButton('Waive');
  await confirmExit();

  expect(api.getRequests(EXIT_ROUTE)[0]?.body).toMatchObject({ rentWaiver: '3194.00' });
});

it('deducts the unbilled days with one press', async () => {
  const { api } = await openExitForm(buildSettlement({ lastRent: null }));
  await pressButton('Deduct');
  await confirmExit();

  expect(api.getRequests(EXIT_ROUTE)[0]?.body).toMatchObject({
    deductionItems: [{ description: 'Rent for 20 days of January', amount: '5806.00' }],
  });
});

it('drops an accepted proration when the exit date changes', async () => {
  const { api } = await openExitForm(buildSettlement({ lastRent: buildDue() }));
  await pressButton('Waive');
  await pickDate('Moved out on', '2027-01-15');
  await confirmExit();

  expect(api.getRequests(EXIT_ROUTE)[0]?.body).not.toHaveProperty('rentWaiver');
});

it('waits for a payment that is still in the outbox', async () => {
  await openExitForm();
  await act(async () => router.push('/bookings/booking-1'));
  await pressButton('Record payment');
  await pressButton('Record ₹9,000');
  await pressButton('Back');

  expect(await screen.findByText(/has not been saved yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Complete exit' })).toBeDisabled();
});
