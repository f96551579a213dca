import type { BookingResponse } from '@roostdesk/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Avatar } from '@/components/display/Avatar';
import { Text } from '@/components/display/Text';
import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { RowGroup } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryContent } from '@/components/states/QueryView';
import {
  formatBedCode,
  formatBedName,
  formatTenantAndBed,
  type BedLocation,
} from '@/features/rooms/bedDisplay';
import { useRoomsQuery } from '@/features/rooms/hooks/roomQueries';
import { selectionSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';

import { BedField } from '../components/BedField';
import { BookingGate } from '../components/BookingGate';
import { useSwapBedsMutation, useTransferBedMutation } from '../hooks/bookingQueries';

export function TransferBedScreen() {
  const { t } = useTranslation();

  return (
    <BookingGate title={t('transfers.title')}>
      {(booking) => <TransferForm booking={booking} />}
    </BookingGate>
  );
}

function TransferForm({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const roomsQuery = useRoomsQuery(booking.propertyId);
  const transferMutation = useTransferBedMutation(booking.id);
  const swapMutation = useSwapBedsMutation(booking.id);

  const rooms = (roomsQuery.data ?? []).map((room) => ({
    ...room,
    beds: room.beds.filter(({ id }) => id !== booking.bedId),
  }));
  const beds = rooms.flatMap((room) =>
    room.beds.map((bed) => ({ ...bed, roomNumber: room.number, bedLabel: bed.label })),
  );
  const findBed = (bedId: string) => beds.find(({ id }) => id === bedId);
  // A swap with a tenant who has left the chosen bed would take that tenant's new bed.
  const findSwapBookingId = (bedId: string, otherBookingId: string | null) =>
    findBed(bedId)?.bookingId === otherBookingId ? otherBookingId : null;

  const form = useAppForm({
    schema: z.object({
      bedId: selectionSchema.refine((bedId) => findBed(bedId)?.status !== 'blocked', {
        error: t('bookings.bedNotAvailable'),
      }),
      // Set when the bed is chosen, so that a bed booked in the meantime is refused, not swapped.
      otherBookingId: z.string().nullable(),
    }),
    defaultValues: { bedId: '', otherBookingId: null },
    saveValues: ({ bedId, otherBookingId }) => {
      const swapBookingId = findSwapBookingId(bedId, otherBookingId);
      return swapBookingId
        ? swapMutation.mutateAsync(swapBookingId)
        : transferMutation.mutateAsync(bedId);
    },
    onSaved: (movedBooking) => {
      showSuccessToast(
        t('transfers.moved', { name: booking.tenantName, bed: formatBedName(movedBooking) }),
      );
      goBack();
    },
  });
  const [bedId, otherBookingId] = useWatch({
    control: form.control,
    name: ['bedId', 'otherBookingId'],
  });
  const newBed = findBed(bedId);
  const isSwap = findSwapBookingId(bedId, otherBookingId) !== null;

  return (
    <FormScreen
      form={form}
      title={t('transfers.title')}
      subtitle={formatTenantAndBed(booking)}
      submitLabel={t(isSwap ? 'transfers.swap' : 'transfers.move')}
    >
      <QueryContent query={roomsQuery} errorTitle={t('rooms.loadFailed')} isInline>
        {() => (
          <BedField
            form={form}
            name="bedId"
            label={t('transfers.newBed')}
            hint={t('transfers.bedHint')}
            rooms={rooms}
            onSelect={(bed) => {
              form.setValue('otherBookingId', bed.bookingId);
              void form.trigger('bedId');
            }}
          />
        )}
      </QueryContent>
      {newBed && newBed.status !== 'blocked' && (
        <>
          <RowGroup>
            <TransferRow name={booking.tenantName} from={booking} to={newBed} />
            {isSwap && newBed.tenantName ? (
              <TransferRow name={newBed.tenantName} from={newBed} to={booking} />
            ) : null}
          </RowGroup>
          <Text variant="small" color="secondaryText">
            {t('transfers.rentUnchanged')}
          </Text>
        </>
      )}
    </FormScreen>
  );
}

function TransferRow({ name, from, to }: { name: string; from: BedLocation; to: BedLocation }) {
  const { t } = useTranslation();
  const route = t('transfers.route', { from: formatBedCode(from), to: formatBedCode(to) });

  return <ListRow title={name} subtitle={route} leading={<Avatar name={name} />} />;
}
