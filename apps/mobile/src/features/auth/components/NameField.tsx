import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/forms/TextField';
import type { AppForm } from '@/components/forms/useAppForm';

export function NameField({ form }: { form: AppForm<{ name: string }> }) {
  const { t } = useTranslation();

  return (
    <TextField
      form={form}
      name="name"
      label={t('auth.name')}
      autoCapitalize="words"
      autoComplete="name"
      autoFocus
      onDone={form.submitForm}
    />
  );
}
