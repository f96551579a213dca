import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { createFakeEvents } from '@/testing/fakeEvents';
import { createFakeServices } from '@/testing/fakeServices';
import { buildBooking } from '@/testing/fixtures/bookings';
import { renderApp, setOnline } from '@/testing/renderApp';

async function renderTenants() {
  const events = createFakeEvents();
  const { api } = await renderApp({
    path: '/tenants',
    services: createFakeServices({ events }),
    routes: { 'GET /bookings': createPage([buildBooking()]) },
  });
  await screen.findByText('Rohan Iyer');
  api.stubRoutes({ 'GET /bookings': createPage([buildBooking({ tenantName: 'Dev Patel' })]) });
  return events;
}

afterEach(() => act(async () => focusManager.setFocused(true)));

it("shows another user's change after its event", async () => {
  const events = await renderTenants();

  events.emitMessage({ changes: [{ topic: 'tenancy', propertyId: 'property-1' }] });

  expect(await screen.findByText('Dev Patel')).toBeOnTheScreen();
});

it('refetches after a reconnection', async () => {
  const events = await renderTenants();

  events.emitMessage({ type: 'ready' });

  expect(await screen.findByText('Dev Patel')).toBeOnTheScreen();
});

it('disconnects in the background and reconnects in the foreground', async () => {
  const events = await renderTenants();

  await act(async () => focusManager.setFocused(false));
  expect(events.isConnected()).toBe(false);

  await act(async () => focusManager.setFocused(true));
  expect(events.isConnected()).toBe(true);
});

it('disconnects while offline', async () => {
  const events = await renderTenants();

  await setOnline(false);

  expect(events.isConnected()).toBe(false);
});

it('returns to Sign-in when the server refuses the token', async () => {
  const events = await renderTenants();

  await act(async () => events.emitMessage({ type: 'unauthorized' }));

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});
