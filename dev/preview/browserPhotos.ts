import type { PhotoService } from '@/services/types';

import { chooseFile } from './browserFiles';

const CACHE_NAME = 'roostdesk-photos';

function getCacheKey(photoId: string): string {
  return `/local-photos/${photoId}`;
}

async function readPhoto(photoId: string): Promise<Blob> {
  const response = await caches.match(getCacheKey(photoId), { cacheName: CACHE_NAME });
  if (!response) {
    throw new Error(`No file exists for photoId ${photoId}`);
  }
  return response.blob();
}

/** Keeps each chosen file unchanged in Cache Storage, where it survives a reload. */
export const browserPhotos: PhotoService = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) {
      return { status: 'cancelled' };
    }
    const photoId = crypto.randomUUID();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(photoId), new Response(file));
    return { status: 'picked', photoId };
  },
  recoverPhoto: async () => null,
  isPermissionDenied: async () => false,
  openSettings: async () => undefined,
  getPhotoUri: async (photoId) => URL.createObjectURL(await readPhoto(photoId)),
  getFormPart: readPhoto,
  async deletePhoto(photoId) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(photoId));
  },
  clearDownloads: async () => undefined,
};
