import { screen } from '@testing-library/react-native';

import { createPage, type RouteStubs } from '@/testing/fakeApi';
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

  await screen.findByText('Bed blocked');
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
