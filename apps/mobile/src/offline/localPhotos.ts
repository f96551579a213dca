/** Uploads and deletes the photo files that wait on the phone. */
import { uploadPhoto } from '@roostdesk/contracts';

import { createUploadOptions } from '@/api/files';
import type { KeyValueStorage, PhotoService, Services } from '@/services/types';

import type { OutboxStore } from './outboxStore';
import type { LocalPhoto, OutboxItem } from './outboxTypes';

export async function uploadLocalPhoto(photos: PhotoService, photo: LocalPhoto): Promise<void> {
  const file = await photos.getFormPart(photo.id);
  await uploadPhoto(createUploadOptions({ ...photo, file }));
}

function getStorageKey(userId: string): string {
  return `photos:${userId}`;
}

function readPhotoIds(storage: KeyValueStorage, userId: string): string[] {
  return JSON.parse(storage.getItem(getStorageKey(userId)) ?? '[]') as string[];
}

/** Records whose file `photoId` is, so that a clean-up never deletes another user's photo. */
export function registerLocalPhoto(
  storage: KeyValueStorage,
  userId: string,
  photoId: string,
): void {
  const photoIds = [...readPhotoIds(storage, userId), photoId];
  storage.setItem(getStorageKey(userId), JSON.stringify(photoIds));
}

function getPhotoIds(items: OutboxItem[]): string[] {
  return items.flatMap(({ photo }) => photo?.id ?? []);
}

/**
 * Deletes the files that abandoned forms left behind, and from then on each file that leaves the
 * outbox. Call it before any form opens. Returns the function that stops it.
 */
export function startPhotoCleanup(
  { photos, keyValueStorage }: Services,
  userId: string,
  store: OutboxStore,
): () => void {
  function deleteUnqueuedPhotos(photoIds: string[]): void {
    const queuedIds = getPhotoIds(store.getState().items);
    photoIds.filter((id) => !queuedIds.includes(id)).forEach((id) => void photos.deletePhoto(id));
  }

  deleteUnqueuedPhotos(readPhotoIds(keyValueStorage, userId));
  keyValueStorage.setItem(
    getStorageKey(userId),
    JSON.stringify(getPhotoIds(store.getState().items)),
  );
  return store.subscribe((_state, { items }) => deleteUnqueuedPhotos(getPhotoIds(items)));
}
