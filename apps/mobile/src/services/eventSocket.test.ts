import { createEventSocket } from './eventSocket';
import { createSocketPushService } from './socketPushService';

const READY_MESSAGE = { type: 'ready', changes: [], notifications: [] };

let sockets: FakeWebSocket[] = [];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function receiveMessage(message: object) {
  sockets.at(-1)?.onmessage?.({ data: JSON.stringify(message) });
}

function openConnection() {
  const events = createEventSocket('https://api.test');
  return { events, closeConnection: events.openConnection('token-1') };
}

function measureReconnectDelay(): number {
  const startTime = Date.now();
  sockets.at(-1)?.onclose?.();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

it('sends the token in the first message and not in the URL', () => {
  openConnection();
  sockets[0]?.onopen?.();

  expect(sockets[0]?.url).toBe('wss://api.test/events');
  expect(sockets[0]?.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

it('doubles the reconnect delay up to 30 seconds', () => {
  openConnection();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the reconnect delay after a message', () => {
  openConnection();
  measureReconnectDelay();

  receiveMessage(READY_MESSAGE);

  expect(measureReconnectDelay()).toBe(1000);
});

it('reconnects after a heartbeat timeout', () => {
  openConnection();
  receiveMessage(READY_MESSAGE);

  jest.advanceTimersByTime(61_000);

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('does not reconnect after the caller disconnects', () => {
  const { closeConnection } = openConnection();
  sockets[0]?.onclose?.();

  closeConnection();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

it('delivers a notification once after repeated registrations', async () => {
  const push = createSocketPushService(openConnection().events);
  const receivedIds: string[] = [];
  push.onMessage(({ id }) => receivedIds.push(id));
  await push.register();
  await push.register();

  receiveMessage({ type: 'update', changes: [], notifications: [{ id: 'notification-1' }] });

  expect(receivedIds).toEqual(['notification-1']);
});
