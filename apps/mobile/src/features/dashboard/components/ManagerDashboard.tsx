import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { QueryView } from '@/components/states/QueryView';

import { useDashboardQuery } from '../hooks/dashboardQueries';
import { CollectionCard } from './CollectionCard';
import { DashboardSkeleton } from './DashboardSkeleton';
import { DashboardTiles } from './DashboardTiles';
import { OccupancyCard } from './OccupancyCard';
import { SetupCard } from './SetupCard';
import { Shortcuts } from './Shortcuts';

export function ManagerDashboard() {
  const { t } = useTranslation();
  const dashboardQuery = useDashboardQuery();

  return (
    <QueryView
      query={dashboardQuery}
      errorTitle={t('dashboard.loadFailed')}
      skeleton={<DashboardSkeleton />}
    >
      {(dashboard) => (
        <>
          {dashboard.bedCount > 0 ? <OccupancyCard dashboard={dashboard} /> : <SetupCard />}
          <Section title={t('common.today')}>
            <DashboardTiles dashboard={dashboard} />
          </Section>
          <CollectionCard dashboard={dashboard} dataUpdatedAt={dashboardQuery.dataUpdatedAt} />
          <Shortcuts />
        </>
      )}
    </QueryView>
  );
}
