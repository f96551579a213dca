import { InfiniteQueryObserver, onlineManager, type QueryClient } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { createQueryClient } from '@/api/queryClient';
import { PREFETCH_THROTTLE_MS } from '@/api/refetchBatch';
import { invalidateChanges, invalidateTopics } from '@/api/topics';

import { prefetchList } from './prefetch';

const fetchPage = jest.fn(async () => ({ data: { items: ['row'], nextCursor: 'cursor' } }));
const options = createListOptions({
  queryKey: [{ _id: 'listRooms' }],
  fetchPage,
  topics: ['tenancy'],
  isLoadedWhole: false,
});

let queryClient: QueryClient;

async function sendEvent() {
  void invalidateChanges(queryClient, [{ topic: 'tenancy', propertyId: 'property-1' }]);
  await jest.advanceTimersByTimeAsync(1000);
}

function openScreen() {
  const observer = new InfiniteQueryObserver(queryClient, options);
  return { observer, closeScreen: observer.subscribe(() => undefined) };
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  queryClient = createQueryClient();
  prefetchList(options)(queryClient);
  await jest.advanceTimersByTimeAsync(0);
  fetchPage.mockClear();
});
afterEach(() => jest.useRealTimers());

it('refetches once for a minute of events', async () => {
  for (let index = 0; index < 65; index += 1) {
    await sendEvent();
  }

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('refetches for a throttled event at the end of the interval, and then stops', async () => {
  await sendEvent();
  await jest.advanceTimersByTimeAsync(5 * PREFETCH_THROTTLE_MS);

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('refetches at once for the first event after an idle interval', async () => {
  await jest.advanceTimersByTimeAsync(PREFETCH_THROTTLE_MS);
  await sendEvent();

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it("refetches at once for this app's own write", async () => {
  void invalidateTopics(queryClient, ['tenancy']);
  await sendEvent();

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('refetches at once while a screen shows the list', async () => {
  openScreen();
  await sendEvent();

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it('refetches for a throttled event when a screen opens', async () => {
  await sendEvent();
  openScreen();
  await jest.advanceTimersByTimeAsync(0);

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

it.each([
  { isOnline: true, expectedPageCount: 1 },
  { isOnline: false, expectedPageCount: 2 },
])(
  'keeps $expectedPageCount of 2 pages when a list closes with isOnline $isOnline',
  async ({ isOnline, expectedPageCount }) => {
    const { observer, closeScreen } = openScreen();
    await observer.fetchNextPage();
    onlineManager.setOnline(isOnline);

    closeScreen();

    expect(queryClient.getQueryData(options.queryKey)?.pages).toHaveLength(expectedPageCount);
  },
);
