import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useSession, useSessionStore } from '@/session/stores';

import { useIsInForeground, useIsOnline } from './connectivity';
import { invalidateChanges } from './topics';

/** Refetches what other users change, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { events } = useServices();
  const { accessToken } = useSession();
  const expireSession = useSessionStore((state) => state.expireSession);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(
    () =>
      events.onMessage(({ type, changes }) => {
        if (type === 'unauthorized') {
          expireSession();
        } else if (type === 'ready') {
          // Any event before this connection was missed.
          void invalidateChanges(queryClient, [{ topic: 'properties', propertyId: null }]);
        } else {
          void invalidateChanges(queryClient, changes);
        }
      }),
    [events, expireSession, queryClient],
  );

  useEffect(
    () => (isOnline && isInForeground ? events.openConnection(accessToken) : undefined),
    [accessToken, events, isInForeground, isOnline],
  );
}
