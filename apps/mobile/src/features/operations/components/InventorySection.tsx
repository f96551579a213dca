import type { DashboardResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { NavigationRow } from '@/components/lists/NavigationRow';

export function InventorySection({ dashboard }: { dashboard: DashboardResponse | undefined }) {
  const { t } = useTranslation();

  function formatAssetSummary({ assetCount, outOfServiceAssetCount }: DashboardResponse): string {
    return outOfServiceAssetCount > 0
      ? t('operations.outOfServiceCount', { count: outOfServiceAssetCount })
      : t('operations.assetCount', { count: assetCount });
  }

  return (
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
        <NavigationRow
          icon="cube-outline"
          title={t('assets.title')}
          subtitle={dashboard && formatAssetSummary(dashboard)}
          href="/operations/assets"
        />
      </RowGroup>
    </Section>
  );
}
