import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { isUnavailable, type QueryState } from '@/api/queryState';
import { isSuspended } from '@/offline/outboxPolicy';
import { useAllOutboxItems } from '@/offline/useOutbox';
import { formatRecentTime } from '@/utils/dateFormat';

import { Banner } from '../display/Banner';

/** True when `query` shows cached data that could not be refreshed. */
export function useIsDataStale(query: QueryState<unknown>): boolean {
  const isOnline = useIsOnline();
  return query.data !== undefined && !isUnavailable(query) && (!isOnline || Boolean(query.error));
}

export function StaleDataBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDataStale = useIsDataStale(query);
  const pendingCount = useAllOutboxItems().filter((item) => !isSuspended(item)).length;

  if (!isDataStale) {
    return null;
  }
  const time = formatRecentTime(query.dataUpdatedAt);
  const appearance = { tone: 'neutral', icon: 'cloud-offline-outline' } as const;
  if (isOnline) {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return <Banner {...appearance} message={t('states.refreshFailed', { time })} action={action} />;
  }
  if (pendingCount > 0) {
    const action = { label: t('common.view'), onPress: () => router.navigate('/unsent-changes') };
    return (
      <Banner
        {...appearance}
        message={t('states.offlineWithChanges', { time, count: pendingCount })}
        action={action}
      />
    );
  }
  return <Banner {...appearance} message={t('states.offline', { time })} />;
}
