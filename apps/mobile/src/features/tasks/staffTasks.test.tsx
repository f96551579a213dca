import { screen, waitFor } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { emitChange } from '@/testing/emitChange';
import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { PICKED_PHOTO_ID } from '@/testing/fakePhotos';
import { buildProperty } from '@/testing/fixtures/account';
import { buildTask } from '@/testing/fixtures/tasks';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

setTestClock('2027-01-20T09:12:00+05:30');

const COMPLETE_ROUTE = 'POST /tasks/task-1/complete';
const REFUSAL = failWithStatus(422, { reason: 'This task was already marked done' });
const ALREADY_SKIPPED_REFUSAL = failWithStatus(422, { code: 'task_already_skipped' });

function renderAsStaff(routes: RouteStubs = {}, path = '/') {
  return renderApp({
    path,
    properties: [buildProperty({ role: 'staff' })],
    routes: { 'GET /tasks': createPage([buildTask()]), ...routes },
  });
}

async function openCompletionSheet(routes: RouteStubs = {}) {
  const startedTasks = createPage([buildTask({ status: 'started' })]);
  const app = await renderAsStaff({ 'GET /tasks': startedTasks, ...routes });
  await pressButton('Mark done');
  return app;
}

async function openSkipSheet(routes: RouteStubs = {}) {
  const app = await renderAsStaff({ 'GET /tasks/task-1': buildTask(), ...routes }, '/tasks/task-1');
  await pressButton('Skip');
  return app;
}

it('gives staff four tabs', async () => {
  await renderAsStaff();

  expect(await screen.findAllByRole('tab')).toHaveLength(4);
  expect(screen.getAllByRole('tab', { name: /Home|My tasks|My tickets|More/ })).toHaveLength(4);
});

it('starts and finishes a task offline in three taps', async () => {
  await renderAsStaff();
  await screen.findByText('Room 101');
  await setOnline(false);

  await pressButton('Start');
  await pressButton('Mark done');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: /Room 101/ })).toHaveTextContent(/Done at.*Pending/);
});

it('sends the note, the photo and the time of the phone', async () => {
  const { api } = await openCompletionSheet({ 'POST /photos': {} });
  await pressButton('Camera');
  await fillField('Note (optional)', ' Latch is loose ');
  await pressButton('Done');

  await waitFor(() => expect(api.getRequests(COMPLETE_ROUTE)).toHaveLength(1));
  expect(api.getRequests(COMPLETE_ROUTE)[0]?.body).toEqual({
    note: 'Latch is loose',
    photoId: PICKED_PHOTO_ID,
    completedAt: expect.stringMatching(/^2027-01-20T03:4/),
  });
});

it('reopens a rejected completion with its note and photo', async () => {
  await openCompletionSheet({ 'POST /photos': failWithStatus(422, { reason: 'Not a photo' }) });
  await pressButton('Camera');
  await fillField('Note (optional)', 'Latch is loose');
  await pressButton('Done');
  await pressButton('Review');
  await pressButton('Edit and resend');

  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('Latch is loose');
  expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
});

it('leads from a task whose start was rejected to the reason', async () => {
  await renderAsStaff({ 'POST /tasks/task-1/start': REFUSAL });
  await pressButton('Start');
  await pressButton('See why');

  expect(await screen.findByText('This task was already marked done')).toBeOnTheScreen();
});

it('offers only Discard for the start of a task that was skipped meanwhile', async () => {
  await renderAsStaff({ 'POST /tasks/task-1/start': ALREADY_SKIPPED_REFUSAL });
  await pressButton('Start');
  await pressButton('Review');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Retry|Edit and resend/ })).toBeNull();
});

it('offers only Discard for the completion of a deleted task', async () => {
  await openCompletionSheet({ [COMPLETE_ROUTE]: failWithStatus(404, { code: 'not_found' }) });
  await pressButton('Done');
  await pressButton('Review');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Retry|Edit and resend/ })).toBeNull();
});

it('shows the note of a completion that cannot be resent', async () => {
  await openCompletionSheet({ [COMPLETE_ROUTE]: ALREADY_SKIPPED_REFUSAL });
  await fillField('Note (optional)', 'Latch is loose');
  await pressButton('Done');
  await pressButton('Review');

  expect(await screen.findByText(/Latch is loose/)).toBeOnTheScreen();
});

it('retries a forbidden start after the task is assigned back', async () => {
  const startRoute = 'POST /tasks/task-1/start';
  const { api } = await renderAsStaff({ [startRoute]: failWithStatus(403, { code: 'forbidden' }) });
  await pressButton('Start');
  await pressButton('Review');
  api.stubRoutes({ [startRoute]: buildTask({ status: 'started' }) });
  await pressButton('Retry');

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

it('requires a reason to skip', async () => {
  await openSkipSheet();
  await pressButton('Skip task');

  expect(await screen.findByText('This cannot be empty')).toBeOnTheScreen();
});

it('resends a rejected skip with its edited reason', async () => {
  const { api } = await openSkipSheet({ 'POST /tasks/task-1/skip': REFUSAL });
  await fillField('Reason', 'Locked');
  await pressButton('Skip task');
  await pressButton('Review');
  await pressButton('Edit and resend');
  await fillField('Reason', 'Tenant asleep');
  await pressButton('Resend');

  const bodies = api.getRequests('POST /tasks/task-1/skip').map(({ body }) => body);
  expect(bodies).toEqual([{ reason: 'Locked' }, { reason: 'Tenant asleep' }]);
});

it('opens the detail of a listed task offline', async () => {
  await renderAsStaff();
  await screen.findByText('Room 101');
  await setOnline(false);
  await pressButton(/Room 101/);

  expect(await screen.findByLabelText('Assigned to: Sunita Devi')).toBeOnTheScreen();
});

it('opens a task offline after it was assigned away and back', async () => {
  const { api, services } = await renderAsStaff({ 'GET /tasks/task-1': buildTask() });
  await pressButton(/Room 101/);
  api.stubRoutes({ 'GET /tasks': createPage([]), 'GET /tasks/task-1': failWithStatus(403) });
  await emitChange(services, 'tasks');
  await pressButton('Go back');
  api.stubRoutes({ 'GET /tasks': createPage([buildTask()]) });
  await emitChange(services, 'tasks');
  await screen.findByText('Room 101');
  await setOnline(false);

  await pressButton(/Room 101/);

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

it('hides the edit menu from staff', async () => {
  await renderAsStaff({ 'GET /tasks/task-1': buildTask() }, '/tasks/task-1');
  await screen.findByText('Room 101');

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

it('counts the tasks that the Dashboard has no room for', async () => {
  const tasks = ['1', '2', '3', '4', '5'].map((id) => buildTask({ id }));
  await renderAsStaff({ 'GET /tasks': createPage(tasks) });

  expect(await screen.findByText('2 more tasks today')).toBeOnTheScreen();
});

it('lists a task of tomorrow without a button', async () => {
  const tasks = createPage([buildTask({ dueDate: '2027-01-21' })]);
  await renderAsStaff({ 'GET /tasks': tasks }, '/my-tasks');

  expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

it('says so when staff have no tasks', async () => {
  await renderAsStaff({ 'GET /tasks': createPage([]) }, '/my-tasks');

  expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
});

it('redirects staff from Housekeeping to their Dashboard', async () => {
  await renderAsStaff({}, '/operations/housekeeping');

  expect(await screen.findByRole('heading', { name: 'My tasks' })).toBeOnTheScreen();
});
