import type { BedStatus } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { BedTile } from '@/features/rooms/components/BedTile';
import { createPage } from '@/testing/fakeApi';
import { createFakeEvents } from '@/testing/fakeEvents';
import { createFakeServices } from '@/testing/fakeServices';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBalance } from '@/testing/fixtures/ledger';
import { createServicesWithQueuedPayment } from '@/testing/fixtures/outbox';
import { buildBed, buildRoom } from '@/testing/fixtures/rooms';
import { renderApp } from '@/testing/renderApp';

jest.mock('@/features/rooms/components/BedTile', () => ({
  BedTile: jest.fn(jest.requireActual('@/features/rooms/components/BedTile').BedTile),
}));

/** Under Jest a list is 900 points high and a row 100, so this is two viewports. */
const MAX_ROW_COUNT = 18;
const BEDS_PER_GRID_ROW = 4;

/** 100 rooms of two beds. */
function buildRoomsPage(firstBedStatus: BedStatus) {
  return createPage(
    Array.from({ length: 100 }, (_, index) =>
      buildRoom({
        id: `room-${index}`,
        number: String(101 + index),
        beds: [
          buildBed({ id: `bed-${index}-a`, status: index === 0 ? firstBedStatus : 'vacant' }),
          buildBed({ id: `bed-${index}-b`, label: 'B' }),
        ],
      }),
    ),
  );
}

async function renderBedGrid() {
  const events = createFakeEvents();
  const { api } = await renderApp({
    path: '/operations/rooms',
    services: createFakeServices({ events }),
    routes: { 'GET /rooms': buildRoomsPage('vacant') },
  });
  return { api, events, tiles: await screen.findAllByLabelText(/[AB], Vacant/) };
}

it('mounts only the visible part of 200 beds', async () => {
  const { tiles } = await renderBedGrid();

  expect(tiles.length).toBeLessThanOrEqual(MAX_ROW_COUNT * BEDS_PER_GRID_ROW);
});

it('renders only the room of a bed that changes', async () => {
  const { api, events } = await renderBedGrid();
  const mountedRoomNumbers = jest.mocked(BedTile).mock.calls.map(([props]) => props.roomNumber);
  jest.mocked(BedTile).mockClear();

  api.stubRoutes({ 'GET /rooms': buildRoomsPage('blocked') });
  events.emitMessage({ changes: [{ topic: 'tenancy', propertyId: 'property-1' }] });
  await screen.findByLabelText(/A, Blocked/);

  // The list may still be mounting rows below the viewport.
  const rerenderedRoomNumbers = jest
    .mocked(BedTile)
    .mock.calls.map(([props]) => props.roomNumber)
    .filter((roomNumber) => mountedRoomNumbers.includes(roomNumber));
  expect(rerenderedRoomNumbers).toEqual(['101', '101']);
});

it('mounts only the visible part of 5,000 dues', async () => {
  const balances = Array.from({ length: 5000 }, (_, index) =>
    buildBalance({ bookingId: `booking-${index}` }),
  );
  await renderApp({ path: '/payments', routes: { 'GET /balances': createPage(balances) } });

  expect((await screen.findAllByText('Rohan Iyer')).length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});

it('mounts only the visible part of 50 properties', async () => {
  const properties = Array.from({ length: 50 }, (_, index) =>
    buildProperty({ id: `property-${index}` }),
  );
  await renderApp({ properties, selection: null });

  expect((await screen.findAllByText('Maple House')).length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});

it('mounts only the visible part of 100 unsent changes', async () => {
  const services = createServicesWithQueuedPayment({ paymentCount: 100 });
  await renderApp({ path: '/unsent-changes', services });

  expect((await screen.findAllByText(/₹4,000/)).length).toBeLessThanOrEqual(MAX_ROW_COUNT);
});
