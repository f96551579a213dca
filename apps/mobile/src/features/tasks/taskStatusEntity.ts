import { completeTask, skipTask, startTask, type TaskResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import type { OutboxEntity } from '@/offline/outboxTypes';
import { joinDetails } from '@/utils/text';

import {
  formatTaskHeadline,
  formatTaskSubheading,
  TASK_STATUS_STYLES,
  type TaskName,
} from './taskDisplay';

export type TaskReference = TaskName & Pick<TaskResponse, 'id' | 'propertyId'>;

export interface CompletionChange {
  status: 'done';
  note: string | null;
  photoId: string | null;
  completedAt: string;
}

export type TaskStatusChange =
  { status: 'started' } | CompletionChange | { status: 'skipped'; skipReason: string };

export interface TaskStatusPayload {
  task: TaskReference;
  change: TaskStatusChange;
}

function getPhotoId(change: TaskStatusChange): string | null {
  return change.status === 'done' ? change.photoId : null;
}

export const taskStatusEntity: OutboxEntity<TaskStatusPayload> = {
  name: 'taskStatus',
  changedTopics: ['tasks'],
  getRecordIds: ({ task }) => [task.id],
  getPhoto: ({ task, change }) => {
    const id = getPhotoId(change);
    return id ? { id, propertyId: task.propertyId } : undefined;
  },
  sendPayload: ({ task, change }, options) => {
    const request = { ...options, path: { id: task.id } };
    switch (change.status) {
      case 'started':
        return startTask(request);
      case 'skipped':
        return skipTask({ ...request, body: { reason: change.skipReason } });
      case 'done': {
        const { note, photoId, completedAt } = change;
        return completeTask({ ...request, body: { note, photoId, completedAt } });
      }
    }
  },
  describePayload: ({ task, change }) => ({
    icon: TASK_STATUS_STYLES[change.status].icon,
    title: t(`tasks.changeSaved.${change.status}`, { name: formatTaskHeadline(task) }),
    subtitle: joinDetails(formatTaskSubheading(task), getPhotoId(change) && t('photos.photo')),
  }),
  getEditHref: ({ id, payload }) =>
    payload.change.status === 'started' ? undefined : `/unsent-changes/task?itemId=${id}`,
};
