import type { TaskRepeatResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useScope } from '@/session/scope';
import { formatRecentTime, formatTime } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

import type { LocalTask } from '../queuedChanges';
import { formatTaskName } from '../taskDisplay';
import { getTaskTypeIcon } from '../taskTypes';
import { TaskBadge } from './TaskBadges';
import { TaskIcon } from './TaskIcon';

/** An asset's name goes in the details, since it would push the type out of the title. */
function useRowText(task: LocalTask | TaskRepeatResponse): { title: string; details: string } {
  const { t } = useTranslation();
  const { isAllProperties } = useScope();
  const assignee = task.assigneeName ? getFirstName(task.assigneeName) : t('work.unassigned');

  return {
    title: formatTaskName({ ...task, assetName: null }),
    details: joinDetails(isAllProperties && task.propertyName, task.assetName, assignee),
  };
}

function formatCompletionTime(completedAt: string, dueDate: string): string {
  return toIndiaDate(completedAt) === dueDate
    ? formatTime(completedAt)
    : formatRecentTime(completedAt);
}

export function TaskRow({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const { title, details } = useRowText(task);
  const subtitle = joinDetails(
    details,
    task.completedAt
      ? formatCompletionTime(task.completedAt, task.dueDate)
      : t(`tasks.recurrences.${task.recurrence}`),
    task.photoId && t('photos.photo'),
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<TaskIcon task={task} />}
      trailing={<TaskBadge task={task} />}
      onPress={() => router.navigate(`/tasks/${task.id}`)}
    />
  );
}

export function RepeatRow({ repeat }: { repeat: TaskRepeatResponse }) {
  const { t } = useTranslation();
  const { title, details } = useRowText(repeat);

  return (
    <ListRow
      title={title}
      subtitle={details}
      leading={<IconTile icon={getTaskTypeIcon(repeat)} tone="neutral" />}
      trailing={
        <Badge tone="neutral" icon="repeat" label={t(`tasks.recurrences.${repeat.recurrence}`)} />
      }
      onPress={() => router.navigate(`/tasks/${repeat.openTaskId}`)}
    />
  );
}
