import { focusManager, QueryClient, QueryObserver } from '@tanstack/react-query';

import { createMemoryStorage } from '@/testing/fakeServices';

import { MAX_CACHE_SIZE } from './cacheEviction';
import { createCachePersistence } from './cachePersistence';

const ONE_DAY_MS = 24 * 3_600_000;
const queryKey = ['bookings'];

async function openCache(userId = 'user-1', storage = createMemoryStorage()) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const persistence = createCachePersistence(queryClient, storage, userId);
  await persistence.restoreCache();
  persistence.startAutoSave();
  return { queryClient, persistence, storage };
}

async function saveAfterFailedRefetch(error: object) {
  const { queryClient, persistence, storage } = await openCache();
  queryClient.setQueryData(queryKey, 'Rohan Iyer');
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });
  await persistence.saveCache();
  return storage.getItem('queries');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores data after a month', async () => {
  const { queryClient, storage } = await openCache();
  queryClient.setQueryData(queryKey, 'Rohan Iyer');
  await jest.advanceTimersByTimeAsync(30 * ONE_DAY_MS);

  const restarted = await openCache('user-1', storage);

  expect(restarted.queryClient.getQueryData(queryKey)).toBe('Rohan Iyer');
});

it("does not restore another user's data", async () => {
  const { queryClient, persistence, storage } = await openCache();
  queryClient.setQueryData(queryKey, 'Rohan Iyer');
  await persistence.saveCache();

  const restarted = await openCache('user-2', storage);

  expect(restarted.queryClient.getQueryData(queryKey)).toBeUndefined();
});

it('saves without delay when the app leaves the foreground', async () => {
  const { queryClient, storage } = await openCache();
  queryClient.setQueryData(queryKey, 'Rohan Iyer');

  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.getItem('queries')).toContain('Rohan Iyer');
});

it('writes neither a scheduled nor a later change after the cache is deleted', async () => {
  const { queryClient, persistence, storage } = await openCache();
  queryClient.setQueryData(queryKey, 'Rohan Iyer');

  await persistence.deleteCache();
  queryClient.setQueryData(queryKey, 'Dev Patel');
  await jest.runAllTimersAsync();

  expect(storage.getItem('queries')).toBeNull();
});

it('keeps the data of a failed refetch, without the access token in its error', async () => {
  const config = { headers: { Authorization: 'Bearer token-1' } };

  const storedCache = await saveAfterFailedRefetch({ isAxiosError: true, config });

  expect(storedCache).toContain('Rohan Iyer');
  expect(storedCache).not.toContain('token-1');
});

it('drops a record that the server no longer shows to the user', async () => {
  const response = { status: 403 };

  const storedCache = await saveAfterFailedRefetch({ isAxiosError: true, response });

  expect(storedCache).not.toContain('Rohan Iyer');
});

it('keeps current data beside data from a clock that was set a year ahead', async () => {
  const { queryClient, persistence, storage } = await openCache();
  queryClient.setQueryData(['visits'], 'Dev Patel', { updatedAt: Date.now() + 365 * ONE_DAY_MS });
  queryClient.setQueryData(queryKey, 'Rohan Iyer');

  await persistence.saveCache();

  expect(storage.getItem('queries')).toContain('Rohan Iyer');
});

describe('above the size limit', () => {
  async function fillCache() {
    const cache = await openCache();
    cache.queryClient.setQueryData(queryKey, 'Rohan Iyer', { updatedAt: Date.now() - 1 });
    cache.queryClient.setQueryData(['dues'], 'Dev Patel'.padEnd(MAX_CACHE_SIZE - 5));
    return cache;
  }

  it('evicts the oldest query', async () => {
    const { persistence, storage } = await fillCache();
    await persistence.saveCache();

    const { queryClient } = await openCache('user-1', storage);

    expect(queryClient.getQueriesData({}).map(([key]) => key)).toEqual([['dues']]);
  });

  it('keeps an old query that is in use', async () => {
    const { queryClient, persistence, storage } = await fillCache();
    new QueryObserver(queryClient, { queryKey, staleTime: Infinity }).subscribe(() => undefined);
    await persistence.saveCache();

    const restarted = await openCache('user-1', storage);

    expect(restarted.queryClient.getQueryData(queryKey)).toBe('Rohan Iyer');
  });
});

it('stores only the first page of a paged list', async () => {
  const { queryClient, persistence, storage } = await openCache();
  queryClient.setQueryData(queryKey, { pages: ['first', 'second'], pageParams: [null, 'cursor'] });
  await persistence.saveCache();

  const restarted = await openCache('user-1', storage);

  expect(restarted.queryClient.getQueryData(queryKey)).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});
