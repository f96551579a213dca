import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { moveTestClock, setTestClock } from '@/testing/clock';
import { createPage } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildTask } from '@/testing/fixtures/tasks';
import { renderApp, setOnline } from '@/testing/renderApp';

setTestClock('2027-01-20T22:00:00+05:30');

it('shows an open task as late when the app resumes offline on the next day', async () => {
  await renderApp({
    properties: [buildProperty({ role: 'staff' })],
    routes: { 'GET /tasks': createPage([buildTask()]) },
  });
  await screen.findByText('Room 101');
  await setOnline(false);

  moveTestClock('2027-01-21T07:00:00+05:30');
  await act(async () => focusManager.onFocus());

  expect(await screen.findByText('1 day late')).toBeOnTheScreen();
});
