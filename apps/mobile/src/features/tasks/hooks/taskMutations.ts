import {
  createTask,
  createTaskBatch,
  deleteTask,
  deleteTaskSeries,
  updateTask,
  updateTaskSeries,
  type DeleteTaskSeriesData,
  type TaskBatchCreate,
  type TaskResponse,
  type TaskUpdate,
} from '@roostdesk/contracts';

import { useApiMutation } from '@/api/useApiMutation';

import type { EditScope } from '../taskSchemas';

export type DeleteScope = DeleteTaskSeriesData['query']['scope'];

/** Empty `roomIds` schedules one task that has no room. */
export function useScheduleTasksMutation() {
  return useApiMutation<unknown, TaskBatchCreate>(['tasks'], (options, { roomIds, ...body }) =>
    roomIds.length > 0
      ? createTaskBatch({ ...options, body: { ...body, roomIds } })
      : createTask({ ...options, body }),
  );
}

export function useUpdateTaskMutation({ id, seriesId }: TaskResponse) {
  return useApiMutation(
    ['tasks'],
    (_options, { scope, ...body }: TaskUpdate & { scope: EditScope }) =>
      scope === 'series' && seriesId
        ? updateTaskSeries({ path: { id: seriesId }, body })
        : updateTask({ path: { id }, body }),
  );
}

export function useDeleteTaskMutation(id: string) {
  return useApiMutation(['tasks'], () => deleteTask({ path: { id } }));
}

export function useDeleteSeriesMutation(id: string) {
  return useApiMutation(['tasks'], (_options, scope: DeleteScope) =>
    deleteTaskSeries({ path: { id }, query: { scope } }),
  );
}
