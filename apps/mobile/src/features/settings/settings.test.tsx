import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createPage, dropConnection, stallResponse } from '@/testing/fakeApi';
import { buildProperty, buildUser } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { createServicesWithQueuedPayment, readOutboxItems } from '@/testing/fixtures/outbox';
import { renderApp, setOnline } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

async function renderSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const routes = { 'GET /me': buildUser(), ...options.routes };
  const app = await renderApp({ path: '/more/settings', ...options, routes });
  await screen.findByText('Comments and replies');
  return app;
}

/** The native switch names its state `value` on iOS and `on` on Android. */
function isVisitsSwitchOn() {
  const { props } = screen.getByLabelText('Visit requests');
  return props.value ?? props.on;
}

function turnOffVisits() {
  return fireEventAsync(screen.getByLabelText('Visit requests'), 'valueChange', false);
}

async function resetCache() {
  await pressButton(/^Reset saved data/);
  await pressButton('Reset');
}

it('saves only the changed switch', async () => {
  const updatedUser = buildUser({ notificationSwitches: { visits: false } });
  const { api } = await renderSettings({ routes: { 'PATCH /me': updatedUser } });

  await turnOffVisits();

  await waitFor(() => expect(isVisitsSwitchOn()).toBe(false));
  expect(api.getRequests('PATCH /me')[0]?.body).toEqual({
    notificationSwitches: { visits: false },
  });
});

it('restores a switch that could not be saved', async () => {
  await renderSettings({ routes: { 'PATCH /me': dropConnection } });

  await turnOffVisits();

  await screen.findByText(/Could not reach the server/);
  await waitFor(() => expect(isVisitsSwitchOn()).toBe(true));
});

it('shows staff no switch about tenants', async () => {
  await renderSettings({ properties: [buildProperty({ role: 'staff' })] });

  expect(screen.queryByText('Visit requests')).toBeNull();
});

it('names the unsent changes before sign-out', async () => {
  await renderSettings({ services: createServicesWithQueuedPayment() });

  await pressButton('Sign out');

  expect(await screen.findByText(/1 change/)).toBeOnTheScreen();
});

it('deletes the stored lists on a cache reset', async () => {
  const { api, services } = await renderSettings({
    routes: { 'GET /bookings': createPage([buildBooking()]) },
  });
  await waitFor(() => expect(services.cacheStorage.getItem('queries')).toContain('Rohan Iyer'));
  api.stubRoutes({ 'GET /bookings': stallResponse });

  await resetCache();

  await waitFor(() => expect(services.cacheStorage.getItem('queries')).not.toContain('Rohan Iyer'));
});

it('keeps the outbox on a cache reset', async () => {
  const { services } = await renderSettings({ services: createServicesWithQueuedPayment() });

  await resetCache();

  await screen.findByText('Saved data was reset');
  expect(readOutboxItems(services)).toHaveLength(1);
});

it('refuses a cache reset while offline', async () => {
  await renderSettings();
  await setOnline(false);

  await pressButton(/^Reset saved data/);

  expect(await screen.findByText(/Connect to the internet first/)).toBeOnTheScreen();
});
