import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { LinkButton } from '@/components/controls/LinkButton';
import { Text } from '@/components/display/Text';
import { FormFooter } from '@/components/forms/FormFooter';
import { useAppForm } from '@/components/forms/useAppForm';
import { Row } from '@/components/layout/Flex';
import { useAndroidBack } from '@/components/overlays/useAndroidBack';

import { sendSignInCode, useSignIn } from '../hooks/authActions';
import { useCountdown } from '../hooks/useCountdown';
import { AuthLayout } from './AuthLayout';
import { CODE_LENGTH, CodeField } from './CodeField';

const RESEND_DELAY_SECONDS = 30;

const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, { error: () => translate('auth.codeIncomplete') }),
});

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const form = useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    saveValues: ({ code }) => signIn(email, code),
  });
  useAndroidBack(onChangeEmail);

  function resendCode() {
    restartCountdown();
    form.reset();
    sendSignInCode(email).catch((error) =>
      form.setError('root', { message: getErrorMessage(error) }),
    );
  }

  const message = (
    <>
      {`${t('auth.codeMessage')}\n`}
      <Text variant="bodyStrong">{email}</Text>
    </>
  );
  return (
    <AuthLayout title={t('auth.codeTitle')} message={message}>
      <CodeField form={form} />
      <FormFooter form={form} submitLabel={t('auth.signIn')} />
      <Row justify="space-between" wrap>
        <LinkButton label={t('auth.changeEmail')} variant="bodyStrong" onPress={onChangeEmail} />
        {remainingSeconds > 0 ? (
          <Text variant="small" color="secondaryText">
            {t('auth.resendIn', { seconds: String(remainingSeconds).padStart(2, '0') })}
          </Text>
        ) : (
          <LinkButton label={t('auth.resendCode')} variant="bodyStrong" onPress={resendCode} />
        )}
      </Row>
    </AuthLayout>
  );
}
