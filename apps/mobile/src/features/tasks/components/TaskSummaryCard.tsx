import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/display/FactRow';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { formatRelativeWeekday } from '@/utils/dateFormat';

import type { LocalTask } from '../queuedChanges';
import { formatTaskHeadline, formatTaskSubheading } from '../taskDisplay';
import { isTaskOverdue } from '../taskFilters';
import { getTaskTypeIcon } from '../taskTypes';
import { OverdueBadge, TaskStatusBadge } from './TaskBadges';

export function TaskSummaryCard({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const isOverdue = isTaskOverdue(task);

  return (
    <Card>
      <Row gap="xs" wrap>
        <TaskStatusBadge status={task.status} />
        {isOverdue && <OverdueBadge dueDate={task.dueDate} />}
        {task.queuedItems.length > 0 && <OutboxBadge items={task.queuedItems} />}
      </Row>
      <Row>
        <IconTile icon={getTaskTypeIcon(task)} size={52} />
        <Column gap="none" fill>
          <Text variant="title">{formatTaskHeadline(task)}</Text>
          <Text color="secondaryText">{formatTaskSubheading(task)}</Text>
        </Column>
      </Row>
      <Card variant="inset">
        <FactRow
          facts={[
            {
              label: t('tasks.due'),
              value: formatRelativeWeekday(task.dueDate),
              color: isOverdue ? 'danger' : undefined,
            },
            { label: t('work.assignedTo'), value: task.assigneeName ?? t('work.unassigned') },
            { label: t('tasks.howOften'), value: t(`tasks.recurrences.${task.recurrence}`) },
          ]}
        />
      </Card>
    </Card>
  );
}
