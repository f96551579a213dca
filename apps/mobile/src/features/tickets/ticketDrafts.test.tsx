import type { Role } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { deleteStoredCache } from '@/offline/cachePersistence';
import { failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { WORK_OPTIONS } from '@/testing/fixtures/tickets';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, selectOption } from '@/testing/userActions';

/** Raises a ticket with a room, an asset and an assignee, and closes the app once it is rejected. */
async function createRejectedTicket() {
  const { services } = await renderApp({
    path: '/tickets/new',
    routes: { 'GET /work-options': WORK_OPTIONS, 'POST /tickets': failWithStatus(422) },
  });
  await fillField('Title', 'No hot water');
  await selectOption('Room', 'Room 101');
  await selectOption('Asset', 'Lift 1');
  await selectOption('Assign to', 'Sunita Devi');
  await pressButton('Raise ticket');
  await screen.findByText('1 change was not saved.');
  await screen.unmountAsync();
  await deleteStoredCache(services.cacheStorage);
  return services;
}

/** Resends a rejected ticket without an edit, and returns the body of the request. */
async function resendTicket(routes: RouteStubs, role: Role = 'owner') {
  const services = await createRejectedTicket();
  const { api } = await renderApp({
    path: '/unsent-changes',
    properties: [buildProperty({ role })],
    services,
    routes,
  });
  await pressButton('Edit and resend');
  await pressButton('Resend');
  return api.getRequests('POST /tickets')[0]?.body;
}

it('resends a ticket without its removed room', async () => {
  const body = await resendTicket({ 'GET /work-options': { ...WORK_OPTIONS, rooms: [] } });

  expect(body).toMatchObject({ roomId: null, assetId: 'asset-1' });
});

it('resends a ticket without its removed asset', async () => {
  const body = await resendTicket({ 'GET /work-options': { ...WORK_OPTIONS, assets: [] } });

  expect(body).toMatchObject({ roomId: 'room-1', assetId: null });
});

it('resends a ticket unassigned after its author became staff', async () => {
  const assignees = [{ id: 'user-1', name: 'Asha Kulkarni', role: 'staff' }];

  const body = await resendTicket({ 'GET /work-options': { ...WORK_OPTIONS, assignees } }, 'staff');

  expect(body).toMatchObject({ assigneeId: null });
});

it('resends every selection when the options fail to load', async () => {
  const body = await resendTicket({ 'GET /work-options': failWithStatus(503) });

  expect(body).toMatchObject({ roomId: 'room-1', assetId: 'asset-1', assigneeId: 'user-2' });
});
