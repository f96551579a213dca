import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ProgressBar } from '@/components/display/ProgressBar';
import { StateMessage } from '@/components/states/StateMessage';
import { usePalette } from '@/design-system';

/** The upload has measurable progress. The save that follows is one transaction, and has none. */
export function ImportProgress({ uploadedFraction }: { uploadedFraction: number }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isUploading = uploadedFraction < 1;

  return (
    <>
      <StateMessage
        icon={isUploading ? 'cloud-upload-outline' : 'people-outline'}
        title={t(isUploading ? 'imports.uploading' : 'imports.saving')}
        message={t('imports.progressMessage')}
      />
      <ProgressBar segments={[{ value: uploadedFraction * 100, color: 'infoSolid' }]} total={100} />
      <ActivityIndicator color={palette.infoSolid} aria-label={t('imports.saving')} />
    </>
  );
}
