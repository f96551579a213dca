import type { TaskProgressResponse } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { dropConnection } from '@/testing/fakeApi';
import { buildDashboard } from '@/testing/fixtures/dashboard';
import { renderApp } from '@/testing/renderApp';

const path = '/operations';

it('shows the pending and overdue counts of a module', async () => {
  const dashboard = buildDashboard({ housekeepingTaskCount: 12, overdueHousekeepingTaskCount: 1 });
  await renderApp({ path, routes: { 'GET /dashboard': dashboard } });

  expect(await screen.findByRole('button', { name: /12 to do/ })).toHaveTextContent(/1 overdue/);
});

it('shows the progress of each member today', async () => {
  const progress: TaskProgressResponse = {
    items: [
      { assigneeId: 'user-2', assigneeName: 'Sunita', openCount: 6, doneCount: 5, skippedCount: 0 },
    ],
  };
  await renderApp({ path, routes: { 'GET /task-calendar/progress': progress } });

  expect(await screen.findByLabelText('Sunita: 5 of 11')).toBeOnTheScreen();
});

it('keeps the modules reachable when the counts fail to load', async () => {
  await renderApp({ path, routes: { 'GET /dashboard': dropConnection } });
  await screen.findByText('Could not load today’s counts');

  expect(screen.getByRole('button', { name: 'Housekeeping' })).toBeOnTheScreen();
});
