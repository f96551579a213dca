import type { BookingResponse } from '@roostdesk/contracts';
import i18next from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '@/components/forms/ContactFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { formatBedName } from '@/features/rooms/bedDisplay';
import { amountSchema } from '@/utils/fieldSchemas';
import { toAmountInput, toDecimal, toPaise } from '@/utils/money';
import { goBack } from '@/utils/navigation';
import { formatPhoneNumber } from '@/utils/phone';
import { pickChanges } from '@/utils/pickChanges';

import { isCurrentBooking } from '../bookingFilters';
import { bookingSchema, calculateFirstRent, tenantSchema } from '../bookingSchema';
import { BookingFields } from '../components/BookingFields';
import { BookingGate } from '../components/BookingGate';
import { useUpdateBookingMutation } from '../hooks/bookingQueries';

const checkedInBookingSchema = tenantSchema.extend({ rent: amountSchema });

export function EditBookingScreen() {
  const { t } = useTranslation();

  return (
    <BookingGate title={t('bookings.edit')}>
      {(booking) => <EditBookingForm booking={booking} />}
    </BookingGate>
  );
}

function EditBookingForm(props: { booking: BookingResponse }) {
  // The form edits the booking as it was on opening, so that a live update discards no input.
  const [booking] = useState(props.booking);
  return booking.status === 'reserved' ? (
    <ReservedBookingForm booking={booking} />
  ) : (
    <CheckedInBookingForm booking={booking} />
  );
}

function closeSavedForm() {
  showSuccessToast(i18next.t('bookings.saved'));
  goBack();
}

function ReservedBookingForm({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateBookingMutation(booking.id);
  const savedFirstRent = booking.firstRentAmount === booking.rent ? 'full' : 'prorated';
  const form = useAppForm({
    schema: bookingSchema,
    defaultValues: {
      ...booking,
      tenantPhone: formatPhoneNumber(booking.tenantPhone),
      rent: toAmountInput(booking.rent),
      advance: toAmountInput(booking.advance),
      firstRent: savedFirstRent,
    },
    saveValues: (values) => {
      const { firstRent, ...fields } = values;
      const changes = pickChanges(booking, fields);
      const hasSameBilledDays = firstRent === 'full' || !changes.checkInDate;
      const hasSameRentTerms = firstRent === savedFirstRent && !changes.rent && hasSameBilledDays;
      const firstRentAmount = hasSameRentTerms
        ? undefined
        : toDecimal(calculateFirstRent(toPaise(values.rent), values));
      return updateMutation.mutateAsync({ ...changes, firstRentAmount });
    },
    onSaved: closeSavedForm,
  });

  return (
    <FormScreen
      form={form}
      title={t('bookings.edit')}
      subtitle={formatBedName(booking)}
      submitLabel={t('common.saveChanges')}
    >
      <BookingFields form={form} propertyId={booking.propertyId} />
    </FormScreen>
  );
}

function CheckedInBookingForm({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateBookingMutation(booking.id);
  const form = useAppForm({
    schema: checkedInBookingSchema,
    defaultValues: {
      ...booking,
      tenantPhone: formatPhoneNumber(booking.tenantPhone),
      rent: toAmountInput(booking.rent),
    },
    saveValues: (values) => updateMutation.mutateAsync(pickChanges(booking, values)),
    onSaved: closeSavedForm,
  });

  return (
    <FormScreen
      form={form}
      title={t('bookings.edit')}
      subtitle={formatBedName(booking)}
      submitLabel={t('common.saveChanges')}
    >
      <ContactFields
        form={form}
        nameLabel={t('bookings.tenantName')}
        nameField="tenantName"
        phoneField="tenantPhone"
      />
      {isCurrentBooking(booking) && (
        <AmountField
          form={form}
          name="rent"
          label={t('bookings.monthlyRent')}
          hint={t('bookings.rentChangeHint')}
        />
      )}
    </FormScreen>
  );
}
