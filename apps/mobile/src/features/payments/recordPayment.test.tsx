import { act, fireEvent, screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildBalance, buildDue, buildDueSummary } from '@/testing/fixtures/ledger';
import { readOutboxItems } from '@/testing/fixtures/outbox';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton, pressOption, pressTab } from '@/testing/userActions';

const LEDGER_ROUTES = {
  'GET /balances': createPage([buildBalance()]),
  'GET /dues': createPage([buildDue()]),
  'GET /dues/summary': buildDueSummary(),
};
const REFUSAL = failWithStatus(422, { reason: 'This is more than the balance of ₹2,500' });

setTestClock('2027-01-09T04:00:00Z');

async function openPaymentSheet(routes: RouteStubs = {}) {
  const app = await renderApp({
    path: '/payments',
    routes: { ...LEDGER_ROUTES, ...routes },
  });
  await pressButton(/Rohan Iyer/);
  await screen.findByLabelText('Amount');
  return app;
}

it('records the full rent in three taps from the Dashboard', async () => {
  const { api } = await renderApp({ routes: LEDGER_ROUTES });

  await pressTab('Payments');
  await pressButton(/Rohan Iyer/);
  await pressButton('Record ₹9,000');

  expect(api.getRequests('POST /payments/batch')).toMatchObject([
    {
      body: {
        payments: [{ dueId: 'due-1', amount: '9000.00', mode: 'upi', paidOn: '2027-01-09' }],
      },
    },
  ]);
});

it('queues one payment for a double tap', async () => {
  const { services } = await openPaymentSheet();
  const button = screen.getByRole('button', { name: 'Record ₹9,000' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(readOutboxItems(services)).toHaveLength(1);
});

it('refuses an amount above the balance', async () => {
  await openPaymentSheet();
  await fillField('Amount', '9001');
  await pressButton('Record ₹9,001');

  expect(await screen.findByText('This is more than the ₹9,000 still due')).toBeOnTheScreen();
});

it('splits one amount across dues, oldest first and the advance last', async () => {
  const advanceDue = buildDue({
    id: 'advance',
    kind: 'advance',
    period: null,
    dueDate: '2026-10-11',
  });
  const decemberDue = buildDue({ id: 'december', period: '2026-12', dueDate: '2026-12-05' });
  const { api } = await openPaymentSheet({
    'GET /dues': createPage([buildDue(), decemberDue, advanceDue]),
  });
  await pressOption('All dues');
  await fillField('Amount', '20000');
  await pressButton('Record ₹20,000');

  expect(api.getRequests('POST /payments/batch')[0]?.body).toMatchObject({
    payments: [
      { dueId: 'december', amount: '9000.00' },
      { dueId: 'due-1', amount: '9000.00' },
      { dueId: 'advance', amount: '2000.00' },
    ],
  });
});

it('marks a payment recorded offline as Pending beside the unchanged balance', async () => {
  await openPaymentSheet();
  await setOnline(false);
  await pressButton('Record ₹9,000');

  expect(screen.getByRole('button', { name: /Rohan Iyer/ })).toHaveTextContent(/₹9,000.*Pending/);
});

it('subtracts pending payments from the amount that can be entered', async () => {
  await openPaymentSheet();
  await fillField('Amount', '4000');
  await pressButton('Record ₹4,000');
  await pressButton(/Rohan Iyer/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('5,000');
});

it('shows the reason for a rejected payment in Unsent changes', async () => {
  await openPaymentSheet({ 'POST /payments/batch': REFUSAL });
  await pressButton('Record ₹9,000');
  await pressButton('Review');

  expect(await screen.findByText('This is more than the balance of ₹2,500')).toBeOnTheScreen();
});

it('resends a rejected payment after it is edited', async () => {
  const { api } = await openPaymentSheet({ 'POST /payments/batch': REFUSAL });
  await pressButton('Record ₹9,000');
  await pressButton('Review');
  await pressButton('Edit and resend');
  await fillField('Amount', '2500');
  api.stubRoutes({ 'POST /payments/batch': { items: [] } });
  await pressButton('Resend');

  await screen.findByText('Everything is saved');
  expect(api.getRequests('POST /payments/batch')[1]?.body).toMatchObject({
    payments: [{ amount: '2500.00' }],
  });
});

it('discards a rejected payment after confirmation', async () => {
  await openPaymentSheet({ 'POST /payments/batch': REFUSAL });
  await pressButton('Record ₹9,000');
  await pressButton('Review');
  await pressButton('Discard');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});
