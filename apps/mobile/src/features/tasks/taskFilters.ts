import type { TaskResponse } from '@roostdesk/contracts';

import { getToday, toIndiaDate } from '@/utils/dates';

/** A null `assigneeId` selects the unassigned tasks. No filter selects everyone's. */
export type AssigneeFilter = Pick<TaskResponse, 'assigneeId' | 'assigneeName'>;

export interface TaskProgress {
  doneCount: number;
  openCount: number;
}

export function isTaskOpen({ status }: TaskResponse): boolean {
  return status === 'scheduled' || status === 'started';
}

/** Computed on the phone, because a cached `isOverdue` is wrong after midnight. */
export function isTaskOverdue(task: TaskResponse): boolean {
  return isTaskOpen(task) && task.dueDate < getToday();
}

/** A day has the tasks that are due or were finished on it. Today also has the overdue ones. */
function isTaskOnDay(task: TaskResponse, day: string): boolean {
  return (
    task.dueDate === day ||
    (task.completedAt !== null && toIndiaDate(task.completedAt) === day) ||
    (day === getToday() && isTaskOverdue(task))
  );
}

/** Returns the tasks of `day`, open ones first. Each group keeps the order of `tasks`. */
export function selectDayTasks<TTask extends TaskResponse>(tasks: TTask[], day: string): TTask[] {
  const dayTasks = tasks.filter((task) => isTaskOnDay(task, day));
  return [...dayTasks.filter(isTaskOpen), ...dayTasks.filter((task) => !isTaskOpen(task))];
}

export function filterByAssignee<TItem extends AssigneeFilter>(
  items: TItem[],
  assignee: AssigneeFilter | undefined,
): TItem[] {
  return assignee ? items.filter(({ assigneeId }) => assigneeId === assignee.assigneeId) : items;
}

/** A skipped task is neither done nor left to do. */
export function countProgress(tasks: TaskResponse[]): TaskProgress {
  return {
    doneCount: tasks.filter(({ status }) => status === 'done').length,
    openCount: tasks.filter(isTaskOpen).length,
  };
}

export function sumProgress(rows: TaskProgress[]): TaskProgress {
  return {
    doneCount: rows.reduce((total, row) => total + row.doneCount, 0),
    openCount: rows.reduce((total, row) => total + row.openCount, 0),
  };
}
