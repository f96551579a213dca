import { router } from 'expo-router';
import { createContext, use, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { isUnavailable, type QueryState } from '@/api/queryState';
import { isSuspended } from '@/offline/outboxPolicy';
import { useAllOutboxItems } from '@/offline/useOutbox';
import { formatRecentTime } from '@/utils/dateFormat';

import { Banner } from '../display/Banner';

/** True below a screen's main query that has current data, and therefore shows no banner. */
const IsScreenCurrentContext = createContext(false);

interface BannerProps {
  query: QueryState<unknown>;
}

/** True when `query` shows cached data that could not be refreshed. */
export function useIsDataStale(query: QueryState<unknown>): boolean {
  const isOnline = useIsOnline();
  return query.data !== undefined && !isUnavailable(query) && (!isOnline || Boolean(query.error));
}

/** The banner of a screen's main `query`, above the sections in `children`. */
export function ScreenStaleDataBanner({ query, children }: PropsWithChildren<BannerProps>) {
  const isDataStale = useIsDataStale(query);
  return (
    <IsScreenCurrentContext value={query.data !== undefined && !isDataStale}>
      <StaleDataBanner query={query} />
      {children}
    </IsScreenCurrentContext>
  );
}

/** The banner of one section's `query`, unless its screen already reports a failure. */
export function SectionStaleDataBanner({ query }: BannerProps) {
  return use(IsScreenCurrentContext) && <StaleDataBanner query={query} />;
}

export function StaleDataBanner({ query }: BannerProps) {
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
