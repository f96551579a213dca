import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';

import { Button } from '../controls/Button';
import { Banner } from '../display/Banner';
import type { FormSubmission } from './useAppForm';

export interface FormFooterProps {
  form: FormSubmission;
  submitLabel: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  /** True for a form that saves to the outbox. */
  worksOffline?: boolean;
}

export function FormFooter({
  form,
  submitLabel,
  isDestructive,
  isSubmitDisabled,
  worksOffline,
}: FormFooterProps) {
  const { t } = useTranslation();
  const needsConnection = !useIsOnline() && !worksOffline;

  return (
    <>
      {needsConnection && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('forms.needsConnection')} />
      )}
      {form.submitError && !needsConnection ? (
        <Banner tone="danger" message={form.submitError} />
      ) : null}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={form.isSubmitting}
        isDisabled={isSubmitDisabled}
        onPress={form.submitForm}
      />
    </>
  );
}
