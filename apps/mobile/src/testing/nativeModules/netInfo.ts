/** NetInfo's native module. The library's own state and probe run unchanged above it. */
import { DeviceEventEmitter, NativeModules } from 'react-native';

interface NativeNetworkState {
  isConnected: boolean;
  /** Only Android reports it: whether the system has validated the network. */
  isInternetReachable?: boolean;
}

export function setNativeNetworkState(state: NativeNetworkState): void {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}
