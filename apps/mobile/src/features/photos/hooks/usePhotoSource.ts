import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/stores';

import type { PhotoValue } from '../photoSchema';

/** Returns where `photo` loads from: the server, with the user's token, or a file on the phone. */
export function usePhotoSource({ id, isUploaded }: PhotoValue): ImageSource | undefined {
  const { apiBaseUrl, photos } = useServices();
  const { accessToken } = useSession();
  const [localSource, setLocalSource] = useState<ImageSource>();
  const remoteSource = useMemo(
    () => ({
      uri: `${apiBaseUrl}/photos/${id}`,
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
    [accessToken, apiBaseUrl, id],
  );

  useEffect(() => {
    if (!isUploaded) {
      photos.getPhotoUri(id).then(
        (uri) => setLocalSource({ uri }),
        () => setLocalSource(undefined),
      );
    }
  }, [id, isUploaded, photos]);

  return isUploaded ? remoteSource : localSource;
}
