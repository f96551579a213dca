import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/lists/QueryList';
import { StateMessage } from '@/components/states/StateMessage';
import { TabScreenLayout } from '@/features/shell/components/TabScreenLayout';
import { useScope } from '@/session/scope';
import { formatRelativeWeekday } from '@/utils/dateFormat';

import { CompletionSheetHost } from '../components/CompletionSheet';
import { ProgressCard } from '../components/ProgressCard';
import { TaskCard } from '../components/TaskCard';
import { useMyTasks } from '../hooks/useMyTasks';
import type { LocalTask } from '../queuedChanges';
import { countProgress, isTaskOpen, isTaskOverdue } from '../taskFilters';

export function MyTasksScreen() {
  // A manager's query holds everyone's tasks, which belong under Operations.
  return useScope().hasPermission('manage_work') ? <Redirect href="/" /> : <MyTaskList />;
}

function MyTaskList() {
  const { t } = useTranslation();
  const { query, todayTasks, upcomingTasks } = useMyTasks();

  function getSectionTitle(task: LocalTask): string {
    if (isTaskOverdue(task)) {
      return t('tasks.overdue');
    }
    return isTaskOpen(task) ? formatRelativeWeekday(task.dueDate) : t('common.today');
  }

  return (
    <TabScreenLayout title={t('tasks.myTasks')}>
      <QueryList
        layout="cards"
        query={query}
        items={[...todayTasks, ...upcomingTasks]}
        getKey={(task) => task.id}
        getSectionTitle={getSectionTitle}
        renderItem={(task) => <TaskCard task={task} />}
        header={todayTasks.length > 0 && <ProgressCard {...countProgress(todayTasks)} />}
        errorTitle={t('tasks.loadFailed')}
        emptyState={
          <StateMessage
            icon="checkmark-done"
            title={t('tasks.noWorkTitle')}
            message={t('tasks.noWorkMessage')}
          />
        }
      />
      <CompletionSheetHost tasks={todayTasks} />
    </TabScreenLayout>
  );
}
