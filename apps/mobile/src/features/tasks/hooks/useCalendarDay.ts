import type { TaskRepeatResponse } from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';

import type { ListQueryState } from '@/api/queryState';
import { getToday } from '@/utils/dates';

import { useLocalTasks, type LocalTask } from '../queuedChanges';
import {
  countProgress,
  filterByAssignee,
  selectDayTasks,
  sumProgress,
  type TaskProgress,
} from '../taskFilters';
import {
  getProgressOptions,
  useDayTasksQuery,
  useTaskRepeatsQuery,
  type TaskScope,
} from './taskQueries';

export type CalendarEntry = LocalTask | TaskRepeatResponse;

interface CalendarDay {
  /** The state of the list. It pages through the tasks first and then through the repeats. */
  query: ListQueryState<unknown>;
  entries: CalendarEntry[];
  /** Set while the tasks of a future day are listed without its repeats. */
  missingRepeatsQuery?: ListQueryState<unknown>;
  progress?: TaskProgress;
}

export function isRepeat(entry: CalendarEntry): entry is TaskRepeatResponse {
  return 'openTaskId' in entry;
}

export function useCalendarDay(scope: TaskScope, day: string): CalendarDay {
  const { module, assignee } = scope;
  const tasksQuery = useDayTasksQuery(scope, day);
  const repeatsQuery = useTaskRepeatsQuery(scope, day);
  const progressQuery = useQuery({
    ...getProgressOptions({ module, day }),
    // Only a list of all properties has pages. The server counts the rows that are not loaded.
    enabled: tasksQuery.hasNextPage,
  });
  const moduleTasks = useLocalTasks(tasksQuery.data?.filter((task) => task.module === module));
  const tasks = selectDayTasks(filterByAssignee(moduleTasks, assignee), day);

  if (day <= getToday()) {
    const progress = tasksQuery.hasNextPage
      ? sumProgress(filterByAssignee(progressQuery.data?.items ?? [], assignee))
      : countProgress(tasks);
    return { query: tasksQuery, entries: tasks, progress };
  }
  if (!tasksQuery.data || tasksQuery.hasNextPage) {
    return { query: tasksQuery, entries: tasks };
  }
  if (!repeatsQuery.data && tasks.length > 0) {
    return { query: tasksQuery, entries: tasks, missingRepeatsQuery: repeatsQuery };
  }
  return { query: repeatsQuery, entries: [...tasks, ...(repeatsQuery.data ?? [])] };
}
