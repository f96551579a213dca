import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '@/utils/createEmitter';

import type { Services } from '../types';

/** The app is online while the server answers. NetInfo would otherwise probe a third-party host. */
export function createConnectivitySubscriber(
  apiBaseUrl: string,
): Services['subscribeToConnectivity'] {
  const probeResults = createEmitter<boolean>();
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
    // Android's own verdict overwrites isInternetReachable, and NetInfo then reports only a probe
    // result that changed. On a network that Android has not validated, the app would stay offline.
    reachabilityTest: async ({ ok }) => {
      probeResults.emitMessage(ok);
      return ok;
    },
  });

  return (listener) => {
    const unsubscribeFromProbe = probeResults.onMessage(listener);
    // Both fields are null while unknown, which counts as online so that requests are attempted.
    const unsubscribeFromNetInfo = NetInfo.addEventListener((state) =>
      listener(state.isConnected !== false && state.isInternetReachable !== false),
    );
    return () => {
      unsubscribeFromProbe();
      unsubscribeFromNetInfo();
    };
  };
}
