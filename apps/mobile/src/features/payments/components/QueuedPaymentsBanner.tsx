import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';

/** Explains why a booking cannot end while `count` of its payments are in the outbox. */
export function QueuedPaymentsBanner({ count }: { count: number }) {
  const { t } = useTranslation();

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      message={t('corrections.waitingForPayments', { count })}
      action={{ label: t('common.view'), onPress: () => router.navigate('/unsent-changes') }}
    />
  );
}
