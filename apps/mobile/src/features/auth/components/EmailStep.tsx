import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/display/Banner';
import { StreetIllustration } from '@/components/display/StreetIllustration';
import { FormFooter } from '@/components/forms/FormFooter';
import { EmailField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { LanguageControl } from '@/features/settings/components/LanguageControl';
import { useSessionStore } from '@/session/stores';
import { emailSchema } from '@/utils/fieldSchemas';

import { sendSignInCode } from '../hooks/authActions';
import { AuthLayout } from './AuthLayout';

/** A shorter screen would show only part of the illustration. */
const MIN_ILLUSTRATED_HEIGHT = 760;

const emailFormSchema = z.object({ email: emailSchema });

export function EmailStep({
  email,
  onCodeSent,
}: {
  email: string;
  onCodeSent(email: string): void;
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const form = useAppForm({
    schema: emailFormSchema,
    defaultValues: { email },
    saveValues: (values) => sendSignInCode(values.email),
    onSaved: (_result, values) => onCodeSent(values.email),
  });

  return (
    <AuthLayout
      title={t('auth.welcomeTitle')}
      message={t('auth.welcomeMessage')}
      footer={height >= MIN_ILLUSTRATED_HEIGHT && <StreetIllustration />}
    >
      {hasExpired && (
        <Banner tone="warning" icon="time-outline" message={t('auth.sessionExpired')} />
      )}
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        autoComplete="email"
        onDone={form.submitForm}
      />
      <FormFooter form={form} submitLabel={t('auth.sendCode')} />
      <LanguageControl />
    </AuthLayout>
  );
}
