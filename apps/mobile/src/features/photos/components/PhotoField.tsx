import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/display/Banner';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { useField, type FieldProps } from '@/components/forms/useField';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Column } from '@/components/layout/Flex';
import { useServices } from '@/services/ServicesContext';

import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { toQueuedPhoto, type PhotoValue } from '../photoSchema';
import { PhotoView } from './PhotoView';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface PhotoFieldProps<TInput extends FieldValues> extends FieldProps<TInput> {
  /** Identifies the form and its record, so that input is restored only where it was typed. */
  draftKey: string;
}

/** Holds a `photoSchema` value. */
export function PhotoField<TInput extends FieldValues>(props: PhotoFieldProps<TInput>) {
  const { form, name, label, hint, draftKey } = props;
  const { t } = useTranslation();
  const { photos } = useServices();
  const { value: photo, error, onChange } = useField<TInput, PhotoValue | null>(form, name);
  const { activeSource, isPermissionDenied, pickPhoto } = usePhotoPicker({
    form,
    name,
    draftKey,
    onPicked: (photoId) => onChange(toQueuedPhoto(photoId)),
  });

  if (isPermissionDenied && !photo) {
    return (
      <Banner
        tone="neutral"
        icon="camera-outline"
        message={t('photos.permissionDenied')}
        action={{ label: t('photos.enableInSettings'), onPress: photos.openSettings }}
      />
    );
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {photo ? (
        <Column gap="sm">
          <PhotoView photo={photo} />
          <Button
            variant="outline"
            icon="trash-outline"
            label={t('photos.remove')}
            onPress={() => onChange(null)}
          />
        </Column>
      ) : (
        <EqualColumns>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="outline"
              icon={icon}
              label={t(`photos.sources.${source}`)}
              isLoading={activeSource === source}
              isDisabled={activeSource !== null}
              onPress={() => pickPhoto(source)}
            />
          ))}
        </EqualColumns>
      )}
    </FieldFrame>
  );
}
