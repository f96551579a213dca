import type { z } from 'zod';

import { useAppForm, type AppForm } from '@/components/forms/useAppForm';
import { toQueuedPhoto } from '@/features/photos/photoSchema';

import { completionSchema } from '../taskSchemas';
import type { CompletionChange, TaskReference } from '../taskStatusEntity';
import { useQueueStatusChange } from './useQueueStatusChange';

export type CompletionForm = AppForm<z.input<typeof completionSchema>>;

interface CompletionFormOptions {
  task: TaskReference;
  /** The rejected outbox item that this form edits. */
  draft?: { itemId: string; change: CompletionChange };
  onSaved(): void;
}

export function useCompletionForm({ task, draft, onSaved }: CompletionFormOptions): CompletionForm {
  const queueChange = useQueueStatusChange(task, draft?.itemId);

  return useAppForm({
    schema: completionSchema,
    defaultValues: { note: draft?.change.note ?? '', photo: toQueuedPhoto(draft?.change.photoId) },
    saveValues: ({ note, photo }) =>
      queueChange({
        status: 'done',
        note,
        photoId: photo?.id ?? null,
        completedAt: draft?.change.completedAt ?? new Date(Date.now()).toISOString(),
      }),
    onSaved: () => onSaved(),
  });
}
