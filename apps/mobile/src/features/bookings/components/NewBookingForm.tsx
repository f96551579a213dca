import type { BedResponse, PropertyResponse, RoomResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryGate } from '@/components/states/QueryGate';
import { ExistingTenantForm } from '@/features/existingTenants/components/ExistingTenantForm';
import {
  TenantKindControl,
  type TenantKind,
} from '@/features/existingTenants/components/TenantKindControl';
import { useRoomsQuery } from '@/features/rooms/hooks/roomQueries';
import { getToday } from '@/utils/dates';
import { toAmountInput, toDecimal, toPaise } from '@/utils/money';

import { bookingSchema, calculateFirstRent, type BookingFormInput } from '../bookingSchema';
import { useCreateBookingMutation } from '../hooks/bookingQueries';
import { BedField } from './BedField';
import { BookingFields } from './BookingFields';

interface NewBookingFormProps {
  property: PropertyResponse;
  initialValues: Partial<Pick<BookingFormInput, 'bedId' | 'tenantName' | 'tenantPhone'>>;
}

export function NewBookingForm(props: NewBookingFormProps) {
  const { t } = useTranslation();
  const roomsQuery = useRoomsQuery(props.property.id);

  return (
    <QueryGate
      query={roomsQuery}
      title={t('bookings.newBooking')}
      errorTitle={t('rooms.loadFailed')}
    >
      {(rooms) => <LoadedBookingForm {...props} rooms={rooms} />}
    </QueryGate>
  );
}

function LoadedBookingForm({
  property,
  initialValues,
  rooms,
}: NewBookingFormProps & { rooms: RoomResponse[] }) {
  const { t } = useTranslation();
  const createMutation = useCreateBookingMutation();
  const [tenantKind, setTenantKind] = useState<TenantKind>('new');
  const { bedId = '', tenantName = '', tenantPhone = '' } = initialValues;
  const initialBed = rooms.flatMap((room) => room.beds).find(({ id }) => id === bedId);
  const listedRent = initialBed ? toAmountInput(initialBed.monthlyRent) : '';

  const form = useAppForm({
    schema: bookingSchema,
    defaultValues: {
      bedId,
      tenantName,
      tenantPhone,
      checkInDate: getToday(),
      rent: listedRent,
      advance: listedRent,
      firstRent: 'full',
    },
    saveValues: (values) => {
      const { firstRent, ...booking } = values;
      const firstRentAmount = toDecimal(calculateFirstRent(toPaise(values.rent), values));
      return createMutation.mutateAsync({ ...booking, firstRentAmount });
    },
    onSaved: (booking) => {
      showSuccessToast(t('bookings.saved'));
      router.replace(`/bookings/${booking.id}`);
    },
  });

  function handleBedSelection(bed: BedResponse) {
    for (const name of ['rent', 'advance'] as const) {
      // An amount that the user typed is kept.
      if (!form.getFieldState(name).isDirty) {
        form.resetField(name, { defaultValue: toAmountInput(bed.monthlyRent) });
      }
    }
    if (bed.status === 'vacant') {
      form.clearErrors('bedId');
    } else {
      form.setError('bedId', { message: t('bookings.bedNotAvailable') });
    }
  }

  if (tenantKind === 'existing') {
    return (
      <ExistingTenantForm
        property={property}
        rooms={rooms}
        bookingForm={form}
        onKindChange={setTenantKind}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('bookings.newBooking')}
      subtitle={property.name}
      toolbar={<TenantKindControl value={tenantKind} onChange={setTenantKind} />}
      submitLabel={t('bookings.save')}
    >
      {rooms.length === 0 && (
        <Banner
          tone="info"
          icon="bed-outline"
          message={t('bookings.needsRooms')}
          action={{
            label: t('rooms.addRooms'),
            onPress: () => router.navigate(`/rooms/new?propertyId=${property.id}`),
          }}
        />
      )}
      <BookingFields
        form={form}
        propertyId={property.id}
        bedField={
          <BedField
            form={form}
            name="bedId"
            label={t('common.bed')}
            rooms={rooms}
            onSelect={handleBedSelection}
          />
        }
      />
    </FormScreen>
  );
}
