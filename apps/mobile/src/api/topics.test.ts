import { onlineManager, QueryObserver, type QueryClient } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';
import { invalidateChanges, invalidateTopics } from './topics';

const TENANCY_CHANGE = { topic: 'tenancy', propertyId: 'property-1' } as const;

let queryClient: QueryClient;
let serverVersion: number;

/** Observes a tenancy query whose data is `serverVersion` at the start of the request. */
function observeRooms(latencyMs = 0) {
  const queryFn = jest.fn(
    () => new Promise<number>((resolve) => setTimeout(resolve, latencyMs, serverVersion)),
  );
  const observer = new QueryObserver(queryClient, {
    queryKey: [{ _id: 'listRooms', query: { propertyId: 'property-1' } }],
    queryFn,
    meta: { topics: ['tenancy'] },
  });
  observer.subscribe(() => undefined);
  return { queryFn, getData: () => observer.getCurrentResult().data };
}

async function loadRooms(latencyMs = 0) {
  const rooms = observeRooms(latencyMs);
  await jest.advanceTimersByTimeAsync(latencyMs);
  rooms.queryFn.mockClear();
  return rooms;
}

async function sendEvents(eventCount: number, intervalMs: number) {
  for (let index = 0; index < eventCount; index += 1) {
    serverVersion += 1;
    void invalidateChanges(queryClient, [TENANCY_CHANGE]);
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  serverVersion = 0;
  queryClient = createQueryClient();
  queryClient.mount();
});
afterEach(() => {
  queryClient.unmount();
  jest.useRealTimers();
});

it('refetches once for a burst of events', async () => {
  const { queryFn } = await loadRooms();

  await sendEvents(20, 20);
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches once for a write and the event that it causes', async () => {
  const { queryFn } = await loadRooms();

  void invalidateTopics(queryClient, ['tenancy']);
  await jest.advanceTimersByTimeAsync(30);
  await sendEvents(1, 1000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('shows new data during continuous events on a slow connection', async () => {
  const { getData } = await loadRooms(2000);

  await sendEvents(60, 50);

  expect(getData()).toBeGreaterThan(0);
});

it('refetches for an event that arrives during the first load', async () => {
  const { getData } = observeRooms(1000);

  await sendEvents(1, 3000);

  expect(getData()).toBe(1);
});

it.each([
  { topic: 'tenancy', propertyId: 'property-2' },
  { topic: 'visits', propertyId: 'property-1' },
] as const)('does not refetch for the unrelated change %j', async (change) => {
  const { queryFn } = await loadRooms();

  void invalidateChanges(queryClient, [change]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).not.toHaveBeenCalled();
});

it('resolves only once a failed refetch has been repeated successfully', async () => {
  const { queryFn } = await loadRooms();
  const onRefreshed = jest.fn();
  queryFn.mockRejectedValue({ isAxiosError: true });

  void invalidateTopics(queryClient, ['tenancy']).then(onRefreshed);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onRefreshed).not.toHaveBeenCalled();

  queryFn.mockResolvedValue(1);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(onRefreshed).toHaveBeenCalled();
});
