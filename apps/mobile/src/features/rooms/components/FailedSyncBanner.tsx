import type { SyncStatusResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { showOutcomeToast } from '@/components/overlays/toastStore';

import { useRetrySyncMutation } from '../hooks/syncQueries';

export function FailedSyncBanner({ syncStatus }: { syncStatus: SyncStatusResponse }) {
  const { t } = useTranslation();
  const retryMutation = useRetrySyncMutation(syncStatus.failedPropertyIds);

  return (
    <Banner
      tone="warning"
      icon="sync-outline"
      message={t('sync.failedCount', { count: syncStatus.failedCount })}
      action={{
        label: t('common.retry'),
        onPress: () => showOutcomeToast(retryMutation.mutateAsync(), t('sync.retrying')),
      }}
    />
  );
}
