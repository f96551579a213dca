import { onlineManager } from '@tanstack/react-query';

import { createFakeServices, createMemoryStorage } from '@/testing/fakeServices';

import { startOutboxSender } from './outboxSender';
import { createOutboxStorage } from './outboxStorage';
import { createOutboxStore } from './outboxStore';
import type { OutboxEntity, OutboxItem } from './outboxTypes';

const ONE_HOUR_MS = 3_600_000;

/** The payload's first letter is its record id. */
const entity = {
  name: 'test',
  getRecordIds: (payload) => [payload.charAt(0)],
  getPhoto: (payload) =>
    payload === 'photo' ? { id: 'photo-1', propertyId: 'property-1' } : undefined,
} as OutboxEntity<string>;

let stopSender = () => {};

function createHttpError(status?: number) {
  return {
    isAxiosError: true,
    response: status && { status, data: { code: 'test', reason: 'Refused' } },
  };
}

function startOutbox(payloads: string[], sendItem: jest.Mock<Promise<unknown>, [OutboxItem]>) {
  const storage = createOutboxStorage(createMemoryStorage(), 'user-1');
  const store = createOutboxStore(storage);
  payloads.forEach((payload) => store.getState().enqueueItem(entity, payload));
  const uploadPhoto = jest.fn();
  const refreshData = jest.fn();
  stopSender = startOutboxSender({
    store,
    crashReports: createFakeServices().crashReports,
    uploadPhoto,
    sendItem,
    refreshData,
  });
  return {
    uploadPhoto,
    refreshData,
    readItems: storage.readItems,
    getSentPayloads: () => sendItem.mock.calls.map(([item]) => item.payload),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});
afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

it('sends items in order', async () => {
  const outbox = startOutbox(['a1', 'b1', 'a2'], jest.fn().mockResolvedValue(null));
  await jest.runAllTimersAsync();

  expect(outbox.getSentPayloads()).toEqual(['a1', 'b1', 'a2']);
  expect(outbox.readItems()).toEqual([]);
});

it('keeps one item in flight', async () => {
  const outbox = startOutbox(['a1', 'b1'], jest.fn().mockReturnValue(new Promise(() => {})));
  await jest.runAllTimersAsync();

  expect(outbox.getSentPayloads()).toEqual(['a1']);
});

it('retries with the same idempotency key', async () => {
  const sendItem = jest.fn().mockRejectedValueOnce(createHttpError()).mockResolvedValue(null);
  startOutbox(['a1'], sendItem);
  await jest.runAllTimersAsync();

  expect(sendItem.mock.calls[1][0].idempotencyKey).toBe(sendItem.mock.calls[0][0].idempotencyKey);
});

it.each([undefined, 401, 429, 503])(
  'keeps an item pending after repeated responses with status %s',
  async (status) => {
    const outbox = startOutbox(['a1'], jest.fn().mockRejectedValue(createHttpError(status)));
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(outbox.readItems()).toMatchObject([{ status: 'pending' }]);
  },
);

it('suspends an item after five 500 responses', async () => {
  const outbox = startOutbox(['a1'], jest.fn().mockRejectedValue(createHttpError(500)));
  await jest.runAllTimersAsync();

  expect(outbox.readItems()).toMatchObject([{ status: 'failed', attempts: 5 }]);
});

it('holds back only the later items on the record of a rejected item', async () => {
  const outbox = startOutbox(
    ['a1', 'a2', 'b1'],
    jest.fn().mockRejectedValueOnce(createHttpError(422)).mockResolvedValue(null),
  );
  await jest.runAllTimersAsync();

  expect(outbox.readItems()).toMatchObject([
    { payload: 'a1', status: 'rejected', lastError: { reason: 'Refused' } },
    { payload: 'a2', status: 'pending', attempts: 0 },
  ]);
});

it('uploads a photo once when its item is retried', async () => {
  const sendItem = jest.fn().mockRejectedValueOnce(createHttpError()).mockResolvedValue(null);
  const { uploadPhoto } = startOutbox(['photo'], sendItem);
  await jest.runAllTimersAsync();

  expect(uploadPhoto).toHaveBeenCalledTimes(1);
});

it('refreshes nothing while a backlog is being sent', async () => {
  const sendItem = jest
    .fn()
    .mockResolvedValueOnce(null)
    .mockReturnValue(new Promise(() => {}));
  const { refreshData } = startOutbox(['a1', 'b1'], sendItem);
  await jest.runAllTimersAsync();

  expect(refreshData).not.toHaveBeenCalled();
});

it('removes an accepted item while a later one waits for a retry', async () => {
  const sendItem = jest.fn().mockResolvedValueOnce(null).mockRejectedValue(createHttpError(503));
  const outbox = startOutbox(['a1', 'b1'], sendItem);
  await jest.advanceTimersByTimeAsync(0);

  expect(outbox.readItems()).toMatchObject([{ payload: 'b1' }]);
});

it('does not queue an item that could not be written to disk', () => {
  const writeItems = () => {
    throw new Error('disk full');
  };
  const store = createOutboxStore({ readItems: () => [], writeItems });

  expect(() => store.getState().enqueueItem(entity, 'a1')).toThrow('disk full');
  expect(store.getState().items).toEqual([]);
});
