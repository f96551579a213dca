import type { TaskResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryGate } from '@/components/states/QueryGate';
import { RefreshableContent } from '@/components/states/QueryView';
import { joinDetails } from '@/utils/text';

import { CompletionSheetHost } from '../components/CompletionSheet';
import { SeriesSection } from '../components/SeriesSection';
import { TaskFooter } from '../components/TaskButtons';
import { TaskMenu } from '../components/TaskMenu';
import { TaskOutcomeCard } from '../components/TaskOutcomeCard';
import { TaskSummaryCard } from '../components/TaskSummaryCard';
import { useTaskQuery } from '../hooks/taskQueries';
import { useLocalTask } from '../queuedChanges';
import { isTaskOpen } from '../taskFilters';

export function TaskDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTaskQuery(id);

  return (
    <>
      <QueryGate
        query={query}
        title={t('tasks.detailTitle')}
        errorTitle={t('tasks.detailLoadFailed')}
      >
        {(savedTask) => <TaskDetail query={query} savedTask={savedTask} />}
      </QueryGate>
      <CompletionSheetHost tasks={query.data ? [query.data] : []} />
    </>
  );
}

function TaskDetail({ query, savedTask }: { query: QueryState<unknown>; savedTask: TaskResponse }) {
  const { t } = useTranslation();
  const task = useLocalTask(savedTask);

  return (
    <ScreenLayout
      title={t('tasks.detailTitle')}
      subtitle={joinDetails(t(`tasks.modules.${task.module}`), task.propertyName)}
      actions={<TaskMenu task={task} />}
      footer={isTaskOpen(task) && <TaskFooter task={task} />}
    >
      <RefreshableContent query={query}>
        <TaskSummaryCard task={task} />
        <TaskOutcomeCard task={task} isSaved={!isTaskOpen(savedTask)} />
        {task.seriesId && <SeriesSection seriesId={task.seriesId} taskId={task.id} />}
      </RefreshableContent>
    </ScreenLayout>
  );
}
