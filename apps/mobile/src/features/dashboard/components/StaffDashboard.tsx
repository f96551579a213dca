import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/states/StateMessage';

export function StaffDashboard() {
  const { t } = useTranslation();

  return (
    <StateMessage
      icon="checkmark-done"
      title={t('dashboard.noWorkTitle')}
      message={t('dashboard.noWorkMessage')}
    />
  );
}
