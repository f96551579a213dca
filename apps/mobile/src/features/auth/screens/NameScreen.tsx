import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/forms/FormFooter';
import { OverlayHost } from '@/components/overlays/OverlayHost';

import { AuthLayout } from '../components/AuthLayout';
import { NameField } from '../components/NameField';
import { SwitchAccountCard } from '../components/SwitchAccountCard';
import { useNameForm } from '../hooks/useNameForm';

export function NameScreen() {
  const { t } = useTranslation();
  const form = useNameForm();

  return (
    <OverlayHost>
      <AuthLayout title={t('auth.nameTitle')} message={t('auth.nameMessage')}>
        <NameField form={form} />
        <FormFooter form={form} submitLabel={t('common.continue')} />
        <SwitchAccountCard />
      </AuthLayout>
    </OverlayHost>
  );
}
