import { getDocumentAsync } from 'expo-document-picker';

import { pickDocument } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('gives the form part a type when the picker reports none', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'register.csv', size: 120, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickDocument()).toEqual({
    name: 'register.csv',
    byteCount: 120,
    formPart: { uri: asset.uri, name: asset.name, type: 'application/octet-stream' },
  });
});

it('returns null when the user closes the picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickDocument()).toBeNull();
});
