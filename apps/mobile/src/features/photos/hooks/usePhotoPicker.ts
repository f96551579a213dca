import { focusManager } from '@tanstack/react-query';
import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AppForm } from '@/components/forms/useAppForm';
import { registerLocalPhoto } from '@/offline/localPhotos';
import { useServices } from '@/services/ServicesContext';
import type { PhotoSource } from '@/services/types';
import { useSession } from '@/session/stores';

import { useFormSnapshotStorage } from './useFormSnapshot';

interface PhotoPickerOptions<TInput extends FieldValues> {
  form: AppForm<TInput>;
  name: FieldPath<TInput>;
  draftKey: string;
  onPicked(photoId: string): void;
}

interface PhotoPicker {
  /** The source that is open, or whose photo is being stored. */
  activeSource: PhotoSource | null;
  isPermissionDenied: boolean;
  pickPhoto(source: PhotoSource): Promise<void>;
}

export function usePhotoPicker<TInput extends FieldValues>({
  form,
  name,
  draftKey,
  onPicked,
}: PhotoPickerOptions<TInput>): PhotoPicker {
  const { t } = useTranslation();
  const { photos, keyValueStorage } = useServices();
  const { user } = useSession();
  const { readSnapshot, writeSnapshot, removeSnapshot } = useFormSnapshotStorage();
  const href = { pathname: usePathname(), params: useGlobalSearchParams() };
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  function acceptPhoto(photoId: string) {
    registerLocalPhoto(keyValueStorage, user.id, photoId);
    form.clearErrors(name);
    onPicked(photoId);
  }

  function showPickError() {
    form.setError(name, { message: t('photos.pickFailed') });
  }

  async function pickPhoto(source: PhotoSource) {
    setActiveSource(source);
    try {
      writeSnapshot({ draftKey, values: form.getValues(), href });
      const result = await photos.pickPhoto(source);
      setIsPermissionDenied(result.status === 'denied');
      if (result.status === 'picked') {
        acceptPhoto(result.photoId);
      }
    } catch {
      showPickError();
    }
    setActiveSource(null);
    removeSnapshot();
  }

  const restoreForm = useEffectEvent(() => {
    const snapshot = readSnapshot();
    if (snapshot?.draftKey === draftKey) {
      form.reset(snapshot.values as TInput, { keepDefaultValues: true });
      removeSnapshot();
      photos.recoverPhoto().then((photoId) => photoId && acceptPhoto(photoId), showPickError);
    }
  });
  useEffect(() => restoreForm(), []);

  // The user may come back from the system settings with the permission changed.
  useEffect(() => {
    const checkPermission = () => void photos.isPermissionDenied().then(setIsPermissionDenied);
    checkPermission();
    return focusManager.subscribe(checkPermission);
  }, [photos]);

  return { activeSource, isPermissionDenied, pickPhoto };
}
