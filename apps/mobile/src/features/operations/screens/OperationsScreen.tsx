import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/layout/Card';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { NavigationRow } from '@/components/lists/NavigationRow';
import { useDashboardQuery } from '@/features/dashboard/hooks/dashboardQueries';
import { TabScreenLayout } from '@/features/shell/components/TabScreenLayout';

export function OperationsScreen() {
  const { t } = useTranslation();
  const { data: dashboard } = useDashboardQuery();

  return (
    <TabScreenLayout title={t('shell.tabs.operations')}>
      <ScrollContent>
        <Section title={t('operations.inventory')}>
          <RowGroup>
            <NavigationRow
              icon="bed-outline"
              title={t('rooms.title')}
              subtitle={
                dashboard &&
                t('operations.vacantBeds', {
                  vacantCount: dashboard.vacantBedCount,
                  count: dashboard.bedCount,
                })
              }
              href="/operations/rooms"
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </TabScreenLayout>
  );
}
