import type { TaskResponse } from '@roostdesk/contracts';

import { IconTile } from '@/components/display/IconTile';

import { TASK_STATUS_STYLES } from '../taskDisplay';
import { isTaskOpen, isTaskOverdue } from '../taskFilters';
import { getTaskTypeIcon } from '../taskTypes';

export function TaskIcon({ task }: { task: TaskResponse }) {
  if (!isTaskOpen(task)) {
    return <IconTile {...TASK_STATUS_STYLES[task.status]} />;
  }
  const tone = isTaskOverdue(task) ? 'danger' : 'info';
  return <IconTile icon={getTaskTypeIcon(task)} tone={tone} />;
}
