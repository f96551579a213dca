import { screen, waitFor } from '@testing-library/react-native';

import { emitChange } from '@/testing/emitChange';
import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildBalance, buildDueSummary } from '@/testing/fixtures/ledger';
import { renderApp, setOnline } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

const ROUTES: RouteStubs = {
  'GET /balances': createPage([buildBalance()]),
  'GET /dues/summary': buildDueSummary(),
};

async function openPayments() {
  const app = await renderApp({ path: '/payments', routes: ROUTES });
  await screen.findByText('Rohan Iyer');
  await screen.findByText('₹18,000');
  return app;
}

it('marks the totals as outdated until a retry succeeds, when only their request fails', async () => {
  const { api, services } = await openPayments();
  api.stubRoutes({ 'GET /dues/summary': failWithStatus(503) });
  emitChange(services, 'ledger');
  await screen.findByText(/^Could not refresh/);
  api.stubRoutes(ROUTES);

  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(/^Could not refresh/)).toBeNull());
});

it('shows one offline banner for the totals and the list', async () => {
  await openPayments();

  await setOnline(false);

  expect(screen.getAllByText(/^No internet/)).toHaveLength(1);
});
