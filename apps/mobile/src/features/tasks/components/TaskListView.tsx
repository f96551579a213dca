import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { QueryList } from '@/components/lists/QueryList';
import { StateMessage } from '@/components/states/StateMessage';
import { useScope } from '@/session/scope';
import { formatRelativeWeekday } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

import { useTaskListQuery, type TaskListTab } from '../hooks/taskQueries';
import { useLocalTasks } from '../queuedChanges';
import { filterByAssignee, isTaskOpen } from '../taskFilters';
import { AssigneeChips } from './AssigneeChips';
import { NoTasksState, TaskModuleLayout, type TaskViewProps } from './TaskModuleLayout';
import { TaskRow } from './TaskRow';

const TABS: TaskListTab[] = ['open', 'finished'];

export function TaskListView(props: TaskViewProps) {
  const { scope, onAssigneeChange } = props;
  const { t } = useTranslation();
  const { hasPermission } = useScope();
  const [tab, setTab] = useState<TaskListTab>('open');
  const query = useTaskListQuery(scope, tab);
  const isHistory = tab === 'finished';
  // The server's status picks the tab, so a task finished offline stays in view as Pending.
  const tasks = useLocalTasks(
    filterByAssignee(query.data ?? [], scope.assignee).filter(
      (task) =>
        hasPermission('manage_work', task.propertyId) &&
        task.module === scope.module &&
        (isHistory || isTaskOpen(task)),
    ),
  );

  return (
    <TaskModuleLayout
      {...props}
      hasCreateButton={tasks.length > 0 || isHistory}
      toolbar={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`tasks.listTabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <QueryList
        key={tab}
        query={query}
        items={tasks}
        getKey={(task) => task.id}
        getSectionTitle={({ dueDate }) =>
          !isHistory && dueDate < getToday() ? t('tasks.overdue') : formatRelativeWeekday(dueDate)
        }
        renderItem={(task) => <TaskRow task={task} />}
        header={<AssigneeChips scope={scope} onChange={onAssigneeChange} />}
        errorTitle={t('tasks.loadFailed')}
        emptyState={
          isHistory && !scope.assignee ? (
            <StateMessage
              icon="checkmark-done"
              title={t('tasks.emptyHistoryTitle')}
              message={t('tasks.emptyHistoryMessage')}
            />
          ) : (
            <NoTasksState {...props} />
          )
        }
      />
    </TaskModuleLayout>
  );
}
