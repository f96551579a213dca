import type { TaskStatus } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { countDaysBetween, getToday } from '@/utils/dates';

import type { LocalTask } from '../queuedChanges';
import { TASK_STATUS_STYLES } from '../taskDisplay';
import { isTaskOverdue } from '../taskFilters';

export function TaskStatusBadge({ status }: { status: TaskStatus }) {
  const { t } = useTranslation();
  return <Badge tone={TASK_STATUS_STYLES[status].tone} label={t(`tasks.statuses.${status}`)} />;
}

export function OverdueBadge({ dueDate }: { dueDate: string }) {
  const { t } = useTranslation();
  const count = countDaysBetween(dueDate, getToday());
  return <Badge tone="danger" label={t('tasks.daysLate', { count })} />;
}

/** The one badge that a row has room for. */
export function TaskBadge({ task }: { task: LocalTask }) {
  if (task.queuedItems.length > 0) {
    return <OutboxBadge items={task.queuedItems} />;
  }
  if (task.status === 'scheduled' && isTaskOverdue(task)) {
    return <OverdueBadge dueDate={task.dueDate} />;
  }
  return <TaskStatusBadge status={task.status} />;
}
