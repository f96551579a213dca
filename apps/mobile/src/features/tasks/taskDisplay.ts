import type { TaskResponse, TaskStatus } from '@roostdesk/contracts';
import { t } from 'i18next';

import type { IconName } from '@/components/display/Icon';
import type { Tone } from '@/design-system';
import { formatWorkLocation } from '@/features/work/formatWorkLocation';
import { joinDetails } from '@/utils/text';

import { formatTaskType } from './taskTypes';

export type TaskName = Pick<TaskResponse, 'type' | 'roomNumber' | 'assetName'>;

export const TASK_STATUS_STYLES: Record<TaskStatus, { tone: Tone; icon: IconName }> = {
  scheduled: { tone: 'neutral', icon: 'calendar-outline' },
  started: { tone: 'info', icon: 'play' },
  done: { tone: 'success', icon: 'checkmark' },
  skipped: { tone: 'neutral', icon: 'play-skip-forward-outline' },
};

/** The location, or the type of a task that has none. */
export function formatTaskHeadline(task: TaskName): string {
  return formatWorkLocation(task) || formatTaskType(task.type);
}

/** The part of the name that `formatTaskHeadline` leaves out. */
export function formatTaskSubheading(task: TaskName): string {
  return formatWorkLocation(task) ? formatTaskType(task.type) : t('tasks.commonAreas');
}

/** "Room 102 · Cleaning" */
export function formatTaskName(task: TaskName): string {
  return joinDetails(formatWorkLocation(task), formatTaskType(task.type));
}
