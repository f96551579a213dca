import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { PhotoField } from '@/features/photos/components/PhotoField';

import { useCompletionForm, type CompletionForm } from '../hooks/useCompletionForm';
import { formatTaskName } from '../taskDisplay';
import type { TaskReference } from '../taskStatusEntity';

/** A route parameter holds the open sheet, so it returns if Android ends the app for the camera. */
export function openCompletionSheet(taskId: string): void {
  router.setParams({ completingTaskId: taskId });
}

function closeCompletionSheet(): void {
  router.setParams({ completingTaskId: undefined });
}

/** Shows the sheet that `openCompletionSheet` requested for one of `tasks`. */
export function CompletionSheetHost({ tasks }: { tasks: TaskReference[] }) {
  const { completingTaskId } = useLocalSearchParams<{ completingTaskId?: string }>();
  // The task is kept in state, so that a refetch that drops it does not discard the user's input.
  const [task, setTask] = useState<TaskReference>();
  const requestedTask = tasks.find(({ id }) => id === completingTaskId);
  if (requestedTask && requestedTask.id !== task?.id) {
    setTask(requestedTask);
  }

  return task && task.id === completingTaskId ? <CompletionSheet task={task} /> : null;
}

function CompletionSheet({ task }: { task: TaskReference }) {
  const { t } = useTranslation();
  const form = useCompletionForm({ task, onSaved: closeCompletionSheet });

  return (
    <FormSheet
      worksOffline
      form={form}
      title={t('tasks.markDone')}
      subtitle={formatTaskName(task)}
      submitLabel={t('common.done')}
      onClose={closeCompletionSheet}
    >
      <CompletionFields form={form} taskId={task.id} />
    </FormSheet>
  );
}

export function CompletionFields({ form, taskId }: { form: CompletionForm; taskId: string }) {
  const { t } = useTranslation();

  return (
    <>
      <PhotoField
        form={form}
        name="photo"
        label={t('photos.optionalPhoto')}
        draftKey={`task:${taskId}`}
      />
      <TextField form={form} name="note" label={t('tasks.note')} multiline />
    </>
  );
}
