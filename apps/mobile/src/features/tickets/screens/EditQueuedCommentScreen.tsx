import { useTranslation } from 'react-i18next';

import { DraftFormScreen, DraftGate } from '@/components/forms/DraftFormScreen';
import { TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxActions } from '@/offline/useOutbox';
import { goBack } from '@/utils/navigation';

import { commentEntity, type CommentPayload } from '../ticketEntities';
import { commentSchema } from '../ticketSchemas';

export function EditQueuedCommentScreen() {
  return (
    <DraftGate entity={commentEntity}>
      {(draftItem) => <CommentDraftForm draftItem={draftItem} />}
    </DraftGate>
  );
}

function CommentDraftForm({ draftItem }: { draftItem: OutboxItem<CommentPayload> }) {
  const { t } = useTranslation();
  const { replaceItem } = useOutboxActions();
  const { ticket, comment } = draftItem.payload;
  const form = useAppForm({
    schema: commentSchema,
    defaultValues: { body: comment.body },
    saveValues: ({ body }) =>
      replaceItem(draftItem.id, commentEntity, { ticket, comment: { ...comment, body } }),
    onSaved: goBack,
  });

  return (
    <DraftFormScreen
      form={form}
      draftItem={draftItem}
      title={t('tickets.editComment')}
      subtitle={ticket.title}
    >
      <TextField form={form} name="body" label={t('tickets.fields.comment')} multiline />
    </DraftFormScreen>
  );
}
