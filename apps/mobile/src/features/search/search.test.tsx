import type { SearchResponse } from '@roostdesk/contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { createPage, dropConnection, stallResponse, type RouteStubs } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildRoom } from '@/testing/fixtures/rooms';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

import { matchTenants } from './matchTenants';

const INPUT_LABEL = 'Search by name, phone or room';

function buildResults(overrides: Partial<SearchResponse> = {}): SearchResponse {
  return {
    tenants: [],
    rooms: [],
    visits: [],
    tickets: [],
    assets: [],
    hasMore: false,
    ...overrides,
  };
}

/** Opens Search from the Tenants tab, which caches Rohan Iyer. */
async function renderSearch(routes: RouteStubs = {}, selection?: string) {
  const app = await renderApp({
    path: '/tenants',
    selection,
    routes: { 'GET /bookings': createPage([buildBooking()]), ...routes },
  });
  await screen.findByText('Rohan Iyer');
  await pressButton('Search');
  return app;
}

it('sends the trimmed text and the selected property in the request body', async () => {
  const { api } = await renderSearch({ 'POST /search': buildResults() });
  await fillField(INPUT_LABEL, ' zebra ');

  await screen.findByText('Nothing found');
  expect(api.getRequests('POST /search').map(({ body }) => body)).toEqual([
    { query: 'zebra', propertyId: 'property-1' },
  ]);
});

it('opens a room from its result', async () => {
  const room = buildRoom();
  await renderSearch({
    'POST /search': buildResults({ rooms: [{ ...room, bedCount: 2, vacantBedCount: 1 }] }),
    [`GET /rooms/${room.id}`]: room,
  });
  await fillField(INPUT_LABEL, '101');
  await pressButton(/Room 101/);

  expect(await screen.findByText('101 A')).toBeOnTheScreen();
});

it('names the property of each result under "All properties"', async () => {
  const tenants = [buildBooking({ tenantName: 'Dev Patel' })];
  await renderSearch({ 'POST /search': buildResults({ tenants }) }, 'all');
  await fillField(INPUT_LABEL, 'dev');

  expect(await screen.findByRole('button', { name: /Dev Patel/ })).toHaveTextContent(/Maple House/);
});

it('keeps the search text out of the stored cache', async () => {
  const booking = buildBooking({ id: 'booking-2', tenantName: 'Dev Patel' });
  const { services } = await renderSearch({
    'POST /search': buildResults({ tenants: [booking] }),
    'GET /bookings/booking-2': booking,
  });
  await fillField(INPUT_LABEL, 'patel dev');
  await pressButton(/Dev Patel/);

  const readCache = async () => services.cacheStorage.getItem('queries');
  await waitFor(async () => expect(await readCache()).toContain('booking-2'));
  expect(await readCache()).not.toContain('patel dev');
});

it('finds a cached tenant while offline', async () => {
  await renderSearch();
  await setOnline(false);
  await fillField(INPUT_LABEL, 'rohan');

  await screen.findByText(/^No internet. Searching only/);
  expect(screen.getByText('101 B · 90000 00001')).toBeOnTheScreen();
});

it('finds a cached tenant while the server is slow', async () => {
  await renderSearch({ 'POST /search': stallResponse });
  await fillField(INPUT_LABEL, 'rohan');

  expect(await screen.findByText('101 B · 90000 00001')).toBeOnTheScreen();
});

it('finds a cached tenant when the request fails', async () => {
  await renderSearch({ 'POST /search': dropConnection });
  await fillField(INPUT_LABEL, 'rohan');

  await screen.findByText(/^Search is not working/);
  expect(screen.getByText('101 B · 90000 00001')).toBeOnTheScreen();
});

it('has no search button for staff', async () => {
  await renderApp({ properties: [buildProperty({ role: 'staff' })] });
  await screen.findByLabelText(/Switch property/);

  expect(screen.queryByRole('button', { name: 'Search' })).toBeNull();
});

describe('matchTenants', () => {
  it.each(['IYER roh', '+91 90000-00001', '09000000001', '९००००००००१', '0001'])(
    'matches %s',
    (text) => expect(matchTenants([buildBooking()], text)).toHaveLength(1),
  );

  it.each(['rohan das', '900', '%', '.*', '+91'])('does not match %s', (text) =>
    expect(matchTenants([buildBooking()], text)).toEqual([]),
  );
});
