import {
  getTicketOptions,
  listComments,
  listCommentsQueryKey,
  listTickets,
  listTicketsQueryKey,
  updateTicket,
  type TicketKind,
  type TicketStatus,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { createListOptions } from '@/api/listOptions';
import type { QueryState } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';
import { useListFallback } from '@/api/useListFallback';

import { useTicketOutbox, type TicketView } from './useTicketOutbox';

export interface TicketFilters {
  /** `current` covers open and in progress. */
  status: 'current' | 'resolved' | 'closed';
  kind?: TicketKind;
}

const CURRENT_STATUSES: TicketStatus[] = ['open', 'in_progress'];

/** A property's current tickets are one query, whatever the `kind`. */
export function getTicketsOptions(
  propertyId: string | undefined,
  { status, kind }: TicketFilters = { status: 'current' },
) {
  const isLoadedWhole = propertyId !== undefined && status === 'current';
  const query = {
    propertyId,
    status: status === 'current' ? CURRENT_STATUSES : [status],
    kind: isLoadedWhole ? undefined : kind,
  };
  return createListOptions({
    queryKey: listTicketsQueryKey({ query }),
    fetchPage: (page) => listTickets({ query: { ...query, ...page } }),
    topics: ['tickets', 'team'],
    isLoadedWhole,
  });
}

export function useTicketQuery(id: string): QueryState<TicketView> {
  const { queuedTickets, applyPendingChanges } = useTicketOutbox();
  const queuedTicket = queuedTickets.find((ticket) => ticket.id === id);
  // Keeps the screen and its typed comment mounted between the send and the first fetch.
  const [initialQueuedTicket] = useState(queuedTicket);
  const detailQuery = useQuery({
    ...getTicketOptions({ path: { id } }),
    meta: { topics: ['tickets', 'team'] },
    enabled: !queuedTicket,
  });
  const query = useListFallback(detailQuery, listTicketsQueryKey(), id);
  const ticket = query.data ?? queuedTicket ?? initialQueuedTicket;
  return { ...query, data: ticket && applyPendingChanges(ticket) };
}

export function useCommentsQuery({ id, isQueued }: TicketView) {
  return useInfiniteQuery({
    ...createListOptions({
      queryKey: listCommentsQueryKey({ path: { id } }),
      fetchPage: (query) => listComments({ path: { id }, query }),
      topics: ['tickets'],
      isLoadedWhole: true,
    }),
    enabled: !isQueued,
  });
}

export function useAssignTicketMutation(id: string) {
  return useApiMutation(['tickets'], (_options, assigneeId: string | null) =>
    updateTicket({ path: { id }, body: { assigneeId } }),
  );
}
