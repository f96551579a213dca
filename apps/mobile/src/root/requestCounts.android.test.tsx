import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPage, type RouteStubs } from '@/testing/fakeApi';
import { buildUser } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildDashboard } from '@/testing/fixtures/dashboard';
import {
  buildBalance,
  buildDue,
  buildDueSummary,
  buildLedger,
  buildPayment,
} from '@/testing/fixtures/ledger';
import { buildNotice, buildSettlement } from '@/testing/fixtures/notices';
import { buildMonthReport, buildOverviewReport } from '@/testing/fixtures/reports';
import { buildRoom } from '@/testing/fixtures/rooms';
import { buildTask } from '@/testing/fixtures/tasks';
import { buildAsset, buildTicket, WORK_OPTIONS } from '@/testing/fixtures/tickets';
import { buildVisit } from '@/testing/fixtures/visits';
import { renderApp } from '@/testing/renderApp';

const MAX_REQUEST_COUNT = 3;

/** Answers the prefetch, and every request that another one depends on. */
const ROUTES: RouteStubs = {
  'GET /assets': createPage([buildAsset()]),
  'GET /assets/asset-1': buildAsset(),
  'GET /balances': createPage([buildBalance()]),
  'GET /bookings': createPage([buildBooking()]),
  'GET /bookings/booking-1': buildBooking(),
  'GET /bookings/booking-1/ledger': buildLedger(),
  'GET /dashboard': buildDashboard(),
  'GET /dues': createPage([buildDue()]),
  'GET /dues/summary': buildDueSummary(),
  'GET /me': buildUser(),
  'GET /notices': createPage([buildNotice()]),
  'GET /notices/notice-1': buildNotice({ status: 'approved' }),
  'GET /notices/notice-1/settlement': buildSettlement(),
  'GET /notifications': createPage([]),
  'GET /notifications/summary': { unreadCount: 0 },
  'GET /payments/payment-1': buildPayment(),
  'GET /reports/month': buildMonthReport(),
  'GET /reports/overview': buildOverviewReport(),
  'GET /rooms': createPage([buildRoom()]),
  'GET /rooms/room-1': buildRoom(),
  'GET /sync-status': { failedCount: 0, failedPropertyIds: [], lastSyncedAt: null },
  'GET /task-calendar/progress': { items: [] },
  'GET /task-calendar/tasks': createPage([buildTask()]),
  'GET /tasks': createPage([buildTask()]),
  'GET /tasks/task-1': buildTask(),
  'GET /tickets': createPage([buildTicket()]),
  'GET /tickets/ticket-1': buildTicket(),
  'GET /visits': createPage([buildVisit()]),
  'GET /visits/visit-1': buildVisit(),
  'GET /work-options': WORK_OPTIONS,
};

const LIST_PATHS = [
  '/',
  '/tenants',
  '/tenants/visits',
  '/tenants/visits/today',
  '/tenants/notices',
  '/payments?filter=overdue',
  '/operations',
  '/operations/rooms',
  '/operations/assets',
  '/operations/housekeeping',
  '/operations/maintenance',
  '/operations/tickets',
  '/more/reports',
  '/more/expenses',
];
/** Leaves out the screens that open without any request. */
const OTHER_PATHS = [
  '/assets/asset-1',
  '/assets/asset-1/edit',
  '/bookings/booking-1',
  '/bookings/booking-1/cancel',
  '/bookings/booking-1/edit',
  '/bookings/booking-1/move',
  '/bookings/booking-1/opening-balances',
  '/bookings/new',
  '/charges/new?bookingId=booking-1',
  '/expenses/expense-1/edit',
  '/meter-readings/new',
  '/more/settings',
  '/more/team',
  '/notices/new',
  '/notices/notice-1',
  '/notices/notice-1/edit',
  '/notices/notice-1/exit',
  '/notifications',
  '/payments/electricity',
  '/payments/payment-1',
  '/properties',
  '/properties/edit',
  '/rooms/room-1',
  '/tasks/new',
  '/tasks/task-1',
  '/tasks/task-1/edit',
  '/team/membership-1',
  '/tickets/new',
  '/tickets/ticket-1',
  '/visits/visit-1',
  '/visits/visit-1/booking',
];

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each round renders the responses of the last one, which can start further requests. */
async function settleRequests() {
  for (let round = 0; round < 5; round += 1) {
    await advanceTime(10);
  }
}

/** Returns the requests that opening `path` makes once all cached data has become stale. */
async function recordRequests(
  path: string,
  selection: string,
  overrides: RouteStubs = {},
): Promise<string[]> {
  const routes = { ...ROUTES, ...overrides };
  const { api } = await renderApp({ path: '/more', routes, selection });
  await settleRequests();
  jest.setSystemTime(Date.now() + 5 * 60_000);
  const launchRequestCount = api.getRequestedRoutes().length;

  await act(async () => router.navigate(path));
  await settleRequests();
  return api.getRequestedRoutes().slice(launchRequestCount);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T04:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ...[...LIST_PATHS, ...OTHER_PATHS].map((path) => [path, 'property-1']),
  ...LIST_PATHS.map((path) => [path, 'all']),
])('opens %s for %s with at most three requests', async (path, selection) => {
  const routes = await recordRequests(path, selection);

  expect(routes).not.toEqual([]);
  expect(routes).toEqual(routes.slice(0, MAX_REQUEST_COUNT));
});

it('opens the booking of a former tenant with three requests', async () => {
  const routes = await recordRequests('/bookings/booking-1', 'property-1', {
    'GET /bookings': createPage([]),
    'GET /bookings/booking-1': buildBooking({ status: 'exited', exitedOn: '2027-01-07' }),
    'GET /bookings/booking-1/ledger': buildLedger({ exitNoticeId: 'notice-1' }),
  });

  expect(routes.sort()).toEqual([
    'GET /bookings/booking-1',
    'GET /bookings/booking-1/history',
    'GET /bookings/booking-1/ledger',
  ]);
});
