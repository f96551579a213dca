import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/display/Avatar';
import { ListRow } from '@/components/lists/ListRow';
import { formatBedName, type BedLocation } from '@/features/rooms/bedDisplay';

interface BookingLinkRowProps {
  tenant: BedLocation & { bookingId: string; tenantName: string };
  trailing?: ReactNode;
}

/** Names the tenant of a payment or a notice, and opens their booking. */
export function BookingLinkRow({ tenant, trailing }: BookingLinkRowProps) {
  return (
    <ListRow
      title={tenant.tenantName}
      subtitle={formatBedName(tenant)}
      leading={<Avatar name={tenant.tenantName} />}
      trailing={trailing}
      hasChevron
      onPress={() => router.navigate(`/bookings/${tenant.bookingId}`)}
    />
  );
}
