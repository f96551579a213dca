import type { TicketResponse, UserResponse } from '@roostdesk/contracts';

import { isSuspended } from '@/offline/outboxPolicy';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useAllOutboxItems, useOutboxItems } from '@/offline/useOutbox';
import { useSession } from '@/session/stores';

import { ticketEntity, ticketStatusEntity, type TicketPayload } from '../ticketEntities';

/** A ticket as it will be once its pending changes are sent. */
export interface TicketView extends TicketResponse {
  /** True while the ticket itself is in the outbox. */
  isQueued: boolean;
  outboxItems: OutboxItem[];
}

function buildQueuedTicket(item: OutboxItem<TicketPayload>, user: UserResponse): TicketResponse {
  const { ticket, names } = item.payload;
  return {
    ...ticket,
    ...names,
    status: 'open',
    photoUrl: null,
    syncState: ticket.kind === 'to_marketplace' ? 'pending' : null,
    createdBy: user.id,
    createdByName: user.name ?? user.email,
    createdAt: item.createdAt,
  };
}

export function useTicketOutbox(): {
  /** Newest first. */
  queuedTickets: TicketResponse[];
  applyPendingChanges(ticket: TicketResponse): TicketView;
} {
  const { user } = useSession();
  const allItems = useAllOutboxItems();
  const statusItems = useOutboxItems(ticketStatusEntity);
  const queuedTickets = useOutboxItems(ticketEntity)
    .map((item) => buildQueuedTicket(item, user))
    .reverse();

  function applyPendingChanges(ticket: TicketResponse): TicketView {
    const statusItem = statusItems.findLast(
      (item) => item.payload.ticket.id === ticket.id && !isSuspended(item),
    );
    return {
      ...ticket,
      status: statusItem?.payload.change.status ?? ticket.status,
      isQueued: queuedTickets.some(({ id }) => id === ticket.id),
      outboxItems: allItems.filter(({ recordIds }) => recordIds.includes(ticket.id)),
    };
  }

  return { queuedTickets, applyPendingChanges };
}
