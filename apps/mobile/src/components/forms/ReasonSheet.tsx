import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { reasonSchema } from '@/utils/fieldSchemas';

import { showSuccessToast } from '../overlays/toastStore';
import type { FormFooterProps } from './FormFooter';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useAppForm } from './useAppForm';

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps extends Pick<FormFooterProps, 'isDestructive' | 'worksOffline'> {
  /** Names the action. It is also the button's label. */
  title: string;
  subtitle: string;
  hint?: string;
  successMessage: string;
  saveReason(reason: string): unknown;
  onClose(): void;
}

/** A sheet for an action whose only input is a reason. */
export function ReasonSheet({ hint, successMessage, saveReason, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: reasonFormSchema,
    defaultValues: { reason: '' },
    saveValues: ({ reason }) => saveReason(reason),
    onSaved: () => {
      showSuccessToast(successMessage);
      sheetProps.onClose();
    },
  });

  return (
    <FormSheet form={form} submitLabel={sheetProps.title} {...sheetProps}>
      <TextField form={form} name="reason" label={t('common.reason')} hint={hint} autoFocus />
    </FormSheet>
  );
}
