import { screen, waitFor } from '@testing-library/react-native';

import { createPage, failWithStatus, stallResponse, type FakeApi } from '@/testing/fakeApi';
import { buildSession, buildUser } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { createServicesWithQueuedPayment, readOutboxItems } from '@/testing/fixtures/outbox';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, pressTab } from '@/testing/userActions';

const SECOND_USER = buildUser({ id: 'user-2', name: 'Meera Shah', email: 'meera@example.com' });

/** The first user has a cached tenant, and a payment whose only request never gets an answer. */
async function renderFirstUser() {
  const app = await renderApp({
    path: '/more/settings',
    services: createServicesWithQueuedPayment(),
    routes: { 'GET /bookings': createPage([buildBooking()]) },
  });
  await waitFor(() => expect(app.services.cacheStorage.getItem('queries')).toContain('Rohan Iyer'));
  app.api.stubRoutes({ 'GET /bookings': stallResponse, 'POST /payments/batch': { items: [] } });
  return app;
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

async function signIn(api: FakeApi, user = buildUser()) {
  api.stubRoutes({ 'POST /auth/code': {}, 'POST /auth/verify': buildSession(user) });
  await fillField('E-mail', user.email);
  await pressButton('Send code');
  await fillField('6-digit code', '123456');
  await pressButton(/Maple House/);
}

it("neither shows nor sends the first user's unsent changes to a second user", async () => {
  const { api, services } = await renderFirstUser();
  await signOut();

  await signIn(api, SECOND_USER);
  await pressTab('More');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
  expect(api.getRequests('POST /payments/batch')).toHaveLength(1);
  expect(readOutboxItems(services)).toHaveLength(1);
});

it("does not show the first user's cached data to a second user", async () => {
  const { api, services } = await renderFirstUser();
  await signOut();

  await signIn(api, SECOND_USER);
  await pressTab('Tenants');

  await waitFor(() => expect(services.cacheStorage.getItem('queries')).toContain('user-2'));
  expect(services.cacheStorage.getItem('queries')).not.toContain('Rohan Iyer');
  expect(screen.queryByText('Rohan Iyer')).toBeNull();
});

it('sends the unsent changes when the first user signs in again', async () => {
  const { api, services } = await renderFirstUser();
  await signOut();

  await signIn(api);

  await waitFor(() => expect(readOutboxItems(services)).toEqual([]));
  const [firstRequest, secondRequest] = api.getRequests('POST /payments/batch');
  expect(secondRequest?.headers).toEqual(firstRequest?.headers);
});

it('deletes the cache of a session that expired while the app was closed', async () => {
  const { services } = await renderFirstUser();
  await screen.unmountAsync();

  await renderApp({ services, session: buildSession(buildUser(), '2020-01-01') });

  await waitFor(() => expect(services.cacheStorage.getItem('queries')).toBeNull());
  expect(readOutboxItems(services)).toHaveLength(1);
});

it('reports a rejected change without its payload', async () => {
  const { services } = await renderApp({
    services: createServicesWithQueuedPayment(),
    routes: { 'POST /payments/batch': failWithStatus(422, { code: 'payment_exceeds_balance' }) },
  });

  await screen.findByText('1 change was not saved.');

  expect(jest.mocked(services.crashReports.reportSyncFailure).mock.calls).toEqual([
    [{ source: 'payment', code: 'payment_exceeds_balance', status: 422 }],
  ]);
});
