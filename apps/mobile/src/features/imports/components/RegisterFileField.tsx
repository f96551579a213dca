import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/controls/Touchable';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { FieldFrame } from '@/components/forms/FieldFrame';
import type { AppForm } from '@/components/forms/useAppForm';
import { useField } from '@/components/forms/useField';
import { showErrorToast } from '@/components/overlays/toastStore';
import { radius, spacing } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import type { PickedDocument } from '@/services/types';

import type { ImportInput } from '../importSchema';

export function RegisterFileField({ form }: { form: AppForm<ImportInput> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pickDocument } = useServices();
  const {
    value: file,
    error,
    onChange,
  } = useField<ImportInput, PickedDocument | undefined>(form, 'file');
  const actionLabel = t(file ? 'imports.chooseAnotherFile' : 'imports.chooseFile');

  async function pickFile() {
    try {
      const pickedFile = await pickDocument();
      if (pickedFile) {
        onChange(pickedFile);
      }
    } catch {
      showErrorToast(t('imports.pickFailed'));
    }
  }

  return (
    <FieldFrame label={t('imports.file')} error={error}>
      <Touchable
        aria-label={file ? `${file.name}: ${actionLabel}` : actionLabel}
        onPress={pickFile}
        style={[styles.box, !file && styles.emptyBox, error !== undefined && styles.invalidBox]}
      >
        <IconTile icon={file ? 'document-text' : 'folder-open-outline'} size={44} isRound />
        <Text variant="bodyStrong" color={file ? 'text' : 'info'} align="center" numberOfLines={2}>
          {file?.name ?? actionLabel}
        </Text>
        <Text variant="small" color={file ? 'info' : 'secondaryText'} align="center">
          {file ? actionLabel : t('imports.chooseFileHint')}
        </Text>
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  box: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: radius.lg,
    backgroundColor: palette.surface,
  },
  emptyBox: { borderStyle: 'dashed', borderColor: palette.infoSolid },
  invalidBox: { borderColor: palette.dangerSolid },
}));
