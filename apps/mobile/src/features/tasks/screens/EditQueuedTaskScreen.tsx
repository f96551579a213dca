import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DraftFormScreen, DraftGate } from '@/components/forms/DraftFormScreen';
import { TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import type { OutboxItem } from '@/offline/outboxTypes';
import { reasonSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';

import { CompletionFields } from '../components/CompletionSheet';
import { useCompletionForm } from '../hooks/useCompletionForm';
import { useQueueStatusChange } from '../hooks/useQueueStatusChange';
import { formatTaskName } from '../taskDisplay';
import {
  taskStatusEntity,
  type CompletionChange,
  type TaskStatusPayload,
} from '../taskStatusEntity';

const skipSchema = z.object({ reason: reasonSchema });

interface DraftProps {
  draftItem: OutboxItem<TaskStatusPayload>;
}

export function EditQueuedTaskScreen() {
  return (
    <DraftGate entity={taskStatusEntity}>
      {(draftItem) => <DraftForm draftItem={draftItem} />}
    </DraftGate>
  );
}

function DraftForm({ draftItem }: DraftProps) {
  const { change } = draftItem.payload;

  switch (change.status) {
    case 'done':
      return <CompletionDraftForm draftItem={draftItem} change={change} />;
    case 'skipped':
      return <SkipDraftForm draftItem={draftItem} skipReason={change.skipReason} />;
    case 'started':
      return <Redirect href="/unsent-changes" />;
  }
}

function CompletionDraftForm({ draftItem, change }: DraftProps & { change: CompletionChange }) {
  const { t } = useTranslation();
  const { task } = draftItem.payload;
  const form = useCompletionForm({
    task,
    draft: { itemId: draftItem.id, change },
    onSaved: goBack,
  });

  return (
    <DraftFormScreen
      form={form}
      draftItem={draftItem}
      title={t('tasks.markDone')}
      subtitle={formatTaskName(task)}
    >
      <CompletionFields form={form} taskId={task.id} />
    </DraftFormScreen>
  );
}

function SkipDraftForm({ draftItem, skipReason }: DraftProps & { skipReason: string }) {
  const { t } = useTranslation();
  const { task } = draftItem.payload;
  const queueChange = useQueueStatusChange(task, draftItem.id);
  const form = useAppForm({
    schema: skipSchema,
    defaultValues: { reason: skipReason },
    saveValues: ({ reason }) => queueChange({ status: 'skipped', skipReason: reason }),
    onSaved: goBack,
  });

  return (
    <DraftFormScreen
      form={form}
      draftItem={draftItem}
      title={t('tasks.skipTitle')}
      subtitle={formatTaskName(task)}
    >
      <TextField form={form} name="reason" label={t('common.reason')} />
    </DraftFormScreen>
  );
}
