import type { TaskResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { AssigneeField } from '@/features/work/components/WorkSelectFields';

import { useUpdateTaskMutation } from '../hooks/taskMutations';
import { formatTaskName } from '../taskDisplay';
import { reassignSchema } from '../taskSchemas';
import { EditScopeField } from './TaskFields';

export function ReassignSheet({ task, onClose }: { task: TaskResponse; onClose(): void }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateTaskMutation(task);
  const isRepeating = task.recurrence !== 'none';
  const form = useAppForm({
    schema: reassignSchema,
    defaultValues: {
      assigneeId: task.assigneeId ?? '',
      // An unassigned series usually needs an assignee for every occurrence.
      scope: isRepeating && task.assigneeId === null ? 'series' : 'task',
    },
    saveValues: (values) => updateMutation.mutateAsync(values),
    onSaved: () => {
      showSuccessToast(t('tasks.reassigned'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('tasks.reassign')}
      subtitle={formatTaskName(task)}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <AssigneeField form={form} name="assigneeId" propertyId={task.propertyId} />
      {isRepeating && <EditScopeField form={form} name="scope" />}
    </FormSheet>
  );
}
