import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/controls/FilterChips';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryList } from '@/components/lists/QueryList';
import { NoMatchState, StateMessage } from '@/components/states/StateMessage';
import { useScope, useScopeName } from '@/session/scope';

import { NoticeRow } from '../components/NoticeRow';
import { useNoticesQuery } from '../hooks/noticeQueries';
import {
  NOTICE_FILTERS,
  filterNotices,
  isOpenFilter,
  isOpenStatus,
  type NoticeFilter,
} from '../noticeFilters';

function setFilter(filter: NoticeFilter): void {
  router.setParams({ filter });
}

export function NoticesScreen() {
  const { t } = useTranslation();
  const { propertyId } = useScope();
  const scopeName = useScopeName();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = NOTICE_FILTERS.find((value) => value === params.filter) ?? 'open';
  const { data: openNotices } = useNoticesQuery(propertyId);
  const noticesQuery = useNoticesQuery(propertyId, filter);

  const notices = filterNotices(noticesQuery.data ?? [], filter);
  const filterOptions = NOTICE_FILTERS.map((value) => ({
    value,
    label: t(`notices.filters.${value}`),
    count:
      openNotices && isOpenFilter(value) ? filterNotices(openNotices, value).length : undefined,
  }));
  const addAction = { label: t('notices.add'), onPress: () => router.navigate('/notices/new') };

  return (
    <ScreenLayout
      title={t('notices.title')}
      subtitle={scopeName}
      toolbar={<FilterChips options={filterOptions} value={filter} onChange={setFilter} />}
      createAction={filter !== 'open' || notices.length > 0 ? addAction : undefined}
    >
      <QueryList
        query={noticesQuery}
        items={notices}
        getKey={(notice) => notice.id}
        getSectionTitle={({ status }) =>
          isOpenStatus(status) ? t(`notices.sections.${status}`) : ''
        }
        renderItem={(notice) => <NoticeRow notice={notice} />}
        errorTitle={t('notices.loadFailed')}
        emptyState={
          filter === 'open' ? (
            <StateMessage
              icon="exit-outline"
              title={t('notices.emptyTitle')}
              message={t('notices.emptyMessage')}
              action={{ ...addAction, icon: 'add' }}
            />
          ) : (
            <NoMatchState onClear={() => setFilter('open')} />
          )
        }
      />
    </ScreenLayout>
  );
}
