import type { BookingResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/controls/CallButton';
import { Avatar } from '@/components/display/Avatar';
import { Badge } from '@/components/display/Badge';
import { FactRow } from '@/components/display/FactRow';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { WhatsAppButton } from '@/features/reminders/components/WhatsAppButton';
import { formatBedCode } from '@/features/rooms/bedDisplay';
import { formatDate } from '@/utils/dateFormat';
import { formatAmount } from '@/utils/money';
import { formatPhoneNumber } from '@/utils/phone';

import { BookingStatusBadge } from './BookingStatusBadge';
import { CheckInButton } from './CheckInButton';

export function TenantCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Row>
        <Avatar name={booking.tenantName} isLarge />
        <Column gap="xs" fill>
          <Text variant="title">{booking.tenantName}</Text>
          <Row gap="xs" wrap>
            <BookingStatusBadge status={booking.status} />
            <Badge tone="neutral" label={t(`bookings.sources.${booking.source}`)} />
          </Row>
        </Column>
      </Row>
      <Card variant="inset">
        <FactRow
          facts={[
            { label: t('common.bed'), value: formatBedCode(booking) },
            { label: t('bookings.rent'), value: formatAmount(booking.rent) },
            { label: t('bookings.advanceHeld'), value: formatAmount(booking.advanceHeld) },
          ]}
        />
      </Card>
      <Row gap="sm">
        <Column gap="none" fill>
          <Text variant="bodyStrong" selectable>
            {formatPhoneNumber(booking.tenantPhone)}
          </Text>
          <Text variant="small" color="secondaryText">
            {t('bookings.checkInOn', { date: formatDate(booking.checkInDate) })}
          </Text>
        </Column>
        <CallButton name={booking.tenantName} phoneNumber={booking.tenantPhone} />
        <WhatsAppButton name={booking.tenantName} phoneNumber={booking.tenantPhone} />
      </Row>
      {booking.status === 'reserved' && <CheckInButton booking={booking} />}
    </Card>
  );
}
