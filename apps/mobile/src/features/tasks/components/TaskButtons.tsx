import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Button, type ButtonProps } from '@/components/controls/Button';
import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showErrorToast } from '@/components/overlays/toastStore';
import { isSuspended } from '@/offline/outboxPolicy';

import { useQueueStatusChange } from '../hooks/useQueueStatusChange';
import type { LocalTask } from '../queuedChanges';
import { formatTaskHeadline, formatTaskName } from '../taskDisplay';
import { openCompletionSheet } from './CompletionSheet';

interface TaskButtonProps extends Pick<ButtonProps, 'variant'> {
  task: LocalTask;
}

/** The single action of an open task's card. */
export function NextStepButton({ task }: { task: LocalTask }) {
  if (task.queuedItems.some(isSuspended)) {
    return <ReviewButton />;
  }
  return task.status === 'started' ? (
    <MarkDoneButton task={task} />
  ) : (
    <StartButton task={task} variant="tonal" />
  );
}

/** Every action of an open task, with the next step as the main one. */
export function TaskFooter({ task }: { task: LocalTask }) {
  if (task.queuedItems.some(isSuspended)) {
    return <ReviewButton />;
  }
  const isStarted = task.status === 'started';
  return (
    <>
      {!isStarted && <StartButton task={task} />}
      <EqualColumns>
        <SkipButton task={task} />
        <MarkDoneButton task={task} variant={isStarted ? 'primary' : 'tonal'} />
      </EqualColumns>
    </>
  );
}

/** A further change would wait behind the one that was not saved, so that one comes first. */
function ReviewButton() {
  const { t } = useTranslation();

  return (
    <Button
      label={t('tasks.seeWhy')}
      variant="outline"
      onPress={() => router.navigate('/unsent-changes')}
    />
  );
}

function StartButton({ task, variant }: TaskButtonProps) {
  const { t } = useTranslation();
  const queueChange = useQueueStatusChange(task);

  function startTask() {
    try {
      queueChange({ status: 'started' });
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return <Button label={t('tasks.start')} icon="play" variant={variant} onPress={startTask} />;
}

function MarkDoneButton({ task, variant }: TaskButtonProps) {
  const { t } = useTranslation();

  return (
    <Button
      label={t('tasks.markDone')}
      icon="checkmark"
      variant={variant}
      onPress={() => openCompletionSheet(task.id)}
    />
  );
}

function SkipButton({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const queueChange = useQueueStatusChange(task);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button label={t('tasks.skip')} variant="outline" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReasonSheet
          worksOffline
          title={t('tasks.skipTitle')}
          subtitle={formatTaskName(task)}
          hint={t('tasks.skipHint')}
          successMessage={t('tasks.changeSaved.skipped', { name: formatTaskHeadline(task) })}
          saveReason={(skipReason) => queueChange({ status: 'skipped', skipReason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
