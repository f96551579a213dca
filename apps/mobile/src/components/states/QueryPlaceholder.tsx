import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeError } from '@/api/errors';
import { isUnavailable, type QueryState } from '@/api/queryState';
import { goBack } from '@/utils/navigation';

import { Banner } from '../display/Banner';
import { ListSkeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

export interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  errorTitle: string;
  skeleton?: ReactElement;
  /** Shows a failure as a banner, for one section of a larger screen. */
  isInline?: boolean;
  /** For a failure below other content. */
  isCompact?: boolean;
}

/** What stands in for a query that has no data: a skeleton, or why it could not load. */
export function QueryPlaceholder({
  query,
  errorTitle,
  skeleton,
  isInline,
  isCompact,
}: QueryPlaceholderProps) {
  const { t } = useTranslation();
  const retryAction = { label: t('common.tryAgain'), onPress: () => void query.refetch() };

  if (!query.error && !query.isPaused) {
    return skeleton ?? <ListSkeleton rowCount={isInline ? 2 : 5} />;
  }
  if (isInline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={errorTitle}
        action={retryAction}
      />
    );
  }
  if (isUnavailable(query)) {
    return (
      <StateMessage
        isCompact={isCompact}
        icon="eye-off-outline"
        tone="neutral"
        title={t('states.unavailableTitle')}
        message={t('states.unavailableMessage')}
        action={{ label: t('common.goBack'), variant: 'outline', onPress: goBack }}
      />
    );
  }
  const hasServerAnswered = normalizeError(query.error).status !== null;
  return (
    <StateMessage
      isCompact={isCompact}
      icon="cloud-offline-outline"
      tone="danger"
      title={errorTitle}
      message={t(hasServerAnswered ? 'states.serverProblem' : 'states.checkConnection')}
      action={{ ...retryAction, icon: 'refresh', variant: 'outline' }}
    />
  );
}
