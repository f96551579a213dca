import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/types';

/** Makes TanStack Query the app's single source for the online and foreground states. */
export function connectQueryManagers(services: Services): void {
  onlineManager.setEventListener(services.subscribeToConnectivity);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      // iOS is briefly `inactive` under a system dialog, which must not drop the event socket.
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
