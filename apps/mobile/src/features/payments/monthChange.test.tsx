import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { moveTestClock, setTestClock } from '@/testing/clock';
import { createPage } from '@/testing/fakeApi';
import { buildDashboard } from '@/testing/fixtures/dashboard';
import { buildBalance, buildDueSummary } from '@/testing/fixtures/ledger';
import { renderApp, setOnline } from '@/testing/renderApp';

setTestClock('2027-01-31T22:00:00+05:30');

async function resumeInFebruary() {
  moveTestClock('2027-02-01T07:00:00+05:30');
  await act(async () => focusManager.onFocus());
}

it('moves the totals of the Payments tab to the new month', async () => {
  await renderApp({
    path: '/payments',
    routes: {
      'GET /balances': createPage([buildBalance()]),
      'GET /dues/summary': buildDueSummary(),
    },
  });
  await screen.findByText('January 2027');

  await resumeInFebruary();

  expect(await screen.findByText('February 2027')).toBeOnTheScreen();
});

describe("the Dashboard's paid dues", () => {
  async function openDashboard() {
    await renderApp({ routes: { 'GET /dashboard': buildDashboard() } });
    await screen.findByText('January dues paid');
  }

  it('name the new month once they are refetched', async () => {
    await openDashboard();

    await resumeInFebruary();

    expect(await screen.findByText('February dues paid')).toBeOnTheScreen();
  });

  it('name the month of their cached figures while offline', async () => {
    await openDashboard();
    await setOnline(false);

    await resumeInFebruary();

    expect(screen.getByText('January dues paid')).toBeOnTheScreen();
  });
});
