import {
  getTask,
  getTaskOptions,
  getTaskProgressOptions,
  listDayTasks,
  listDayTasksQueryKey,
  listTaskRepeats,
  listTaskRepeatsQueryKey,
  listTasks,
  listTasksOptions,
  listTasksQueryKey,
  type ListTasksData,
  type TaskModule,
  type TaskUpdate,
} from '@roostdesk/contracts';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import type { Topic } from '@/api/topics';
import { useListFallback } from '@/api/useListFallback';
import { getToday } from '@/utils/dates';

import type { AssigneeFilter } from '../taskFilters';

// A task shows the names of its room, asset and assignee, and changes when they are removed.
const TOPICS: Topic[] = ['tasks', 'tenancy', 'assets', 'team'];
const SERIES_TASK_COUNT = 6;
/** Matches the list of every day. The generated key function requires one day. */
const DAY_LISTS_QUERY_KEY = [{ _id: 'listDayTasks' }];

export type TaskListTab = 'open' | 'finished';

export interface TaskScope {
  propertyId: string | undefined;
  module: TaskModule;
  assignee: AssigneeFilter | undefined;
}

function toServerQuery({ propertyId, module, assignee }: TaskScope) {
  return {
    propertyId,
    module,
    assigneeId: assignee?.assigneeId ?? undefined,
    isUnassigned: assignee?.assigneeId === null,
  };
}

function createTaskListOptions(query: ListTasksData['query'], isLoadedWhole: boolean) {
  return createListOptions({
    queryKey: listTasksQueryKey({ query }),
    fetchPage: (page) => listTasks({ query: { ...query, ...page } }),
    topics: TOPICS,
    isLoadedWhole,
  });
}

/** A property's tasks of today and later, in both modules. Callers narrow them on the phone. */
export function getCurrentTasksOptions(propertyId: string | undefined) {
  return createTaskListOptions({ propertyId, isCurrent: true }, propertyId !== undefined);
}

export function useTaskListQuery(scope: TaskScope, tab: TaskListTab) {
  const pagedOptions = createTaskListOptions(
    {
      ...toServerQuery(scope),
      status: tab === 'open' ? ['scheduled', 'started'] : ['done', 'skipped'],
    },
    false,
  );
  return useInfiniteQuery(
    scope.propertyId && tab === 'open' ? getCurrentTasksOptions(scope.propertyId) : pagedOptions,
  );
}

export function getDayTasksOptions(scope: TaskScope, day: string) {
  const { propertyId } = scope;
  const query = { ...toServerQuery(scope), day };
  const dayOptions = createListOptions({
    queryKey: listDayTasksQueryKey({ query }),
    fetchPage: (page) => listDayTasks({ query: { ...query, ...page } }),
    topics: TOPICS,
    isLoadedWhole: propertyId !== undefined,
  });
  return propertyId && day >= getToday() ? getCurrentTasksOptions(propertyId) : dayOptions;
}

export function useDayTasksQuery(scope: TaskScope, day: string) {
  return useInfiniteQuery(getDayTasksOptions(scope, day));
}

export function useTaskRepeatsQuery(scope: TaskScope, day: string) {
  const query = { ...toServerQuery(scope), day };
  return useInfiniteQuery({
    ...createListOptions({
      queryKey: listTaskRepeatsQueryKey({ query }),
      fetchPage: (page) => listTaskRepeats({ query: { ...query, ...page } }),
      topics: TOPICS,
      isLoadedWhole: false,
    }),
    enabled: day > getToday(),
  });
}

export function getProgressOptions(query: {
  propertyId?: string;
  module?: TaskModule;
  day: string;
}) {
  return queryOptions({ ...getTaskProgressOptions({ query }), meta: { topics: TOPICS } });
}

export function useTaskQuery(id: string) {
  const taskQuery = useQuery({ ...getTaskOptions({ path: { id } }), meta: { topics: TOPICS } });
  return useListFallback(
    useListFallback(taskQuery, listTasksQueryKey(), id),
    DAY_LISTS_QUERY_KEY,
    id,
  );
}

/** Fetches the fields that a task passes to its series. A cached task could undo a later edit. */
export async function fetchSeriesFields(id: string): Promise<TaskUpdate> {
  const response = await getTask({ path: { id } });
  const { type, roomId, assetId, assigneeId } = response.data;
  return { type, roomId, assetId, assigneeId };
}

export function useLatestSeriesTasksQuery(seriesId: string) {
  return useQuery({
    ...listTasksOptions({ query: { seriesId, limit: SERIES_TASK_COUNT } }),
    meta: { topics: TOPICS },
  });
}
