import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { Banner } from '@/components/display/Banner';
import { FactRow, type Fact } from '@/components/display/FactRow';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { PhotoView } from '@/features/photos/components/PhotoView';
import { toQueuedPhoto, toUploadedPhoto } from '@/features/photos/photoSchema';
import { useScope } from '@/session/scope';
import { formatRelativeDate, formatTime } from '@/utils/dateFormat';
import { getToday, toIndiaDate } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

import type { TicketView } from '../hooks/useTicketOutbox';
import { formatTicketCategory, TICKET_ICONS } from '../ticketDisplay';
import { TicketStatusBadge } from './TicketStatusBadge';
import { TicketStatusButtons } from './TicketStatusButtons';

interface TicketCardProps {
  ticket: TicketView;
  /** Undefined when the user cannot assign the ticket. */
  onAssign?(): void;
}

export function TicketCard({ ticket, onAssign }: TicketCardProps) {
  const { t } = useTranslation();
  const { priority, photoId, syncState } = ticket;

  return (
    <Card>
      <Row gap="xs" wrap>
        <TicketStatusBadge status={ticket.status} />
        <Badge
          tone={priority === 'high' ? 'danger' : 'neutral'}
          label={t(`tickets.priorityBadges.${priority}`)}
        />
        {ticket.outboxItems.length > 0 && <OutboxBadge items={ticket.outboxItems} />}
      </Row>
      <Column gap="xs">
        <Text variant="title">{ticket.title}</Text>
        {ticket.description ? (
          <Text color="secondaryText" selectable>
            {ticket.description}
          </Text>
        ) : null}
        <Text variant="small" color="secondaryText">
          {joinDetails(
            formatTicketCategory(ticket.category),
            t('tickets.raisedBy', { name: ticket.createdByName }),
          )}
        </Text>
      </Column>
      <PhotoView photo={ticket.isQueued ? toQueuedPhoto(photoId) : toUploadedPhoto(photoId)} />
      <Card variant="inset">
        <TicketFacts ticket={ticket} onAssign={onAssign} />
      </Card>
      {syncState ? (
        <Banner
          tone={syncState === 'failed' ? 'warning' : 'info'}
          icon={TICKET_ICONS.to_marketplace}
          message={t(`tickets.deliveryStates.${syncState}`)}
        />
      ) : (
        <TicketStatusButtons ticket={ticket} />
      )}
    </Card>
  );
}

function TicketFacts({ ticket, onAssign }: TicketCardProps) {
  const { t } = useTranslation();
  const canOpenAsset = useScope().hasPermission('manage_inventory', ticket.propertyId);
  const createdOn = toIndiaDate(ticket.createdAt);

  const facts: Fact[] = [
    { label: t('work.room'), value: ticket.roomNumber ?? '' },
    {
      label: t('work.asset'),
      value: ticket.assetName ?? '',
      onPress: canOpenAsset ? () => router.navigate(`/assets/${ticket.assetId}`) : undefined,
    },
    {
      label: t('work.assignedTo'),
      value: ticket.assigneeName ? getFirstName(ticket.assigneeName) : t('work.unassigned'),
      onPress: onAssign,
    },
    {
      label: t('tickets.raisedAt'),
      value:
        createdOn === getToday() ? formatTime(ticket.createdAt) : formatRelativeDate(createdOn),
    },
  ];
  return <FactRow facts={facts.filter(({ value }) => value !== '')} />;
}
