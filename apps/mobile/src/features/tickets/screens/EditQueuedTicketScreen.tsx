import { useTranslation } from 'react-i18next';

import { DraftFormScreen, DraftGate } from '@/components/forms/DraftFormScreen';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxActions } from '@/offline/useOutbox';

import { TicketFields } from '../components/TicketFields';
import { useTicketForm } from '../hooks/useTicketForm';
import { ticketEntity, type TicketPayload } from '../ticketEntities';

export function EditQueuedTicketScreen() {
  return (
    <DraftGate entity={ticketEntity}>
      {(draftItem) => <TicketDraftForm draftItem={draftItem} />}
    </DraftGate>
  );
}

function TicketDraftForm({ draftItem }: { draftItem: OutboxItem<TicketPayload> }) {
  const { t } = useTranslation();
  const { replaceItem } = useOutboxActions();
  const { ticket, names } = draftItem.payload;
  const form = useTicketForm({
    initialTicket: ticket,
    propertyName: names.propertyName,
    savePayload: (payload) => replaceItem(draftItem.id, ticketEntity, payload),
  });

  return (
    <DraftFormScreen
      form={form}
      draftItem={draftItem}
      title={t('tickets.editTicket')}
      subtitle={names.propertyName}
    >
      <TicketFields form={form} propertyId={ticket.propertyId} draftKey={`ticket:${ticket.id}`} />
    </DraftFormScreen>
  );
}
