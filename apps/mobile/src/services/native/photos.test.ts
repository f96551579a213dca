import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///picked.heic' }] };

function stubDecodedImage(size = { width: 800, height: 600 }) {
  const encodedFile = new File(Paths.cache, 'encoded.jpg');
  encodedFile.create({ overwrite: true });
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ ...size, saveAsync: async () => ({ uri: encodedFile.uri }) }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

async function pickFromLibrary() {
  (ImagePicker.launchImageLibraryAsync as jest.Mock).mockResolvedValue(PICKER_RESULT);
  return ((await photos.pickPhoto('library')) as { photoId: string }).photoId;
}

it('uploads a picked photo from the document directory, as a React Native file part', async () => {
  stubDecodedImage();
  const photoId = await pickFromLibrary();

  expect(await photos.getFormPart(photoId)).toEqual({
    uri: expect.stringContaining(Paths.document.uri),
    name: `${photoId}.jpg`,
    type: 'image/jpeg',
  });
});

it.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 800, height: 600 }, []],
])('limits the longer edge of %j', async (size, expectedCalls) => {
  const context = stubDecodedImage(size);
  await pickFromLibrary();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('rejects the form part of a deleted photo', async () => {
  stubDecodedImage();
  const photoId = await pickFromLibrary();
  await photos.deletePhoto(photoId);

  await expect(photos.getFormPart(photoId)).rejects.toThrow(photoId);
});

it('reports a denied camera permission', async () => {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('stores the pending result of an interrupted picker', async () => {
  stubDecodedImage();
  (ImagePicker.getPendingResultAsync as jest.Mock).mockResolvedValue(PICKER_RESULT);
  const photoId = await photos.recoverPhoto();

  expect(new File(await photos.getPhotoUri(String(photoId))).exists).toBe(true);
});
