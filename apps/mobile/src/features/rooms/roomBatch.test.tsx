import { screen, waitFor } from '@testing-library/react-native';

import { emitChange } from '@/testing/emitChange';
import { createPage, dropConnection } from '@/testing/fakeApi';
import { buildRoom } from '@/testing/fixtures/rooms';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, pressOption } from '@/testing/userActions';

async function fillBatchForm(firstFloor: string, lastFloor: string, roomsPerFloor: string) {
  const app = await renderApp({
    path: '/rooms/new',
    routes: {
      'GET /rooms': createPage([buildRoom()]),
      'POST /rooms/batch': { items: [buildRoom(), buildRoom()] },
    },
  });
  await pressOption('Many rooms');
  await fillField('From floor', firstFloor);
  await fillField('To floor', lastFloor);
  await fillField('Rooms per floor', roomsPerFloor);
  await fillField('Rent per bed', '8,000');
  return app;
}

it('previews the room numbers and the bed count', async () => {
  await fillBatchForm('2', '3', '4');

  expect(screen.getByText('304')).toBeOnTheScreen();
  expect(screen.getByText('16 beds')).toBeOnTheScreen();
});

it('saves all rooms in one request, skipping a number that is in use', async () => {
  const { api } = await fillBatchForm('0', '1', '1');
  await pressButton('Save 2 rooms');

  const rooms = [
    { number: 'G1', floor: 0 },
    { number: '102', floor: 1 },
  ];
  expect(api.getRequests('POST /rooms/batch')).toMatchObject([
    { body: { rooms, sharing: 2, monthlyRent: '8000.00' } },
  ]);
});

it('repeats the same request after a lost response, although its rooms now exist', async () => {
  const { api, services } = await fillBatchForm('1', '1', '1');
  api.stubRoutes({ 'POST /rooms/batch': dropConnection });
  await pressButton('Save 1 room');
  await screen.findByText(/Could not reach the server/);
  api.stubRoutes({
    'GET /rooms': createPage([buildRoom(), buildRoom({ id: 'room-2', number: '102' })]),
  });
  await emitChange(services, 'tenancy');
  await waitFor(async () =>
    expect(await services.cacheStorage.getItem('queries')).toContain('room-2'),
  );

  await pressButton('Save 1 room');

  const [firstRequest, secondRequest] = api.getRequests('POST /rooms/batch');
  expect(secondRequest).toEqual(firstRequest);
});

it.each([
  ['3', '2', '4', 'Enter the higher floor here'],
  ['1', '20', '30', 'Add at most 500 rooms at a time'],
])('refuses floors %s to %s with %s rooms each', async (first, last, count, expectedMessage) => {
  await fillBatchForm(first, last, count);
  await pressButton('Save rooms');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
