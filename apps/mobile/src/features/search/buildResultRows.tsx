import type { SearchResponse } from '@roostdesk/contracts';
import type { Href } from 'expo-router';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/display/Avatar';
import { Badge } from '@/components/display/Badge';
import { IconTile } from '@/components/display/IconTile';
import { AssetConditionBadge } from '@/features/assets/components/AssetConditionBadge';
import { BookingStatusBadge } from '@/features/bookings/components/BookingStatusBadge';
import { formatBedCode, formatFloor } from '@/features/rooms/bedDisplay';
import { TicketStatusBadge } from '@/features/tickets/components/TicketStatusBadge';
import { VisitStatusBadge } from '@/features/visits/components/VisitStatusBadge';
import { formatRelativeDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { formatPhoneNumber } from '@/utils/phone';

export interface ResultRow {
  group: Exclude<keyof SearchResponse, 'hasMore'>;
  record: { id: string; propertyName: string };
  href: Href;
  title: string;
  details: string[];
  leading: ReactNode;
  trailing: ReactNode;
}

export function buildResultRows(results: Partial<SearchResponse>): ResultRow[] {
  const { tenants = [], rooms = [], visits = [], tickets = [], assets = [] } = results;

  return [
    ...tenants.map<ResultRow>((tenant) => ({
      group: 'tenants',
      record: tenant,
      href: `/bookings/${tenant.id}`,
      title: tenant.tenantName,
      details: [formatBedCode(tenant), formatPhoneNumber(tenant.tenantPhone)],
      leading: <Avatar name={tenant.tenantName} />,
      trailing: <BookingStatusBadge status={tenant.status} />,
    })),
    ...rooms.map<ResultRow>((room) => ({
      group: 'rooms',
      record: room,
      href: `/rooms/${room.id}`,
      title: t('rooms.roomName', { number: room.number }),
      details: [formatFloor(room.floor), t('common.bedCount', { count: room.bedCount })],
      leading: <IconTile icon="bed-outline" />,
      trailing: (
        <Badge
          tone={room.vacantBedCount > 0 ? 'success' : 'neutral'}
          label={t('dashboard.legend.vacant', { count: room.vacantBedCount })}
        />
      ),
    })),
    ...visits.map<ResultRow>((visit) => ({
      group: 'visits',
      record: visit,
      href: `/visits/${visit.id}`,
      title: visit.visitorName,
      details: [
        formatRelativeDate(toIndiaDate(visit.scheduledAt)),
        formatPhoneNumber(visit.visitorPhone),
      ],
      leading: <Avatar name={visit.visitorName} />,
      trailing: <VisitStatusBadge visit={visit} />,
    })),
    ...tickets.map<ResultRow>((ticket) => ({
      group: 'tickets',
      record: ticket,
      href: `/tickets/${ticket.id}`,
      title: ticket.title,
      details: [formatRelativeDate(toIndiaDate(ticket.createdAt))],
      leading: <IconTile icon="chatbox-ellipses-outline" />,
      trailing: <TicketStatusBadge status={ticket.status} />,
    })),
    ...assets.map<ResultRow>((asset) => ({
      group: 'assets',
      record: asset,
      href: `/assets/${asset.id}`,
      title: asset.name,
      details: [asset.location],
      leading: <IconTile icon="cube-outline" />,
      trailing: <AssetConditionBadge condition={asset.condition} />,
    })),
  ];
}
