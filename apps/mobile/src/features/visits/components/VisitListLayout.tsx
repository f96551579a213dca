import type { VisitResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListQueryState } from '@/api/queryState';
import type { ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryList } from '@/components/lists/QueryList';
import { StateMessage } from '@/components/states/StateMessage';
import { useScopeName } from '@/session/scope';

import type { VisitFilter } from '../visitFilters';
import { ClosedVisitRow } from './ClosedVisitRow';
import { RescheduleSheet } from './RescheduleSheet';
import { VisitCard } from './VisitCard';
import { VisitListSkeleton } from './VisitListSkeleton';

interface VisitListLayoutProps extends ScreenHeaderProps {
  filter: VisitFilter;
  query: ListQueryState<unknown>;
  visits: VisitResponse[];
  listHeader?: ReactNode;
  getSectionTitle?(visit: VisitResponse): string;
}

export function VisitListLayout(props: VisitListLayoutProps) {
  const { filter, query, visits, listHeader, getSectionTitle, ...headerProps } = props;
  const { t } = useTranslation();
  const scopeName = useScopeName();
  // The sheet is outside the card, which a live update can remove from the list.
  const [rescheduledVisit, setRescheduledVisit] = useState<VisitResponse | null>(null);
  const isClosed = filter === 'closed';
  const addAction = { label: t('visits.addWalkIn'), onPress: () => router.navigate('/visits/new') };

  return (
    <ScreenLayout
      {...headerProps}
      subtitle={scopeName}
      createAction={visits.length > 0 ? addAction : undefined}
    >
      <QueryList
        key={filter}
        query={query}
        items={visits}
        layout={isClosed ? 'grouped' : 'cards'}
        getKey={(visit) => visit.id}
        getSectionTitle={getSectionTitle}
        renderItem={(visit) =>
          isClosed ? (
            <ClosedVisitRow visit={visit} />
          ) : (
            <VisitCard visit={visit} onReschedule={() => setRescheduledVisit(visit)} />
          )
        }
        header={listHeader}
        skeleton={isClosed ? undefined : <VisitListSkeleton />}
        errorTitle={t('visits.loadFailed')}
        emptyState={
          <StateMessage
            icon="calendar-outline"
            title={t(`visits.emptyTitles.${filter}`)}
            message={t(`visits.emptyMessages.${filter}`)}
            action={{ ...addAction, icon: 'add' }}
          />
        }
      />
      {rescheduledVisit && (
        <RescheduleSheet visit={rescheduledVisit} onClose={() => setRescheduledVisit(null)} />
      )}
    </ScreenLayout>
  );
}
