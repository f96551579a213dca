import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/controls/FilterChips';
import { getToday } from '@/utils/dates';

import { getCurrentTasksOptions, getProgressOptions, type TaskScope } from '../hooks/taskQueries';
import type { AssigneeFilter } from '../taskFilters';

const EVERYONE = 'everyone';
const UNASSIGNED = 'unassigned';

interface AssigneeChipsProps {
  scope: TaskScope;
  onChange(assignee: AssigneeFilter | undefined): void;
}

function getChipValue({ assigneeId }: AssigneeFilter): string {
  return assigneeId ?? UNASSIGNED;
}

/** Returns rows that name the assignees with current work, with repetitions. */
function useCurrentAssignees({ propertyId, module }: TaskScope): AssigneeFilter[] {
  const tasksQuery = useInfiniteQuery({
    ...getCurrentTasksOptions(propertyId),
    enabled: propertyId !== undefined,
  });
  const progressQuery = useQuery({
    ...getProgressOptions({ module, day: getToday() }),
    enabled: propertyId === undefined,
  });
  const rows = propertyId
    ? tasksQuery.data?.filter((task) => task.module === module)
    : progressQuery.data?.items;
  return rows ?? [];
}

/** Renders nothing while there is no choice to make. */
export function AssigneeChips({ scope, onChange }: AssigneeChipsProps) {
  const { t } = useTranslation();
  const assignees = useCurrentAssignees(scope).concat(scope.assignee ?? []);
  const assigneeByValue = new Map(assignees.map((assignee) => [getChipValue(assignee), assignee]));
  const options = [...assigneeByValue]
    .map(([value, { assigneeName }]) => ({ value, label: assigneeName ?? t('work.unassigned') }))
    .sort((first, second) => first.label.localeCompare(second.label));

  if (options.length < 2 && !scope.assignee) {
    return null;
  }
  return (
    <FilterChips
      options={[{ value: EVERYONE, label: t('tasks.everyone') }, ...options]}
      value={scope.assignee ? getChipValue(scope.assignee) : EVERYONE}
      onChange={(value) => onChange(assigneeByValue.get(value))}
    />
  );
}
