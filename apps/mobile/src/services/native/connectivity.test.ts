import { setNativeNetworkState } from '@/testing/nativeModules/netInfo';

import { createConnectivitySubscriber } from './connectivity';

const CONNECTED_STATES = [
  ['Android', { isConnected: true, isInternetReachable: true }],
  ['iOS', { isConnected: true }],
] as const;

const fetchMock = jest.fn();
const listener = jest.fn();

async function changeNetwork(state: Parameters<typeof setNativeNetworkState>[0]) {
  setNativeNetworkState(state);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue({ ok: true });
  setNativeNetworkState({ isConnected: false });
  createConnectivitySubscriber('https://api.test')(listener);
  await jest.advanceTimersByTimeAsync(0);
  listener.mockClear();
});
afterEach(() => jest.useRealTimers());

describe.each(CONNECTED_STATES)("with %s's network state", (_platform, connectedState) => {
  it('probes only the API', async () => {
    await changeNetwork(connectedState);

    expect(fetchMock.mock.calls.map(([url]) => url)).toEqual(['https://api.test/health']);
  });

  it('is offline after the connection is lost', async () => {
    await changeNetwork(connectedState);

    await changeNetwork({ isConnected: false });

    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('is offline on a network that does not reach the API', async () => {
    fetchMock.mockRejectedValue(new Error('Network request failed'));

    await changeNetwork(connectedState);

    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('is online again once the API answers', async () => {
    fetchMock.mockRejectedValueOnce(new Error('Network request failed'));
    await changeNetwork(connectedState);

    await jest.advanceTimersByTimeAsync(5000);

    expect(listener).toHaveBeenLastCalledWith(true);
  });
});

it('is online on a network that reaches the API but that Android has not validated', async () => {
  await changeNetwork({ isConnected: true, isInternetReachable: true });

  await changeNetwork({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});
