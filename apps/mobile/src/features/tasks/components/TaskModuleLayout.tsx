import type { TaskModule } from '@roostdesk/contracts';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { NoMatchState, StateMessage } from '@/components/states/StateMessage';
import { useScopeName } from '@/session/scope';
import { getToday } from '@/utils/dates';

import type { TaskScope } from '../hooks/taskQueries';
import type { AssigneeFilter } from '../taskFilters';
import { MODULE_ICONS } from '../taskTypes';

/** What the calendar view and the list view receive from their screen. */
export interface TaskViewProps {
  scope: TaskScope;
  /** The header button that switches to the other view. */
  viewToggle: ReactNode;
  onAssigneeChange(assignee: AssigneeFilter | undefined): void;
}

interface SchedulingProps extends TaskViewProps {
  /** The date that the schedule form starts with, unless it is past. */
  day?: string;
}

function useScheduleAction(module: TaskModule, day = getToday()) {
  const { t } = useTranslation();
  const dueDate = day > getToday() ? day : getToday();
  return {
    label: t('tasks.schedule'),
    onPress: () => router.navigate({ pathname: '/tasks/new', params: { module, dueDate } }),
  };
}

export function TaskModuleLayout(
  props: PropsWithChildren<SchedulingProps & { toolbar: ReactNode; hasCreateButton: boolean }>,
) {
  const { scope, day, viewToggle, toolbar, hasCreateButton, children } = props;
  const { t } = useTranslation();
  const scopeName = useScopeName();
  const scheduleAction = useScheduleAction(scope.module, day);

  return (
    <ScreenLayout
      title={t(`tasks.modules.${scope.module}`)}
      subtitle={scopeName}
      actions={viewToggle}
      toolbar={toolbar}
      createAction={hasCreateButton || scope.assignee ? scheduleAction : undefined}
    >
      {children}
    </ScreenLayout>
  );
}

export function NoTasksState({ scope, day, onAssigneeChange }: SchedulingProps) {
  const { t } = useTranslation();
  const scheduleAction = useScheduleAction(scope.module, day);

  if (scope.assignee) {
    return <NoMatchState onClear={() => onAssigneeChange(undefined)} />;
  }
  return (
    <StateMessage
      icon={MODULE_ICONS[scope.module]}
      title={t('tasks.emptyDayTitle')}
      message={t(`tasks.emptyMessages.${scope.module}`)}
      action={{ ...scheduleAction, icon: 'add' }}
    />
  );
}
