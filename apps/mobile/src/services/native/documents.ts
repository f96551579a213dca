import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from '../types';

export async function pickDocument(): Promise<PickedDocument | null> {
  // No type filter: Android file providers give a .csv file any of several MIME types.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) {
    return null;
  }
  // React Native's FormData takes this object in place of a Blob. Android requires its type.
  const { uri, name, size = 0, mimeType } = asset;
  const formPart = { uri, name, type: mimeType ?? 'application/octet-stream' };
  return { name, byteCount: size, formPart: formPart as unknown as Blob };
}
