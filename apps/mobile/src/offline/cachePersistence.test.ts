import { focusManager, QueryClient } from '@tanstack/react-query';

import { createMemoryStorage } from '@/testing/fakeServices';

import { createCachePersistence } from './cachePersistence';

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
  await jest.advanceTimersByTimeAsync(30 * 24 * 3_600_000);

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
