import NetInfo from '@react-native-community/netinfo';

/** Must run before any subscription, because NetInfo probes a third-party host by default. */
export function configureConnectivity(apiBaseUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  // Both fields are null while unknown, which counts as online so that requests are attempted.
  return NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false && state.isInternetReachable !== false),
  );
}
