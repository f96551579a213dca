import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { createIdempotentOptions } from '@/api/httpClient';
import { createQueryClient } from '@/api/queryClient';
import { invalidateTopics } from '@/api/topics';
import { createPersistOptions } from '@/offline/cachePersistence';
import { startPhotoCleanup, uploadLocalPhoto } from '@/offline/localPhotos';
import { startOutboxSender } from '@/offline/outboxSender';
import { createOutboxStorage } from '@/offline/outboxStorage';
import { createOutboxStore } from '@/offline/outboxStore';
import { OutboxContext } from '@/offline/useOutbox';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/session/stores';

import { getOutboxEntity } from '@/features/outbox/outboxEntities';

/** Owns one user's query cache and outbox. Render it with `key={userId}`. */
export function AccountProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const services = useServices();
  const { sessionStore } = useStores();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(queryClient, services.cacheStorage, userId),
  );
  const [outboxStore] = useState(() =>
    createOutboxStore(createOutboxStorage(services.keyValueStorage, userId)),
  );

  useEffect(
    () => startPhotoCleanup(services, userId, outboxStore),
    [outboxStore, services, userId],
  );

  useEffect(() => {
    const stopSender = startOutboxSender({
      store: outboxStore,
      uploadPhoto: (photo) => uploadLocalPhoto(services.photos, photo),
      sendItem: async (item) =>
        getOutboxEntity(item).sendPayload(
          item.payload,
          createIdempotentOptions(item.idempotencyKey),
          services,
        ),
      refreshData: (item) => invalidateTopics(queryClient, getOutboxEntity(item).changedTopics),
    });
    const unsubscribe = sessionStore.subscribe(({ session }) => {
      if (session?.user.id !== userId) {
        stopSender();
        queryClient.clear();
        void services.photos.clearDownloads();
        void persistOptions.persister.removeClient();
      }
    });
    return () => {
      stopSender();
      unsubscribe();
    };
  }, [outboxStore, persistOptions, queryClient, services, sessionStore, userId]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Restored data may predate the last write, however recent its timestamp is.
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      <OutboxContext value={outboxStore}>{children}</OutboxContext>
    </PersistQueryClientProvider>
  );
}
