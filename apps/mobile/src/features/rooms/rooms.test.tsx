import { screen, waitFor } from '@testing-library/react-native';

import { createPage, type RouteStubs } from '@/testing/fakeApi';
import { buildDashboard } from '@/testing/fixtures/dashboard';
import { buildBed, buildRoom } from '@/testing/fixtures/rooms';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, pressOption } from '@/testing/userActions';

function renderRooms(routes: RouteStubs = {}) {
  return renderApp({
    path: '/operations/rooms',
    routes: { 'GET /rooms': createPage([buildRoom()]), ...routes },
  });
}

it('shows the empty state without rooms', async () => {
  await renderRooms({ 'GET /rooms': createPage([]) });

  expect(await screen.findByText('No rooms yet')).toBeOnTheScreen();
});

it('shows the vacant beds in one tap from the Dashboard', async () => {
  await renderApp({
    routes: { 'GET /dashboard': buildDashboard(), 'GET /rooms': createPage([buildRoom()]) },
  });

  await pressButton(/9 vacant beds/);

  expect(await screen.findByLabelText('Room 101 A, Vacant')).toBeOnTheScreen();
});

it('finds a match on a later page under All properties', async () => {
  const blockedRoom = buildRoom({
    id: 'room-3',
    number: '103',
    beds: [buildBed({ status: 'blocked' })],
  });
  const pages = [
    { items: [buildRoom()], nextCursor: '1' },
    { items: [buildRoom({ id: 'room-2', number: '102' })], nextCursor: '2' },
    createPage([blockedRoom]),
  ];
  await renderApp({
    path: '/operations/rooms',
    selection: 'all',
    routes: { 'GET /rooms': ({ query }) => pages[Number(query.cursor ?? 0)] },
  });

  await pressOption(/^Blocked/);

  expect(await screen.findByLabelText('Room 103 A, Blocked')).toBeOnTheScreen();
});

it('sends only the edited field of a room', async () => {
  const { api } = await renderRooms();
  await pressButton('Actions for room 101');
  await pressButton('Edit room');
  await fillField('Room number', '111');

  await pressButton('Save room');

  expect(api.getRequests('PATCH /rooms/room-1')[0]?.body).toEqual({ number: '111' });
});

it('refetches the tickets, which show room numbers, after a room is edited', async () => {
  const { api } = await renderRooms({
    'GET /tickets': createPage([]),
    'PATCH /rooms/room-1': buildRoom(),
  });
  await pressButton('Actions for room 101');
  await pressButton('Edit room');
  await fillField('Room number', '111');

  await pressButton('Save room');

  await waitFor(() => expect(api.getRequests('GET /tickets')).toHaveLength(2));
});

it('sends only the edited field of a bed', async () => {
  const { api } = await renderRooms();
  await pressButton('Room 101 A, Vacant');
  await pressButton('Edit bed');
  await fillField('Bed name', 'Window');

  await pressButton('Save bed');

  expect(api.getRequests('PATCH /beds/bed-a')[0]?.body).toEqual({ label: 'Window' });
});

it('filters beds by status', async () => {
  await renderRooms();
  await pressOption('Vacant 1');

  expect(screen.getByLabelText('Room 101 A, Vacant')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Room 101 B/)).toBeNull();
});

it('blocks a vacant bed with a reason', async () => {
  const { api } = await renderRooms({ 'POST /beds/bed-a/block': buildBed({ status: 'blocked' }) });
  await pressButton('Room 101 A, Vacant');
  await pressButton('Block bed');
  await fillField('Reason', 'Painting');
  await pressButton('Block bed');

  expect(api.getRequests('POST /beds/bed-a/block')).toMatchObject([
    { body: { reason: 'Painting' } },
  ]);
});

it('does not offer to block or remove an occupied bed', async () => {
  await renderRooms();
  await pressButton(/Room 101 B, Occupied/);

  await screen.findByText('View booking');
  expect(screen.queryByText(/Block bed|Remove bed/)).toBeNull();
});

it('keeps a bed when its removal is cancelled', async () => {
  const { api } = await renderRooms();
  await pressButton('Room 101 A, Vacant');
  await pressButton('Remove bed');
  await pressButton('Cancel');

  expect(api.getRequests('DELETE /beds/bed-a')).toEqual([]);
});
