import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { QueryContent } from '@/components/states/QueryView';
import { formatRelativeWeekday } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { useLatestSeriesTasksQuery } from '../hooks/taskQueries';
import { useLocalTasks } from '../queuedChanges';
import { TaskBadge } from './TaskBadges';
import { TaskIcon } from './TaskIcon';

/** The latest tasks of a series, other than `taskId`. */
export function SeriesSection({ seriesId, taskId }: { seriesId: string; taskId: string }) {
  const { t } = useTranslation();
  const query = useLatestSeriesTasksQuery(seriesId);
  const otherTasks = useLocalTasks(query.data?.items.filter(({ id }) => id !== taskId));

  if (otherTasks.length === 0 && (query.data || query.isPaused)) {
    return null;
  }
  return (
    <Section title={t('tasks.seriesTitle')}>
      <QueryContent isInline query={query} errorTitle={t('tasks.seriesLoadFailed')}>
        {() => (
          <RowGroup>
            {otherTasks.map((task) => (
              <ListRow
                key={task.id}
                title={formatRelativeWeekday(task.dueDate)}
                subtitle={joinDetails(
                  task.completedByName ?? task.assigneeName ?? t('work.unassigned'),
                  task.photoId && t('photos.photo'),
                )}
                leading={<TaskIcon task={task} />}
                trailing={<TaskBadge task={task} />}
                onPress={() => router.push(`/tasks/${task.id}`)}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
