import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { RefreshableContent } from '@/components/states/QueryView';
import { useDashboardQuery } from '@/features/dashboard/hooks/dashboardQueries';
import { TabScreenLayout } from '@/features/shell/components/TabScreenLayout';

import { InventorySection } from '../components/InventorySection';
import { TeamTodaySection } from '../components/TeamTodaySection';
import { WorkSection } from '../components/WorkSection';

/** The modules open without their counts, so the rows never wait for the server. */
export function OperationsScreen() {
  const { t } = useTranslation();
  const dashboardQuery = useDashboardQuery();
  const dashboard = dashboardQuery.data;

  return (
    <TabScreenLayout title={t('shell.tabs.operations')}>
      <RefreshableContent query={dashboardQuery}>
        {!dashboard && (
          <QueryPlaceholder
            isInline
            query={dashboardQuery}
            errorTitle={t('operations.countsLoadFailed')}
            skeleton={<></>}
          />
        )}
        <InventorySection dashboard={dashboard} />
        <WorkSection dashboard={dashboard} />
        <TeamTodaySection />
      </RefreshableContent>
    </TabScreenLayout>
  );
}
