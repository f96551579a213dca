import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoService } from '../types';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

/** The document directory, because the system may purge the cache before the upload. */
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, 'photos', `${photoId}.jpg`);
}

/** Stores the picked image as an upright, resized JPEG, and returns its new id. */
async function storeImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size reflects the EXIF orientation. The picker's size can be 0.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  const photoId = randomUUID();
  const file = getPhotoFile(photoId);
  file.parentDirectory.create({ idempotent: true });
  await new File(result.uri).move(file);
  return photoId;
}

export const photos: PhotoService = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset
      ? { status: 'picked', photoId: await storeImage(asset.uri) }
      : { status: 'cancelled' };
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? storeImage(asset.uri) : null;
  },

  async isPermissionDenied() {
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },

  openSettings: () => Linking.openSettings(),

  getPhotoUri: async (photoId) => getPhotoFile(photoId).uri,

  async getFormPart(photoId) {
    const file = getPhotoFile(photoId);
    // XMLHttpRequest reports a missing file as a network error, which the outbox retries forever.
    if (!file.exists) {
      throw new Error(`No file exists for photoId ${photoId}`);
    }
    // React Native's FormData takes this object in place of a Blob. axios sends it by XMLHttpRequest.
    return { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob;
  },

  async deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) {
      file.delete();
    }
  },

  async clearDownloads() {
    await Image.clearMemoryCache();
  },
};
