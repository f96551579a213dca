import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { moveTestClock, setTestClock } from '@/testing/clock';
import { renderApp } from '@/testing/renderApp';

setTestClock('2027-01-20T09:00:00+05:30');

it('updates the greeting when the app returns to the foreground', async () => {
  await renderApp();
  await screen.findByText('Good morning, Asha');

  await act(async () => focusManager.setFocused(false));
  moveTestClock('2027-01-20T18:00:00+05:30');
  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByText('Good evening, Asha')).toBeOnTheScreen();
});
