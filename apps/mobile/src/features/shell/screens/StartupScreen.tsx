import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { ListSkeleton } from '@/components/states/Skeleton';
import { SwitchAccountCard } from '@/features/auth/components/SwitchAccountCard';
import { DashboardSkeleton } from '@/features/dashboard/components/DashboardSkeleton';
import { getTokenRole } from '@/session/accessToken';
import { useSession } from '@/session/stores';

/** Shown until the user's properties and permissions are known. */
export function StartupScreen({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const role = getTokenRole(useSession().accessToken);
  const hasFailed = Boolean(query.error) || query.isPaused;

  return (
    <OverlayHost>
      <ScreenLayout
        title={t('common.appName')}
        hasBackButton={false}
        footer={hasFailed && <SwitchAccountCard />}
      >
        <ScrollContent>
          <QueryPlaceholder
            query={query}
            errorTitle={t('properties.loadFailed')}
            skeleton={role === 'staff' ? <ListSkeleton /> : <DashboardSkeleton />}
          />
        </ScrollContent>
      </ScreenLayout>
    </OverlayHost>
  );
}
