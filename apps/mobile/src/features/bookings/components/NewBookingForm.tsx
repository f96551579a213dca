import type { PropertyResponse, RoomResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { FormScreen } from '@/components/forms/FormScreen';
import { QueryGate } from '@/components/states/QueryGate';
import { ExistingTenantFields } from '@/features/existingTenants/components/ExistingTenantFields';
import { TenantKindControl } from '@/features/existingTenants/components/TenantKindControl';
import { useRoomsQuery } from '@/features/rooms/hooks/roomQueries';

import { useNewBookingForms, type BookingPrefill } from '../hooks/useNewBookingForms';
import { BookingFields } from './BookingFields';
import { VacantBedField } from './VacantBedField';

interface NewBookingFormProps {
  property: PropertyResponse;
  initialValues: BookingPrefill;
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
  const { tenantKind, changeTenantKind, newForm, existingForm, submission, applyListedRent } =
    useNewBookingForms(initialValues, rooms);
  const bedFieldProps = { name: 'bedId', rooms, onSelect: applyListedRent } as const;

  return (
    <FormScreen
      form={submission}
      title={t('bookings.newBooking')}
      subtitle={property.name}
      toolbar={<TenantKindControl value={tenantKind} onChange={changeTenantKind} />}
      submitLabel={t(tenantKind === 'new' ? 'bookings.save' : 'existingTenants.save')}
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
      {tenantKind === 'new' ? (
        <BookingFields
          form={newForm}
          propertyId={property.id}
          bedField={<VacantBedField form={newForm} {...bedFieldProps} />}
        />
      ) : (
        <ExistingTenantFields
          form={existingForm}
          rentDueDay={property.rentDueDay}
          bedField={<VacantBedField form={existingForm} {...bedFieldProps} />}
        />
      )}
    </FormScreen>
  );
}
