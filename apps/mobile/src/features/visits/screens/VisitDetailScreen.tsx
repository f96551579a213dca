import type { VisitResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryGate } from '@/components/states/QueryGate';
import { RefreshableContent } from '@/components/states/QueryView';

import { ConvertedVisitButton } from '../components/ConvertedVisitButton';
import { VacancySection } from '../components/VacancySection';
import { VisitActions } from '../components/VisitActions';
import { VisitMenu } from '../components/VisitMenu';
import { VisitorCard } from '../components/VisitorCard';
import { VisitSourceCard } from '../components/VisitSourceCard';
import { useVisitQuery } from '../hooks/visitQueries';
import { isOpenVisit } from '../visitFilters';

function renderFooter(visit: VisitResponse): ReactNode {
  if (isOpenVisit(visit)) {
    return <VisitActions visit={visit} mainVariant="primary" />;
  }
  return visit.outcome === 'converted' && <ConvertedVisitButton visit={visit} />;
}

export function VisitDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const visitQuery = useVisitQuery(id);
  const title = t('visits.detailTitle');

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
        </ScreenLayout>
      )}
    </QueryGate>
  );
}
