import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftFormScreen, DraftGate } from '@/components/forms/DraftFormScreen';
import { SelectField } from '@/components/forms/SelectField';
import { useAppForm } from '@/components/forms/useAppForm';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxActions } from '@/offline/useOutbox';
import { goBack } from '@/utils/navigation';

import { AssetConditionField } from '../components/AssetConditionField';
import { TICKET_STATUSES } from '../ticketDisplay';
import { ticketStatusEntity, type TicketStatusPayload } from '../ticketEntities';
import { canSetAssetCondition, statusChangeSchema } from '../ticketSchemas';

export function EditQueuedStatusScreen() {
  return (
    <DraftGate entity={ticketStatusEntity}>
      {(draftItem) => <StatusDraftForm draftItem={draftItem} />}
    </DraftGate>
  );
}

function StatusDraftForm({ draftItem }: { draftItem: OutboxItem<TicketStatusPayload> }) {
  const { t } = useTranslation();
  const { replaceItem } = useOutboxActions();
  const { ticket, change: draft } = draftItem.payload;
  const form = useAppForm({
    schema: statusChangeSchema,
    defaultValues: { status: draft.status, assetCondition: draft.assetCondition ?? '' },
    saveValues: (change) => replaceItem(draftItem.id, ticketStatusEntity, { ticket, change }),
    onSaved: goBack,
  });
  const status = useWatch({ control: form.control, name: 'status' });

  return (
    <DraftFormScreen
      form={form}
      draftItem={draftItem}
      title={t('tickets.editStatus')}
      subtitle={ticket.title}
    >
      <SelectField
        form={form}
        name="status"
        label={t('tickets.fields.status')}
        options={TICKET_STATUSES.map((value) => ({ value, label: t(`tickets.statuses.${value}`) }))}
      />
      {status === 'resolved' && canSetAssetCondition(ticket) && (
        <AssetConditionField form={form} name="assetCondition" assetName={ticket.assetName} />
      )}
    </DraftFormScreen>
  );
}
