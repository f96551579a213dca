import type { PropertyResponse } from '@roostdesk/contracts';
import { screen, waitFor } from '@testing-library/react-native';

import type { Services } from '@/services/types';
import { createPage, failWithStatus, stallResponse, type RecordedRequest } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

const MAPLE_HOUSE = buildProperty({ role: 'manager' });
const CEDAR_COURT = buildProperty({ id: 'property-2', name: 'Cedar Court' });
const BOOKINGS = [
  buildBooking(),
  buildBooking({ id: 'booking-2', propertyId: 'property-2', tenantName: 'Dev Patel' }),
];

function listBookings({ query }: RecordedRequest) {
  return createPage(
    BOOKINGS.filter(({ propertyId }) => !query.propertyId || propertyId === query.propertyId),
  );
}

async function readStoredCache(services: Services) {
  return services.cacheStorage.getItem('queries');
}

/** Opens `path`, and waits until a tenant of Maple House is in the stored cache. */
async function renderWithCachedTenant(path = '/tenants', selection = MAPLE_HOUSE.id) {
  const app = await renderApp({
    path,
    selection,
    properties: [MAPLE_HOUSE, CEDAR_COURT],
    routes: { 'GET /bookings': listBookings, 'GET /bookings/booking-1': buildBooking() },
  });
  await waitFor(async () => expect(await readStoredCache(app.services)).toContain('Rohan Iyer'));
  return app;
}

async function restartApp(services: Services, properties: PropertyResponse[]) {
  await screen.unmountAsync();
  await renderApp({ services, properties });
}

async function expectTenantDropped(services: Services) {
  await waitFor(async () => expect(await readStoredCache(services)).not.toContain('Rohan Iyer'));
}

describe('when access ends', () => {
  it.each([
    ['the list of the property', '/tenants', MAPLE_HOUSE.id],
    ['an "All properties" list', '/tenants', 'all'],
    ['a record', '/bookings/booking-1', MAPLE_HOUSE.id],
  ])('drops %s from the stored cache', async (_description, path, selection) => {
    const { services } = await renderWithCachedTenant(path, selection);

    await restartApp(services, [CEDAR_COURT]);

    await expectTenantDropped(services);
  });

  it('drops the cached tenants of a manager who became staff', async () => {
    const { services } = await renderWithCachedTenant();

    await restartApp(services, [buildProperty({ role: 'staff' }), CEDAR_COURT]);

    await expectTenantDropped(services);
  });

  it("keeps another property's cached data", async () => {
    const { services } = await renderWithCachedTenant();
    await pressButton(/Switch property/);
    await pressButton(/Cedar Court/);
    await waitFor(async () => expect(await readStoredCache(services)).toContain('Dev Patel'));

    await restartApp(services, [CEDAR_COURT]);

    await expectTenantDropped(services);
    expect(await readStoredCache(services)).toContain('Dev Patel');
  });

  it('returns to the property picker after a 403', async () => {
    const { api } = await renderWithCachedTenant();
    api.stubRoutes({
      'GET /bookings/booking-1': failWithStatus(403),
      'GET /properties': createPage([CEDAR_COURT]),
    });

    await pressButton(/Rohan Iyer/);

    expect(await screen.findByText('Your properties')).toBeOnTheScreen();
  });
});

describe('the property picker', () => {
  it("shows none of the previous property's rows while the next one loads", async () => {
    const { api } = await renderWithCachedTenant();
    api.stubRoutes({ 'GET /bookings': stallResponse });

    await pressButton(/Switch property/);
    await pressButton(/Cedar Court/);

    await screen.findByLabelText('Tenants, Cedar Court. Switch property');
    expect(screen.queryByText('Rohan Iyer')).toBeNull();
  });

  it('does not offer "All properties" to a manager', async () => {
    await renderApp({ properties: [MAPLE_HOUSE], selection: null });
    await screen.findByText('Maple House');

    expect(screen.queryByText('All properties')).toBeNull();
  });

  it('signs out before a property is selected', async () => {
    await renderApp({ selection: null });

    await pressButton(/^Use another account/);
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});
