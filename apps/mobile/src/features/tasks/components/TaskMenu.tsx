import type { TaskResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { useScope } from '@/session/scope';
import { goBack } from '@/utils/navigation';

import { useDeleteTaskMutation } from '../hooks/taskMutations';
import { formatTaskName } from '../taskDisplay';
import { isTaskOpen } from '../taskFilters';
import { DeleteSeriesSheet } from './DeleteSeriesSheet';
import { ReassignSheet } from './ReassignSheet';

export function TaskMenu({ task }: { task: TaskResponse }) {
  const { t } = useTranslation();
  const { hasPermission } = useScope();
  const deleteMutation = useDeleteTaskMutation(task.id);
  const [openSheet, setOpenSheet] = useState<'reassign' | 'deleteSeries' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const name = formatTaskName(task);
  const isFinished = !isTaskOpen(task);

  async function deleteTask() {
    const isConfirmed = await confirmAction({
      title: t('tasks.deleteTitle'),
      message: t('tasks.deleteMessage', { name }),
      confirmLabel: t('tasks.delete'),
    });
    if (isConfirmed && (await showOutcomeToast(deleteMutation.mutateAsync(), t('tasks.deleted')))) {
      goBack();
    }
  }

  if (!hasPermission('manage_work', task.propertyId)) {
    return null;
  }
  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          {
            label: t('tasks.reassign'),
            icon: 'person-outline',
            isHidden: isFinished,
            onPress: () => setOpenSheet('reassign'),
          },
          {
            label: t('tasks.edit'),
            icon: 'create-outline',
            isHidden: isFinished,
            onPress: () => router.navigate(`/tasks/${task.id}/edit`),
          },
          {
            label: t('tasks.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            isHidden: isFinished || task.recurrence !== 'none',
            onPress: deleteTask,
          },
          {
            label: t('tasks.deleteSeries'),
            icon: 'trash-outline',
            isDestructive: true,
            isHidden: task.seriesId === null,
            onPress: () => setOpenSheet('deleteSeries'),
          },
        ]}
      />
      {openSheet === 'reassign' && <ReassignSheet task={task} onClose={closeSheet} />}
      {openSheet === 'deleteSeries' && task.seriesId && (
        <DeleteSeriesSheet seriesId={task.seriesId} name={name} onClose={closeSheet} />
      )}
    </>
  );
}
