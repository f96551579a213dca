import {
  changeTicketStatus,
  createComment,
  createTicket,
  type TicketResponse,
  type TicketStatusChange,
} from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatWorkLocation } from '@/features/work/formatWorkLocation';
import type { OutboxEntity } from '@/offline/outboxTypes';
import { joinDetails } from '@/utils/text';

import { TICKET_ICONS } from './ticketDisplay';

export interface TicketPayload {
  ticket: Pick<
    TicketResponse,
    | 'id'
    | 'propertyId'
    | 'kind'
    | 'category'
    | 'title'
    | 'description'
    | 'priority'
    | 'roomId'
    | 'assetId'
    | 'assigneeId'
    | 'photoId'
  >;
  /** What screens show until the server has the ticket. */
  names: Pick<TicketResponse, 'propertyName' | 'roomNumber' | 'assetName' | 'assigneeName'>;
}

export interface TicketStatusPayload {
  ticket: Pick<TicketResponse, 'id' | 'title' | 'kind' | 'assetName'>;
  change: TicketStatusChange;
}

export interface CommentPayload {
  ticket: Pick<TicketResponse, 'id' | 'title'>;
  comment: { id: string; body: string };
}

export const ticketEntity: OutboxEntity<TicketPayload> = {
  name: 'ticket',
  changedTopics: ['tickets'],
  getRecordIds: ({ ticket }) => [ticket.id],
  getPhoto: ({ ticket: { photoId, propertyId } }) =>
    photoId ? { id: photoId, propertyId } : undefined,
  sendPayload: ({ ticket }, options) => createTicket({ ...options, body: ticket }),
  describePayload: ({ ticket, names }) => ({
    icon: TICKET_ICONS[ticket.kind],
    title: t('tickets.queuedTicket', { title: ticket.title }),
    subtitle: joinDetails(formatWorkLocation(names), ticket.photoId && t('photos.photo')),
  }),
  getEditHref: (item) => `/unsent-changes/ticket?itemId=${item.id}`,
};

export const ticketStatusEntity: OutboxEntity<TicketStatusPayload> = {
  name: 'ticketStatus',
  changedTopics: ['tickets', 'assets'],
  permanentErrorCodes: ['ticket_closed', 'marketplace_ticket_status', 'not_found'],
  getRecordIds: ({ ticket }) => [ticket.id],
  sendPayload: ({ ticket, change }, options) =>
    changeTicketStatus({ ...options, path: { id: ticket.id }, body: change }),
  describePayload: ({ ticket, change }) => ({
    icon: TICKET_ICONS[ticket.kind],
    title: t(`tickets.statusChanges.${change.status}`),
    subtitle: ticket.title,
  }),
  getEditHref: (item) => `/unsent-changes/ticket-status?itemId=${item.id}`,
};

export const commentEntity: OutboxEntity<CommentPayload> = {
  name: 'comment',
  changedTopics: ['tickets'],
  permanentErrorCodes: ['not_found'],
  getRecordIds: ({ ticket }) => [ticket.id],
  sendPayload: ({ ticket, comment }, options) =>
    createComment({ ...options, path: { id: ticket.id }, body: comment }),
  describePayload: ({ ticket, comment }) => ({
    icon: 'chatbubble-outline',
    title: t('tickets.queuedComment', { body: comment.body }),
    subtitle: ticket.title,
  }),
  getEditHref: (item) => `/unsent-changes/comment?itemId=${item.id}`,
};
