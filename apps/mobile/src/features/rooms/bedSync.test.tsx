import type { SyncStatusResponse } from '@roostdesk/contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { buildBed, buildRoom } from '@/testing/fixtures/rooms';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

const BANNER_TEXT = '2 beds did not reach the marketplace';
const SYNCED_STATUS: SyncStatusResponse = {
  failedCount: 0,
  pendingCount: 0,
  lastSyncedAt: null,
  failedPropertyIds: [],
};

async function renderFailedSyncs() {
  const failedPropertyIds = ['property-1', 'property-2'];
  const app = await renderApp({
    path: '/operations/rooms',
    selection: 'all',
    routes: {
      'GET /rooms': createPage([buildRoom()]),
      'GET /sync-status': { ...SYNCED_STATUS, failedCount: 2, failedPropertyIds },
      'POST /properties/property-1/retry-sync': SYNCED_STATUS,
      'POST /properties/property-2/retry-sync': SYNCED_STATUS,
    },
  });
  await screen.findByText(BANNER_TEXT);
  return app;
}

it('retries each property that has a failed bed', async () => {
  const { api } = await renderFailedSyncs();
  await pressButton('Retry');

  expect(api.getRequests('POST /properties/property-1/retry-sync')).toHaveLength(1);
  expect(api.getRequests('POST /properties/property-2/retry-sync')).toHaveLength(1);
});

it('hides the banner once no bed is failed', async () => {
  const { api } = await renderFailedSyncs();
  api.stubRoutes({ 'GET /sync-status': SYNCED_STATUS });
  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
});

it.each([
  ['pending', 'Pending'],
  ['synced', 'Synced'],
  ['failed', 'Failed, will retry'],
] as const)('shows a %s sync in the bed sheet', async (syncState, expectedLabel) => {
  const room = buildRoom({ beds: [buildBed({ syncState })] });
  await renderApp({ path: '/operations/rooms', routes: { 'GET /rooms': createPage([room]) } });
  await pressButton('Room 101 A, Vacant');

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
