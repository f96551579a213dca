import type { PhotoService } from '@/services/types';

export const PICKED_PHOTO_ID = 'photo-1';

export function createFakePhotos(overrides: Partial<PhotoService> = {}): PhotoService {
  return {
    pickPhoto: jest.fn().mockResolvedValue({ status: 'picked', photoId: PICKED_PHOTO_ID }),
    recoverPhoto: async () => null,
    isPermissionDenied: async () => false,
    openSettings: jest.fn().mockResolvedValue(undefined),
    getPhotoUri: async (photoId) => `file:///photos/${photoId}.jpg`,
    getFormPart: async () => new Blob(['jpeg']),
    deletePhoto: jest.fn().mockResolvedValue(undefined),
    clearDownloads: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
}
