import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { createIdempotentOptions } from '@/api/httpClient';
import { createQueryClient } from '@/api/queryClient';
import { invalidateTopics } from '@/api/topics';
import { getOutboxEntity } from '@/features/outbox/outboxEntities';
import { createCachePersistence } from '@/offline/cachePersistence';
import { startPhotoCleanup, uploadLocalPhoto } from '@/offline/localPhotos';
import { startOutboxSender } from '@/offline/outboxSender';
import { createOutboxStorage } from '@/offline/outboxStorage';
import { createOutboxStore } from '@/offline/outboxStore';
import { OutboxContext } from '@/offline/useOutbox';
import { useServices } from '@/services/ServicesContext';
import type { SessionStore } from '@/session/sessionStore';
import { useStores } from '@/session/stores';

/** Calls `listener` synchronously, before React unmounts the account. */
function subscribeToSessionEnd(sessionStore: SessionStore, userId: string, listener: () => void) {
  return sessionStore.subscribe(({ session }) => {
    if (session?.user.id !== userId) {
      listener();
    }
  });
}

/** Owns one user's query cache and outbox. Render it with `key={userId}`. */
export function AccountProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const services = useServices();
  const { sessionStore } = useStores();
  const [queryClient] = useState(createQueryClient);
  // Another app version may expect other response fields.
  const cacheId = `${userId}:${Constants.expoConfig?.version}`;
  const [persistence] = useState(() =>
    createCachePersistence(queryClient, services.cacheStorage, cacheId),
  );
  const [outboxStore] = useState(() =>
    createOutboxStore(createOutboxStorage(services.keyValueStorage, userId)),
  );
  const [isRestoring, setIsRestoring] = useState(true);

  useEffect(() => {
    void persistence.restoreCache().then(() => setIsRestoring(false));
    return subscribeToSessionEnd(sessionStore, userId, () => {
      void persistence.deleteCache();
      queryClient.clear();
      void services.photos.clearDownloads();
    });
  }, [persistence, queryClient, services, sessionStore, userId]);

  useEffect(
    () => (isRestoring ? undefined : persistence.startAutoSave()),
    [isRestoring, persistence],
  );

  useEffect(
    () => startPhotoCleanup(services, userId, outboxStore),
    [outboxStore, services, userId],
  );

  useEffect(() => {
    // An item sent before the restore would lose its Pending badge while old data is still shown.
    if (isRestoring) {
      return;
    }
    const stopSender = startOutboxSender({
      store: outboxStore,
      crashReports: services.crashReports,
      uploadPhoto: (photo) => uploadLocalPhoto(services.photos, photo),
      sendItem: async (item) =>
        getOutboxEntity(item).sendPayload(
          item.payload,
          createIdempotentOptions(item.idempotencyKey),
          services,
        ),
      // The save comes before the item's removal, so that a restart shows one or the other.
      refreshData: (item) =>
        invalidateTopics(queryClient, getOutboxEntity(item).changedTopics).then(
          persistence.saveCache,
        ),
    });
    const unsubscribe = subscribeToSessionEnd(sessionStore, userId, stopSender);
    return () => {
      stopSender();
      unsubscribe();
    };
  }, [isRestoring, outboxStore, persistence, queryClient, services, sessionStore, userId]);

  return (
    <QueryClientProvider client={queryClient}>
      <IsRestoringProvider value={isRestoring}>
        <OutboxContext value={outboxStore}>{children}</OutboxContext>
      </IsRestoringProvider>
    </QueryClientProvider>
  );
}
