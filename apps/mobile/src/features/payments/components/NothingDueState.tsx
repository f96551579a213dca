import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/states/StateMessage';

export function NothingDueState({ tenantName }: { tenantName: string }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      isCompact
      icon="checkmark-done"
      tone="success"
      title={t('payments.nothingDue')}
      message={t('payments.nothingDueMessage', { name: tenantName })}
    />
  );
}
