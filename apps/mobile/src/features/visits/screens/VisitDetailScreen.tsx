import type { VisitResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryGate } from '@/components/states/QueryGate';
import { RefreshableContent } from '@/components/states/QueryView';

import { ConvertedVisitButton } from '../components/ConvertedVisitButton';
import { RescheduleSheet } from '../components/RescheduleSheet';
import { VacancySection } from '../components/VacancySection';
import { VisitActions } from '../components/VisitActions';
import { VisitMenu } from '../components/VisitMenu';
import { VisitorCard } from '../components/VisitorCard';
import { VisitSourceCard } from '../components/VisitSourceCard';
import { useVisitQuery } from '../hooks/visitQueries';
import { isOpenVisit } from '../visitFilters';

export function VisitDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const visitQuery = useVisitQuery(id);
  const title = t('visits.detailTitle');
  const [isRescheduling, setIsRescheduling] = useState(false);

  function renderFooter(visit: VisitResponse): ReactNode {
    if (isOpenVisit(visit)) {
      return (
        <VisitActions
          visit={visit}
          mainVariant="primary"
          onReschedule={() => setIsRescheduling(true)}
        />
      );
    }
    return visit.outcome === 'converted' && <ConvertedVisitButton visit={visit} />;
  }

  return (
    <QueryGate query={visitQuery} title={title} errorTitle={t('visits.detailLoadFailed')}>
      {(visit) => (
        <ScreenLayout
          title={title}
          subtitle={visit.propertyName}
          actions={<VisitMenu visit={visit} />}
          footer={renderFooter(visit)}
        >
          <RefreshableContent query={visitQuery}>
            <VisitorCard visit={visit} />
            <VisitSourceCard visit={visit} />
            {isOpenVisit(visit) && <VacancySection propertyId={visit.propertyId} />}
          </RefreshableContent>
          {isRescheduling && (
            <RescheduleSheet visit={visit} onClose={() => setIsRescheduling(false)} />
          )}
        </ScreenLayout>
      )}
    </QueryGate>
  );
}
