import type { TaskResponse } from '@roostdesk/contracts';

import { isSuspended } from '@/offline/outboxPolicy';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxItems } from '@/offline/useOutbox';

import { isTaskOpen } from './taskFilters';
import { taskStatusEntity, type TaskStatusPayload } from './taskStatusEntity';

type QueuedItem = OutboxItem<TaskStatusPayload>;

/** A task as it will be once its pending changes are sent. */
export interface LocalTask extends TaskResponse {
  queuedItems: QueuedItem[];
}

function applyQueuedItem(task: TaskResponse, item: QueuedItem): TaskResponse {
  if (isSuspended(item) || !isTaskOpen(task)) {
    return task;
  }
  const { change } = item.payload;
  return { ...task, completedAt: change.status === 'started' ? null : item.createdAt, ...change };
}

function toLocalTask(task: TaskResponse, outboxItems: QueuedItem[]): LocalTask {
  const queuedItems = outboxItems.filter(({ payload }) => payload.task.id === task.id);
  return { ...queuedItems.reduce(applyQueuedItem, task), queuedItems };
}

export function useLocalTask(task: TaskResponse): LocalTask {
  return toLocalTask(task, useOutboxItems(taskStatusEntity));
}

export function useLocalTasks(tasks: TaskResponse[] = []): LocalTask[] {
  const outboxItems = useOutboxItems(taskStatusEntity);
  return tasks.map((task) => toLocalTask(task, outboxItems));
}
