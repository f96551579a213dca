import { screen, waitFor } from '@testing-library/react-native';

import { failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildSession, buildUser } from '@/testing/fixtures/account';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

async function requestCode(routes: RouteStubs = {}) {
  const app = await renderApp({ session: null, routes: { 'POST /auth/code': {}, ...routes } });
  await fillField('E-mail', ' Asha@Example.com ');
  await pressButton('Send code');
  return app;
}

it('requests a code for the normalized e-mail address', async () => {
  const { api } = await requestCode();

  expect(api.getRequests('POST /auth/code')).toMatchObject([
    { body: { email: 'asha@example.com' } },
  ]);
});

it('opens the property picker after a valid code', async () => {
  await requestCode({ 'POST /auth/verify': buildSession() });
  await fillField('6-digit code', '482 913');

  expect(await screen.findByText('Your properties')).toBeOnTheScreen();
});

it('shows the reason for a refused code', async () => {
  await requestCode({ 'POST /auth/verify': failWithStatus(401, { reason: 'That code is wrong' }) });
  await fillField('6-digit code', '000000');

  expect(await screen.findByText('That code is wrong')).toBeOnTheScreen();
});

it('asks for a name on the first sign-in', async () => {
  await requestCode({ 'POST /auth/verify': buildSession(buildUser({ name: null })) });
  await fillField('6-digit code', '482913');

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

it('returns to Sign-in after a 401 response', async () => {
  await renderApp({ routes: { 'GET /dashboard': failWithStatus(401) } });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('starts at Sign-in when the stored token has expired', async () => {
  await renderApp({ session: buildSession(buildUser(), '2020-01-01') });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it('revokes the token on sign-out', async () => {
  const { api } = await renderApp({ path: '/more/settings' });
  await pressButton('Sign out');
  await pressButton('Sign out');

  const expectedHeaders = { Authorization: `Bearer ${buildSession().accessToken}` };
  await waitFor(() =>
    expect(api.getRequests('POST /auth/logout')).toMatchObject([{ headers: expectedHeaders }]),
  );
});

it.each([
  ['the name step', { session: buildSession(buildUser({ name: null })) }],
  ['a failed start-up', { routes: { 'GET /properties': failWithStatus(500) } }],
  ['a first start-up without a connection', { isOnline: false }],
  ['"Create your first property"', { properties: [] }],
])('signs out from %s', async (_description, options) => {
  await renderApp(options);

  await pressButton(/^Use another account/);
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
