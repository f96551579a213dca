import type { BookingResponse } from '@roostdesk/contracts';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField, PhoneField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { formatBedName } from '@/features/rooms/bedDisplay';
import { amountSchema } from '@/utils/fieldSchemas';
import { toAmountInput, toDecimal, toPaise } from '@/utils/money';
import { goBack } from '@/utils/navigation';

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
      {(booking) =>
        booking.status === 'reserved' ? (
          <ReservedBookingForm booking={booking} />
        ) : (
          <CheckedInBookingForm booking={booking} />
        )
      }
    </BookingGate>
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
      rent: toAmountInput(booking.rent),
      advance: toAmountInput(booking.advance),
      firstRent: savedFirstRent,
    },
    saveValues: (values) => {
      const { bedId, firstRent, ...changes } = values;
      const hasSameRentTerms =
        firstRent === savedFirstRent &&
        values.rent === booking.rent &&
        values.checkInDate === booking.checkInDate;
      const firstRentAmount = hasSameRentTerms
        ? booking.firstRentAmount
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
    defaultValues: { ...booking, rent: toAmountInput(booking.rent) },
    saveValues: updateMutation.mutateAsync,
    onSaved: closeSavedForm,
  });

  return (
    <FormScreen
      form={form}
      title={t('bookings.edit')}
      subtitle={formatBedName(booking)}
      submitLabel={t('common.saveChanges')}
    >
      <TextField
        form={form}
        name="tenantName"
        label={t('bookings.tenantName')}
        autoCapitalize="words"
        autoCorrect={false}
        nextField="tenantPhone"
      />
      <PhoneField form={form} name="tenantPhone" label={t('common.phone')} />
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
