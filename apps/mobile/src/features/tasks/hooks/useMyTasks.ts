import { useInfiniteQuery } from '@tanstack/react-query';

import { useScope } from '@/session/scope';
import { getToday } from '@/utils/dates';

import { useLocalTasks } from '../queuedChanges';
import { isTaskOpen, selectDayTasks } from '../taskFilters';
import { getCurrentTasksOptions } from './taskQueries';

/** A staff member's current tasks. The server sends them only their own. */
export function useMyTasks() {
  const query = useInfiniteQuery(getCurrentTasksOptions(useScope().propertyId));
  const tasks = useLocalTasks(query.data);
  const today = getToday();

  return {
    query,
    todayTasks: selectDayTasks(tasks, today),
    upcomingTasks: tasks.filter((task) => isTaskOpen(task) && task.dueDate > today),
  };
}
