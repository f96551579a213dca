import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { Column } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { QueryContent } from '@/components/states/QueryView';
import { openTab } from '@/utils/navigation';

import { useMyTasks } from '../hooks/useMyTasks';
import type { LocalTask } from '../queuedChanges';
import { countProgress, isTaskOpen } from '../taskFilters';
import { CompletionSheetHost } from './CompletionSheet';
import { TaskCard } from './TaskCard';

const NEXT_TASK_COUNT = 3;

function openMyTasks(): void {
  openTab('/my-tasks');
}

/** The staff Dashboard's tasks: the next few, and any that are started or not sent yet. */
export function MyTasksSection() {
  const { t } = useTranslation();
  const { query, todayTasks } = useMyTasks();

  return (
    <Section
      title={t('tasks.myTasks')}
      action={{ label: t('common.seeAll'), onPress: openMyTasks }}
    >
      <QueryContent isInline query={query} errorTitle={t('tasks.loadFailed')}>
        {() => <NextTasks todayTasks={todayTasks} />}
      </QueryContent>
      <CompletionSheetHost tasks={todayTasks} />
    </Section>
  );
}

function NextTasks({ todayTasks }: { todayTasks: LocalTask[] }) {
  const { t } = useTranslation();
  const { doneCount, openCount } = countProgress(todayTasks);
  const visibleTasks = todayTasks.filter(
    (task, index) =>
      (isTaskOpen(task) && index < NEXT_TASK_COUNT) ||
      task.status === 'started' ||
      task.queuedItems.length > 0,
  );
  const hiddenCount = openCount - countProgress(visibleTasks).openCount;

  return (
    <Column>
      {openCount === 0 && (
        <RowGroup>
          <ListRow
            title={t(doneCount > 0 ? 'tasks.allDoneTitle' : 'tasks.noWorkTitle')}
            subtitle={
              doneCount > 0
                ? t('tasks.progress', { doneCount, totalCount: doneCount })
                : t('tasks.noWorkMessage')
            }
            leading={<IconTile icon="checkmark-done" tone={doneCount > 0 ? 'success' : 'info'} />}
          />
        </RowGroup>
      )}
      {visibleTasks.map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
      {hiddenCount > 0 && (
        <LinkButton label={t('tasks.moreToday', { count: hiddenCount })} onPress={openMyTasks} />
      )}
    </Column>
  );
}
