import { makeStyles } from '@rneui/themed';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Banner } from '@/components/display/Banner';
import { Icon } from '@/components/display/Icon';
import { Portal } from '@/components/overlays/Portal';
import { radius } from '@/design-system';

import { usePhotoSource } from '../hooks/usePhotoSource';
import type { PhotoValue } from '../photoSchema';
import { FullScreenPhoto } from './FullScreenPhoto';

/** A preview that opens full screen on a press. It renders nothing without a photo. */
export function PhotoView({ photo }: { photo: PhotoValue | null }) {
  return photo && <PhotoPreview key={`${photo.id}:${photo.isUploaded}`} photo={photo} />;
}

function PhotoPreview({ photo }: { photo: PhotoValue }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = usePhotoSource(photo);
  const [isOpen, setIsOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Banner
        tone="neutral"
        icon="image-outline"
        message={t('photos.loadFailed')}
        action={
          photo.isUploaded
            ? { label: t('common.retry'), onPress: () => setHasFailed(false) }
            : undefined
        }
      />
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('photos.view')}
        style={styles.preview}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Icon name="image-outline" size={32} color="placeholderText" />
        {/* Photos are never cached on disk, so none outlives the session. */}
        <Image
          source={source}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setHasFailed(true)}
        />
      </Touchable>
      {isOpen && (
        <Portal>
          <FullScreenPhoto source={source} onClose={() => setIsOpen(false)} />
        </Portal>
      )}
    </>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  preview: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: palette.inset,
  },
}));
