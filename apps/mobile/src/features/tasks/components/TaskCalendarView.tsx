import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/lists/QueryList';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { formatRelativeWeekday } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

import { isRepeat, useCalendarDay, type CalendarEntry } from '../hooks/useCalendarDay';
import { isTaskOverdue } from '../taskFilters';
import { AssigneeChips } from './AssigneeChips';
import { ProgressCard } from './ProgressCard';
import { NoTasksState, TaskModuleLayout, type TaskViewProps } from './TaskModuleLayout';
import { RepeatRow, TaskRow } from './TaskRow';
import { WeekStrip } from './WeekStrip';

export function TaskCalendarView(props: TaskViewProps) {
  const { t } = useTranslation();
  // Null follows today, so that a screen left open overnight moves on to the new day.
  const [otherDay, setOtherDay] = useState<string | null>(null);
  const day = otherDay ?? getToday();
  const { query, entries, missingRepeatsQuery, progress } = useCalendarDay(props.scope, day);

  function selectDay(selectedDay: string) {
    setOtherDay(selectedDay === getToday() ? null : selectedDay);
  }

  function getSectionTitle(entry: CalendarEntry): string {
    if (isRepeat(entry)) {
      return t('tasks.repeats');
    }
    return isTaskOverdue(entry) ? t('tasks.overdue') : formatRelativeWeekday(day);
  }

  return (
    <TaskModuleLayout
      {...props}
      day={day}
      toolbar={<WeekStrip selectedDay={day} onSelect={selectDay} />}
      hasCreateButton={entries.length > 0}
    >
      <QueryList
        key={day}
        query={query}
        items={entries}
        getKey={(entry) => (isRepeat(entry) ? `repeat:${entry.openTaskId}` : entry.id)}
        getSectionTitle={getSectionTitle}
        renderItem={(entry) =>
          isRepeat(entry) ? <RepeatRow repeat={entry} /> : <TaskRow task={entry} />
        }
        header={
          <>
            {progress && <ProgressCard {...progress} />}
            <AssigneeChips scope={props.scope} onChange={props.onAssigneeChange} />
            {missingRepeatsQuery && (
              <QueryPlaceholder
                isInline
                query={missingRepeatsQuery}
                errorTitle={t('tasks.repeatsLoadFailed')}
                skeleton={<></>}
              />
            )}
          </>
        }
        errorTitle={t('tasks.loadFailed')}
        emptyState={<NoTasksState {...props} day={day} />}
      />
    </TaskModuleLayout>
  );
}
