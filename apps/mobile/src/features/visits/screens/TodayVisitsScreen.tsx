import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '@/api/queryState';
import { LinkButton } from '@/components/controls/LinkButton';
import { Banner } from '@/components/display/Banner';

import { VisitListLayout } from '../components/VisitListLayout';
import { useVisitsQuery } from '../hooks/visitQueries';
import { filterVisits, isScheduledToday } from '../visitFilters';

/** The visits that the Dashboard counts, followed by the other requests that await an answer. */
export function TodayVisitsScreen() {
  const { t } = useTranslation();
  const todayQuery = useVisitsQuery('today');
  const requestedQuery = useVisitsQuery('requested');
  const { hasNextPage, isFetching, fetchNextPage } = requestedQuery;
  const query = combineQueries(todayQuery, requestedQuery);

  const [todayData, requestedData] = query.data ?? [[], []];
  const todayVisits = filterVisits(todayData, 'today');
  const otherRequests = filterVisits(requestedData, 'requested').filter(
    (visit) => !isScheduledToday(visit),
  );

  return (
    <VisitListLayout
      title={t('visits.todayTitle')}
      actions={
        <LinkButton label={t('visits.allVisits')} onPress={() => router.push('/tenants/visits')} />
      }
      filter="today"
      query={{ ...query, hasNextPage, isFetching, fetchNextPage }}
      visits={[...todayVisits, ...otherRequests]}
      listHeader={
        todayVisits.length === 0 &&
        otherRequests.length > 0 && (
          <Banner tone="neutral" icon="calendar-outline" message={t('visits.emptyTitles.today')} />
        )
      }
      getSectionTitle={(visit) =>
        isScheduledToday(visit)
          ? t('visits.todayCount', { count: todayVisits.length })
          : t('visits.otherRequestCount', { count: otherRequests.length })
      }
    />
  );
}
