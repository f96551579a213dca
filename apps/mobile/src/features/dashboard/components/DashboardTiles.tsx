import type { DashboardResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '@/components/layout/EqualColumns';
import { MODULE_ICONS } from '@/features/tasks/taskTypes';
import { formatAmount, toPaise } from '@/utils/money';

import { DashboardTile } from './DashboardTile';

export function DashboardTiles({ dashboard }: { dashboard: DashboardResponse }) {
  const { t } = useTranslation();
  const hasOverdueDues = toPaise(dashboard.overdueAmount) > 0;

  return (
    <EqualColumns minWidth={136}>
      <DashboardTile
        label={t('visits.todayTile', { count: dashboard.todayVisitCount })}
        value={dashboard.todayVisitCount}
        icon="calendar-outline"
        tone="info"
        href="/tenants/visits/today"
      />
      <DashboardTile
        label={t('dashboard.overdueDues')}
        value={formatAmount(dashboard.overdueAmount)}
        icon={hasOverdueDues ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        tone={hasOverdueDues ? 'danger' : 'success'}
        href="/payments?filter=overdue"
      />
      <DashboardTile
        label={t('tasks.modules.housekeeping')}
        value={dashboard.housekeepingTaskCount}
        icon={MODULE_ICONS.housekeeping}
        tone="info"
        href="/operations/housekeeping"
      />
      <DashboardTile
        label={t('tasks.modules.maintenance')}
        value={dashboard.maintenanceTaskCount}
        icon={MODULE_ICONS.maintenance}
        tone="info"
        href="/operations/maintenance"
      />
      <DashboardTile
        label={t('tickets.openTile', { count: dashboard.openTicketCount })}
        value={dashboard.openTicketCount}
        icon="chatbox-ellipses-outline"
        tone="warning"
        href="/operations/tickets?kind=all"
      />
      <DashboardTile
        label={t('notices.pending', { count: dashboard.pendingNoticeCount })}
        value={dashboard.pendingNoticeCount}
        icon="exit-outline"
        tone="warning"
        href="/tenants/notices?filter=submitted"
      />
    </EqualColumns>
  );
}
