import type { WorkOptionsResponse } from '@roostdesk/contracts';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { emitChange } from '@/testing/emitChange';
import { failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildTask } from '@/testing/fixtures/tasks';
import { renderApp } from '@/testing/renderApp';
import { fillField, pickDate, pressButton, pressOption, selectOption } from '@/testing/userActions';

setTestClock('2027-01-20T10:00:00+05:30');

const WORK_OPTIONS: WorkOptionsResponse = {
  rooms: [
    { id: 'room-1', number: '101', floor: 1 },
    { id: 'room-2', number: '102', floor: 1 },
    { id: 'room-3', number: '201', floor: 2 },
  ],
  assets: [{ id: 'asset-1', name: 'Lift 1', category: 'lift' }],
  assignees: [
    { id: 'user-2', name: 'Sunita Devi', role: 'staff' },
    { id: 'user-3', name: 'Ramesh Yadav', role: 'staff' },
  ],
};

function renderForm(path: string, routes: RouteStubs = {}) {
  return renderApp({
    path,
    routes: { 'GET /work-options': WORK_OPTIONS, 'GET /tasks/task-1': buildTask(), ...routes },
  });
}

async function openMenuAction(label: string) {
  const app = await renderForm('/tasks/task-1');
  await pressButton('More actions');
  await pressButton(label);
  return app;
}

it('schedules a floor in one request', async () => {
  const { api } = await renderForm('/tasks/new');
  await pressOption('Cleaning');
  await pressButton('Rooms: Choose rooms');
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'First floor' }));
  await pressButton('Done');
  await pressOption('Daily');
  await pressButton('Schedule 2 tasks');

  expect(api.getRequests('POST /tasks/batch').map(({ body }) => body)).toMatchObject([
    { type: 'Cleaning', roomIds: ['room-1', 'room-2'], dueDate: '2027-01-20', recurrence: 'daily' },
  ]);
});

it('deselects a room that is removed while the form is open', async () => {
  const { api, services } = await renderForm('/tasks/new');
  await pressOption('Cleaning');
  await pressButton('Rooms: Choose rooms');
  await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'First floor' }));
  await pressButton('Done');
  api.stubRoutes({ 'GET /work-options': { ...WORK_OPTIONS, rooms: WORK_OPTIONS.rooms.slice(1) } });
  await emitChange(services, 'tenancy');
  await pressButton('Schedule task');

  expect(api.getRequests('POST /tasks/batch')[0]?.body).toMatchObject({ roomIds: ['room-2'] });
});

it('schedules a typed task for the asset that the route names', async () => {
  const { api } = await renderForm('/tasks/new?module=maintenance&assetId=asset-1');
  await fillField('Task', ' Rope inspection ');
  await pressButton('Schedule task');

  expect(api.getRequests('POST /tasks')[0]?.body).toMatchObject({
    module: 'maintenance',
    type: 'Rope inspection',
    assetId: 'asset-1',
  });
});

it('recognizes a common type that is typed in another letter case', async () => {
  const { api } = await renderForm('/tasks/new');
  await fillField('Task', 'linen CHANGE');
  await pressOption('Common areas');
  await pressButton('Schedule task');

  expect(api.getRequests('POST /tasks')[0]?.body).toMatchObject({ type: 'Linen change' });
});

it('requires a room', async () => {
  await renderForm('/tasks/new');
  await pressButton('Schedule task');

  expect(await screen.findByText('Choose at least one room')).toBeOnTheScreen();
});

it('starts at today when a link has an invalid date', async () => {
  await renderForm('/tasks/new?dueDate=soon');

  expect(await screen.findByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
});

it('reassigns only the opened task by default', async () => {
  const { api } = await openMenuAction('Reassign');
  await selectOption('Assign to', 'Ramesh Yadav');
  await pressButton('Save');

  expect(api.getRequests('PATCH /tasks/task-1')[0]?.body).toEqual({ assigneeId: 'user-3' });
});

it('changes the recurrence of a series', async () => {
  const { api } = await renderForm('/tasks/task-1/edit');
  await pressOption('This and future');
  await pressOption('Weekly');
  await pressButton('Save changes');

  const [request] = api.getRequests('PATCH /task-series/series-1');
  expect(request?.body).toMatchObject({ recurrence: 'weekly' });
});

it('names no weekday for a series whose date and recurrence are unchanged', async () => {
  await renderForm('/tasks/task-1/edit', {
    'GET /tasks/task-1': buildTask({ recurrence: 'weekly' }),
  });
  await pressOption('This and future');

  expect(screen.getByText('Repeats on the same days as before')).toBeOnTheScreen();
});

it('names the weekday of the new date of a series', async () => {
  await renderForm('/tasks/task-1/edit', {
    'GET /tasks/task-1': buildTask({ recurrence: 'weekly' }),
  });
  await pressOption('This and future');
  await pickDate('Date', '2027-01-22');

  expect(screen.getByText('Repeats every Friday')).toBeOnTheScreen();
});

it('does not show an assigned task as unassigned when the options fail to load', async () => {
  await renderForm('/tasks/task-1/edit', { 'GET /work-options': failWithStatus(503) });

  expect(await screen.findByRole('button', { name: 'Assign to: Not loaded' })).toBeOnTheScreen();
});

it('sends only the edited fields of a task', async () => {
  const { api } = await renderForm('/tasks/task-1/edit');
  await fillField('Task', 'Mopping');
  await pressButton('Save changes');

  expect(api.getRequests('PATCH /tasks/task-1')[0]?.body).toEqual({ type: 'Mopping' });
});

it('keeps an assignee that a colleague set during the edit of a series', async () => {
  const { api, services } = await renderForm('/tasks/task-1/edit');
  await pressOption('This and future');
  api.stubRoutes({ 'GET /tasks/task-1': buildTask({ type: 'Mopping', assigneeId: 'user-3' }) });
  await emitChange(services, 'tasks');
  await screen.findByText('Room 101 · Mopping');
  await pressButton('Save changes');

  const [request] = api.getRequests('PATCH /task-series/series-1');
  expect(request?.body).toMatchObject({ assigneeId: 'user-3' });
});

it('keeps the new assignee of a series when its live event has not arrived', async () => {
  const { api } = await renderForm('/tasks/task-1/edit');
  await pressOption('This and future');
  await fillField('Task', 'Mopping');
  api.stubRoutes({ 'GET /tasks/task-1': buildTask({ assigneeId: 'user-3' }) });
  await pressButton('Save changes');

  const [request] = api.getRequests('PATCH /task-series/series-1');
  expect(request?.body).toMatchObject({ type: 'Mopping', assigneeId: 'user-3' });
});

it('keeps the input when an edit is refused', async () => {
  const refusal = failWithStatus(422, { reason: 'Choose a later date', fieldName: 'dueDate' });
  await renderForm('/tasks/task-1/edit', { 'PATCH /tasks/task-1': refusal });
  await fillField('Task', 'Mopping');
  await pressButton('Save changes');

  expect(await screen.findByText('Choose a later date')).toBeOnTheScreen();
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Mopping');
});

it('deletes only the future tasks of a series', async () => {
  const { api } = await openMenuAction('Delete series');
  await pressButton(/Only future tasks/);

  expect(api.getRequests('DELETE /task-series/series-1')[0]?.query).toEqual({ scope: 'future' });
});

it('deletes a whole series after a confirmation', async () => {
  const { api } = await openMenuAction('Delete series');
  await pressButton(/Whole series/);
  await pressButton('Delete series');

  expect(api.getRequests('DELETE /task-series/series-1')[0]?.query).toEqual({ scope: 'all' });
});
