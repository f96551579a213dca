import { screen } from '@testing-library/react-native';

import { dropConnection } from '@/testing/fakeApi';
import { buildDashboard } from '@/testing/fixtures/dashboard';
import { renderApp, setOnline } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

it('shows the number of vacant beds', async () => {
  await renderApp({ routes: { 'GET /dashboard': buildDashboard() } });

  expect(await screen.findByText('9 vacant beds')).toBeOnTheScreen();
});

it('prompts for rooms when the property has no beds', async () => {
  await renderApp({ routes: { 'GET /dashboard': buildDashboard({ bedCount: 0 }) } });

  expect(await screen.findByText('Add your rooms and beds')).toBeOnTheScreen();
});

it('loads on retry after a failed request', async () => {
  const { api } = await renderApp({ routes: { 'GET /dashboard': dropConnection } });
  await screen.findByText('Could not load the dashboard');
  api.stubRoutes({ 'GET /dashboard': buildDashboard() });
  await pressButton('Try again');

  expect(await screen.findByText('9 vacant beds')).toBeOnTheScreen();
});

it('keeps its data and shows their age while offline', async () => {
  await renderApp({ routes: { 'GET /dashboard': buildDashboard() } });
  await screen.findByText('9 vacant beds');
  await setOnline(false);

  expect(screen.getByText(/No internet. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('9 vacant beds')).toBeOnTheScreen();
});
