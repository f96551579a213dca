import type { BookingResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { t } from 'i18next';

import { Avatar } from '@/components/display/Avatar';
import { Text } from '@/components/display/Text';
import { ListRow } from '@/components/lists/ListRow';
import { formatBedCode } from '@/features/rooms/bedDisplay';
import { useScope } from '@/session/scope';
import { formatShortDate } from '@/utils/dateFormat';
import { formatAmount } from '@/utils/money';
import { joinDetails, joinLines } from '@/utils/text';

import { BookingStatusBadge } from './BookingStatusBadge';

function formatKeyDate({
  status,
  checkInDate,
  expectedExitDate,
  exitedOn,
}: BookingResponse): string {
  return t(`bookings.keyDates.${status}`, {
    date: formatShortDate(exitedOn ?? expectedExitDate ?? checkInDate),
  });
}

export function BookingRow({ booking }: { booking: BookingResponse }) {
  const { isAllProperties } = useScope();

  return (
    <ListRow
      title={booking.tenantName}
      subtitle={joinLines(
        isAllProperties && booking.propertyName,
        joinDetails(formatBedCode(booking), formatKeyDate(booking)),
      )}
      leading={<Avatar name={booking.tenantName} />}
      trailing={
        <>
          <Text variant="bodyStrong">{formatAmount(booking.rent)}</Text>
          <BookingStatusBadge status={booking.status} />
        </>
      }
      onPress={() => router.navigate(`/bookings/${booking.id}`)}
    />
  );
}
