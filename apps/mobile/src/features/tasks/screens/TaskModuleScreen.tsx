import type { TaskModule } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { useScope } from '@/session/scope';

import { TaskCalendarView } from '../components/TaskCalendarView';
import { TaskListView } from '../components/TaskListView';
import type { AssigneeFilter } from '../taskFilters';

export function HousekeepingScreen() {
  return <TaskModuleScreen module="housekeeping" />;
}

export function MaintenanceScreen() {
  return <TaskModuleScreen module="maintenance" />;
}

function TaskModuleScreen({ module }: { module: TaskModule }) {
  const { t } = useTranslation();
  const { propertyId } = useScope();
  const [isListView, setIsListView] = useState(false);
  const [assignee, setAssignee] = useState<AssigneeFilter>();
  const TaskView = isListView ? TaskListView : TaskCalendarView;

  return (
    <TaskView
      scope={{ propertyId, module, assignee }}
      onAssigneeChange={setAssignee}
      viewToggle={
        <IconButton
          icon={isListView ? 'calendar-outline' : 'list-outline'}
          label={t(isListView ? 'tasks.showCalendar' : 'tasks.showList')}
          onPress={() => setIsListView(!isListView)}
        />
      }
    />
  );
}
