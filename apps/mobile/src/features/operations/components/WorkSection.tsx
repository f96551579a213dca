import type { DashboardResponse, TaskModule } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/display/Badge';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { NavigationRow } from '@/components/lists/NavigationRow';
import { MODULE_ICONS } from '@/features/tasks/taskTypes';
import { joinDetails } from '@/utils/text';

/** On a narrower screen the badge would break a module's one-word title. */
const MIN_WIDTH_FOR_BADGE = 360;

export function WorkSection({ dashboard }: { dashboard: DashboardResponse | undefined }) {
  const { t } = useTranslation();
  const highPriorityCount = dashboard?.highPriorityTicketCount ?? 0;

  return (
    <Section title={t('operations.work')}>
      <RowGroup>
        <TaskModuleRow
          module="housekeeping"
          taskCount={dashboard?.housekeepingTaskCount}
          overdueCount={dashboard?.overdueHousekeepingTaskCount}
        />
        <TaskModuleRow
          module="maintenance"
          taskCount={dashboard?.maintenanceTaskCount}
          overdueCount={dashboard?.overdueMaintenanceTaskCount}
        />
        <NavigationRow
          icon="chatbox-ellipses-outline"
          title={t('tickets.title')}
          subtitle={dashboard && t('operations.openCount', { count: dashboard.openTicketCount })}
          trailing={
            highPriorityCount > 0 && (
              <Badge
                tone="danger"
                label={t('operations.highCount', { count: highPriorityCount })}
              />
            )
          }
          href="/operations/tickets?kind=all"
        />
      </RowGroup>
    </Section>
  );
}

interface TaskModuleRowProps {
  module: TaskModule;
  taskCount: number | undefined;
  overdueCount: number | undefined;
}

function TaskModuleRow({ module, taskCount, overdueCount = 0 }: TaskModuleRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width >= MIN_WIDTH_FOR_BADGE * fontScale;
  const overdueText = overdueCount > 0 && t('operations.overdueCount', { count: overdueCount });

  return (
    <NavigationRow
      icon={MODULE_ICONS[module]}
      title={t(`tasks.modules.${module}`)}
      subtitle={joinDetails(
        taskCount !== undefined && t('operations.toDoCount', { count: taskCount }),
        !hasBadge && overdueText,
      )}
      trailing={hasBadge && overdueText ? <Badge tone="danger" label={overdueText} /> : null}
      href={`/operations/${module}`}
    />
  );
}
