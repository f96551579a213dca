import type { TicketResponse } from '@roostdesk/contracts';
import { useInfiniteQuery } from '@tanstack/react-query';

import type { ListQueryState } from '@/api/queryState';
import { useScope } from '@/session/scope';

import { TICKET_PRIORITIES } from '../ticketDisplay';
import { getTicketsOptions, type TicketFilters } from './ticketQueries';
import { useTicketOutbox, type TicketView } from './useTicketOutbox';

export interface TicketListState {
  query: ListQueryState<TicketResponse>;
  tickets: TicketView[];
}

function compareByPriority(first: TicketResponse, second: TicketResponse): number {
  return TICKET_PRIORITIES.indexOf(second.priority) - TICKET_PRIORITIES.indexOf(first.priority);
}

/** The selected properties' tickets that match `filters`, with those still in the outbox. */
export function useTicketList(filters: TicketFilters): TicketListState {
  const { propertyId, hasPermission } = useScope();
  const { queuedTickets, applyPendingChanges } = useTicketOutbox();
  const query = useInfiniteQuery(getTicketsOptions(propertyId, filters));

  const isCurrent = filters.status === 'current';
  const savedTickets = query.data ?? [];
  const unsavedTickets = queuedTickets.filter(
    ({ id }) => isCurrent && !savedTickets.some((ticket) => ticket.id === id),
  );
  // As on the Dashboard, "All properties" leaves out those where the user is staff.
  const isInScope = (ticket: TicketResponse) =>
    propertyId ? ticket.propertyId === propertyId : hasPermission('manage_work', ticket.propertyId);
  const tickets = [...unsavedTickets, ...savedTickets]
    .filter((ticket) => isInScope(ticket) && (!filters.kind || ticket.kind === filters.kind))
    .map(applyPendingChanges);

  // A paged list keeps the server's order, so that a new page moves no row.
  return { query, tickets: propertyId && isCurrent ? tickets.sort(compareByPriority) : tickets };
}
