import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { formatWorkLocation } from '@/features/work/formatWorkLocation';
import { useScope } from '@/session/scope';
import { getFirstName, joinDetails } from '@/utils/text';

import type { TicketView } from '../hooks/useTicketOutbox';
import { formatTicketCategory, TICKET_ICONS } from '../ticketDisplay';
import { TicketStatusBadge } from './TicketStatusBadge';

export function TicketRow({ ticket }: { ticket: TicketView }) {
  const { t } = useTranslation();
  const { isAllProperties, hasPermission } = useScope();

  return (
    <ListRow
      title={ticket.title}
      subtitle={joinDetails(
        isAllProperties && ticket.propertyName,
        formatWorkLocation(ticket) || formatTicketCategory(ticket.category),
        t(`tickets.priorities.${ticket.priority}`),
        hasPermission('manage_work') && ticket.assigneeName && getFirstName(ticket.assigneeName),
      )}
      leading={
        <IconTile
          icon={TICKET_ICONS[ticket.kind]}
          tone={ticket.priority === 'high' ? 'danger' : 'info'}
        />
      }
      trailing={<TicketRowBadge ticket={ticket} />}
      onPress={() => router.navigate(`/tickets/${ticket.id}`)}
    />
  );
}

function TicketRowBadge({ ticket }: { ticket: TicketView }) {
  const { t } = useTranslation();

  if (ticket.outboxItems.length > 0) {
    return <OutboxBadge items={ticket.outboxItems} />;
  }
  if (ticket.syncState === 'failed') {
    return <Badge tone="danger" label={t('tickets.notDelivered')} />;
  }
  return <TicketStatusBadge status={ticket.status} />;
}
