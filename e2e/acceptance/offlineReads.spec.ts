import type { Page } from '@playwright/test';

import {
  type DemoRole,
  expect,
  getDemoAccount,
  getDemoPropertyId,
  getFirstItemId,
  openAppAs,
  test,
} from '../support';
import { disconnectApp, waitForStoredQueries } from '../support/offline';

const WORK_QUERIES = ['listTasks', 'listTickets', 'getWorkOptions', 'listNotifications', 'getMe'];
const MANAGER_QUERIES = [
  ...WORK_QUERIES,
  'getDashboard',
  'listRooms',
  'listBookings',
  'listBalances',
  'listDues',
  'listAssets',
  'listVisits',
  'listNotices',
];

const MANAGER_LIST_PATHS = [
  '/',
  '/tenants',
  '/tenants/visits',
  '/tenants/visits/today',
  '/tenants/notices',
  '/payments',
  '/operations',
  '/operations/rooms',
  '/operations/assets',
  '/operations/housekeeping',
  '/operations/maintenance',
  '/operations/tickets',
  '/notifications',
  '/more/settings',
];

/** The prefetched queries, with the properties and the unread count. */
const PORTFOLIO_QUERY_COUNT = 22;

/** A filter that selects a current record, by resource. */
const WORK_FILTERS = { tasks: 'isCurrent=true', tickets: 'status=open&status=in_progress' };
const MANAGER_FILTERS = {
  ...WORK_FILTERS,
  rooms: '',
  assets: '',
  bookings: 'status=active',
  visits: 'status=requested',
  notices: 'status=submitted',
};

/** Opens only the More tab, goes offline, and returns the path of one detail per resource. */
async function prefetchAs(page: Page, role: DemoRole, queries: string[], filters: object) {
  const account = getDemoAccount(role);
  const propertyId = await getDemoPropertyId();
  await openAppAs(page, account, { propertyId, path: '/more' });
  await waitForStoredQueries(page, queries);
  await disconnectApp(page);

  return Promise.all(
    Object.entries(filters).map(async ([resource, filter]) => {
      const id = await getFirstItemId(account, `/${resource}?propertyId=${propertyId}&${filter}`);
      return `/${resource}/${id}`;
    }),
  );
}

function countStoredQueries(page: Page): Promise<number | undefined> {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('cache:queries') ?? '{}').clientState?.queries.length,
  );
}

/** A screen shows the age of its data only when it has cached data. */
async function expectCachedScreens(page: Page, paths: string[]) {
  for (const path of paths) {
    await page.goto(path);
    await expect.soft(page.getByText(/Last updated/), path).toBeVisible();
  }
}

test("a manager's unopened details work after a cold start offline", async ({ page }) => {
  const detailPaths = await prefetchAs(page, 'manager', MANAGER_QUERIES, MANAGER_FILTERS);

  await expectCachedScreens(page, detailPaths);
});

test("a manager's unopened lists work after a cold start offline", async ({ page }) => {
  await prefetchAs(page, 'manager', MANAGER_QUERIES, {});

  await expectCachedScreens(page, MANAGER_LIST_PATHS);
});

test("a staff member's unopened screens work after a cold start offline", async ({ page }) => {
  const detailPaths = await prefetchAs(page, 'staff', WORK_QUERIES, WORK_FILTERS);

  await expectCachedScreens(page, ['/', '/my-tasks', '/my-tickets', ...detailPaths]);
});

test('the prefetch requests nothing that staff may not read', async ({ page }) => {
  const refusedUrls: string[] = [];
  page.on('response', (response) => response.status() === 403 && refusedUrls.push(response.url()));

  await prefetchAs(page, 'staff', WORK_QUERIES, {});

  expect(refusedUrls).toEqual([]);
});

test('unopened lists of "All properties" work after a cold start offline', async ({ page }) => {
  await openAppAs(page, getDemoAccount('owner'), { propertyId: 'all', path: '/more' });
  await expect.poll(() => countStoredQueries(page)).toBe(PORTFOLIO_QUERY_COUNT);
  await disconnectApp(page);

  await expectCachedScreens(page, MANAGER_LIST_PATHS);
});
