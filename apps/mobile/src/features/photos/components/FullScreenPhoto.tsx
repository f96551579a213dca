import { makeStyles } from '@rneui/themed';
import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { useAndroidBack } from '@/components/overlays/useAndroidBack';
import { spacing } from '@/design-system';

import { ZoomableView } from './ZoomableView';

interface FullScreenPhotoProps {
  source: ImageSource | undefined;
  onClose(): void;
}

export function FullScreenPhoto({ source, onClose }: FullScreenPhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAndroidBack(onClose);

  return (
    <View role="dialog" aria-label={t('photos.photo')} style={styles.backdrop}>
      <StatusBar style="light" />
      <ZoomableView>
        <Image
          source={source}
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
      <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  backdrop: { flex: 1, backgroundColor: palette.photoBackdrop },
  closeButton: { position: 'absolute', right: spacing.lg },
}));
