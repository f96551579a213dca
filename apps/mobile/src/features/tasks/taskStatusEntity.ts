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

function getNote(change: TaskStatusChange): string | null {
  switch (change.status) {
    case 'started':
      return null;
    case 'skipped':
      return change.skipReason;
    case 'done':
      return change.note;
  }
}

export const taskStatusEntity: OutboxEntity<TaskStatusPayload> = {
  name: 'taskStatus',
  changedTopics: ['tasks'],
  permanentErrorCodes: ['task_already_done', 'task_already_skipped', 'not_found'],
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
    note: getNote(change),
  }),
  getEditHref: ({ id, payload }) =>
    payload.change.status === 'started' ? undefined : `/unsent-changes/task?itemId=${id}`,
};
