import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, dropConnection, stallResponse, type RouteStubs } from '@/testing/fakeApi';
import { buildDashboard } from '@/testing/fixtures/dashboard';
import { buildTask, buildTaskRepeat } from '@/testing/fixtures/tasks';
import { renderApp, setOnline } from '@/testing/renderApp';
import { pickDate, pressButton, pressOption } from '@/testing/userActions';

setTestClock('2027-01-20T10:00:00+05:30');

const PATH = '/operations/housekeeping';

function buildCurrentTasks() {
  return createPage([
    buildTask({ id: 'overdue', roomNumber: '204', dueDate: '2027-01-19' }),
    buildTask({ id: 'due', roomNumber: '102', assigneeId: null, assigneeName: null }),
    buildTask({ id: 'other-module', roomNumber: '301', module: 'maintenance' }),
    buildTask({ id: 'upcoming', roomNumber: '103', dueDate: '2027-01-21' }),
    buildTask({ id: 'done', status: 'done', completedAt: '2027-01-20T09:12:00+05:30' }),
  ]);
}

function renderCalendar(routes: RouteStubs = {}, path = PATH) {
  return renderApp({ path, routes: { 'GET /tasks': buildCurrentTasks(), ...routes } });
}

async function findRoomNumbers(): Promise<string[]> {
  const titles = await screen.findAllByText(/^Room \d+ · /);
  return titles.map((title) => title.props.children.split(' ')[1]);
}

it('lists overdue tasks first and finished tasks last', async () => {
  await renderCalendar();

  expect(await findRoomNumbers()).toEqual(['204', '102', '101']);
});

it('shows the progress of the day', async () => {
  await renderCalendar();

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
});

it('opens Maintenance from its Dashboard tile', async () => {
  await renderCalendar({ 'GET /dashboard': buildDashboard({ maintenanceTaskCount: 1 }) }, '/');
  await pressButton('Maintenance: 1');

  expect(await findRoomNumbers()).toEqual(['301']);
});

it('filters by assignee while offline', async () => {
  await renderCalendar();
  await findRoomNumbers();
  await setOnline(false);
  await pressOption('Unassigned');

  expect(await findRoomNumbers()).toEqual(['102']);
});

it('lists the repeats of a future day after its tasks', async () => {
  await renderCalendar({
    'GET /task-calendar/repeats': createPage([buildTaskRepeat('2027-01-21')]),
  });
  await pressOption('Thursday 21 January');
  await screen.findByText('Repeats');

  expect(await findRoomNumbers()).toEqual(['103', '101']);
});

it('says that the repeats of a future day are missing while offline', async () => {
  await renderCalendar();
  await findRoomNumbers();
  await setOnline(false);
  await pressOption('Thursday 21 January');

  expect(await screen.findByText('Could not load the repeats for this day')).toBeOnTheScreen();
});

it('moves by a week', async () => {
  await renderCalendar();
  await pressButton('Next week');

  expect(screen.getByRole('radio', { name: 'Wednesday 27 January' })).toBeChecked();
});

it('loads a past day that is chosen in the date picker', async () => {
  const { api } = await renderCalendar();
  await pickDate('Go to date', '2026-12-02');

  expect(api.getRequests('GET /task-calendar/tasks')[0]?.query.day).toBe('2026-12-02');
});

it('opens a task of a past day while offline', async () => {
  const task = buildTask({ id: 'past', roomNumber: '305', dueDate: '2027-01-18' });
  await renderCalendar({ 'GET /task-calendar/tasks': createPage([task]) });
  await pressOption('Monday 18 January');
  await screen.findByText(/Room 305/);
  await setOnline(false);
  await pressButton(/Room 305/);

  expect(await screen.findByLabelText('Assigned to: Sunita Devi')).toBeOnTheScreen();
});

it('shows every open task in the list view', async () => {
  await renderCalendar();
  await pressButton('Show list');

  expect(await findRoomNumbers()).toEqual(['204', '102', '103']);
});

it('takes the progress from the server while a list of all properties has more pages', async () => {
  await renderApp({
    path: PATH,
    selection: 'all',
    routes: {
      'GET /task-calendar/tasks': ({ query }) =>
        query.cursor ? stallResponse() : { items: [buildTask()], nextCursor: 'page-2' },
      'GET /task-calendar/progress': {
        items: [{ assigneeId: null, assigneeName: null, openCount: 70, doneCount: 30 }],
      },
    },
  });

  expect(await screen.findByText('30 of 100 done')).toBeOnTheScreen();
});

it('offers to schedule on an empty day', async () => {
  await renderCalendar({ 'GET /tasks': createPage([]) });
  await screen.findByText('Nothing scheduled');
  await pressButton('Schedule');

  expect(await screen.findByText('Schedule housekeeping')).toBeOnTheScreen();
});

it('reports a failed load', async () => {
  await renderCalendar({ 'GET /tasks': dropConnection });

  expect(await screen.findByText('Could not load tasks')).toBeOnTheScreen();
});
