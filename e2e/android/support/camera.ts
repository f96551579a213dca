/** Replacements for `expo-image-picker` and `expo-image-manipulator`, for `jest.mock`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { File, Paths } from 'expo-file-system';

import { REPOSITORY_DIRECTORY } from '../../../dev/scripts/environment';

const IMAGE_PATH = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/assets/icon.png');

export const imagePickerModule = {
  getCameraPermissionsAsync: async () => ({ granted: true }),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  async launchCameraAsync() {
    const file = new File(Paths.cache, 'camera.png');
    file.create({ overwrite: true });
    file.write(new Uint8Array(readFileSync(IMAGE_PATH)));
    return { assets: [{ uri: file.uri }] };
  },
};

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      renderAsync: async () => ({ width: 1024, height: 1024, saveAsync: async () => ({ uri }) }),
    }),
  },
};
