import { screen } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBalance, buildDue } from '@/testing/fixtures/ledger';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

import { buildUpiLink } from './upiLink';

async function openQr(amount: string, property = buildProperty({ upiId: 'maple@bank' })) {
  const app = await renderApp({
    path: '/payments',
    properties: [property],
    routes: {
      'GET /balances': createPage([buildBalance()]),
      'GET /dues': createPage([buildDue()]),
    },
  });
  await pressButton(/Rohan Iyer/);
  await fillField('Amount', amount);
  await pressButton('Show UPI QR');
  return app;
}

it('keeps a payee name from adding link parameters', () => {
  const link = buildUpiLink({
    upiId: 'a.b@bank',
    payeeName: 'A&am=1',
    amountPaise: 50,
    note: '#1',
  });

  expect(link).toBe('upi://pay?pa=a.b@bank&pn=A%26am%3D1&am=0.50&cu=INR&tn=%231');
});

it('shows the QR for the typed amount without recording a payment', async () => {
  const { api } = await openQr('4000.5');

  expect(
    await screen.findByLabelText('UPI QR code to pay ₹4,000.50 to maple@bank'),
  ).toBeOnTheScreen();
  expect(api.getRequests('POST /payments/batch')).toEqual([]);
});

it('shows no QR for more than the balance', async () => {
  await openQr('9001');

  expect(await screen.findByText('This is more than the ₹9,000 still due')).toBeOnTheScreen();
  expect(screen.queryByText('Scan to pay')).toBeNull();
});

it.each([
  ['head', 1],
  ['manager', 0],
] as const)('offers a %s %d ways to add a missing UPI ID', async (role, expectedCount) => {
  await openQr('9000', buildProperty({ role, upiId: null }));
  await screen.findByText('No UPI ID yet');

  expect(screen.queryAllByRole('button', { name: 'Add UPI ID' })).toHaveLength(expectedCount);
});
