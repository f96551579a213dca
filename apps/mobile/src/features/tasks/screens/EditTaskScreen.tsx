import type { TaskResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryGate } from '@/components/states/QueryGate';
import { AssetField, AssigneeField, RoomField } from '@/features/work/components/WorkSelectFields';
import { goBack } from '@/utils/navigation';
import { pickChanges } from '@/utils/pickChanges';

import { EditScopeField, RecurrenceField, TaskTypeField } from '../components/TaskFields';
import { useUpdateTaskMutation } from '../hooks/taskMutations';
import { fetchSeriesFields, useTaskQuery } from '../hooks/taskQueries';
import { formatTaskName } from '../taskDisplay';
import { editSchema, type EditScope } from '../taskSchemas';
import { formatTaskType } from '../taskTypes';

export function EditTaskScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const taskQuery = useTaskQuery(id);

  return (
    <QueryGate query={taskQuery} title={t('tasks.edit')} errorTitle={t('tasks.detailLoadFailed')}>
      {(task) => <EditTaskForm task={task} />}
    </QueryGate>
  );
}

function EditTaskForm({ task }: { task: TaskResponse }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateTaskMutation(task);
  const [originalTask] = useState(task);
  const { propertyId } = task;
  const isRepeating = task.recurrence !== 'none';
  const canSetRecurrence = (scope: EditScope) => scope === 'series' || !isRepeating;
  const form = useAppForm({
    schema: editSchema,
    defaultValues: {
      scope: 'task',
      type: formatTaskType(task.type),
      roomId: task.roomId ?? '',
      assetId: task.assetId ?? '',
      assigneeId: task.assigneeId ?? '',
      dueDate: task.dueDate,
      recurrence: task.recurrence,
    },
    saveValues: async ({ scope, ...values }) => {
      const { recurrence, ...changes } = pickChanges(originalTask, values);
      return updateMutation.mutateAsync({
        scope,
        // The series takes the untouched fields too, since this task can differ from it.
        ...(scope === 'series' && (await fetchSeriesFields(task.id))),
        ...changes,
        recurrence: canSetRecurrence(scope) ? recurrence : undefined,
      });
    },
    onSaved: () => {
      showSuccessToast(t('tasks.saved'));
      goBack();
    },
  });
  const [scope, dueDate, recurrence] = useWatch({
    control: form.control,
    name: ['scope', 'dueDate', 'recurrence'],
  });
  // The series then keeps its own days, which differ from dueDate if this task was moved alone.
  const isScheduleUnchanged =
    isRepeating && dueDate === originalTask.dueDate && recurrence === originalTask.recurrence;

  return (
    <FormScreen
      form={form}
      title={t('tasks.edit')}
      subtitle={formatTaskName(task)}
      submitLabel={t('common.saveChanges')}
    >
      {isRepeating && <EditScopeField form={form} name="scope" />}
      <TaskTypeField form={form} name="type" module={task.module} />
      <EqualColumns minWidth={150}>
        <RoomField form={form} name="roomId" propertyId={propertyId} />
        <AssetField form={form} name="assetId" propertyId={propertyId} />
      </EqualColumns>
      <AssigneeField form={form} name="assigneeId" propertyId={propertyId} />
      <DateField form={form} name="dueDate" label={t('common.date')} />
      {canSetRecurrence(scope) && (
        <RecurrenceField
          form={form}
          name="recurrence"
          startDate={dueDate}
          hint={isScheduleUnchanged ? t('tasks.scheduleUnchanged') : undefined}
        />
      )}
    </FormScreen>
  );
}
