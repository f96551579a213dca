import type { PropertyResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryContent } from '@/components/states/QueryView';
import { TenantField } from '@/features/bookings/components/TenantField';
import { useBookingQuery, useBookingsQuery } from '@/features/bookings/hooks/bookingQueries';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { getToday } from '@/utils/dates';
import { amountSchema, createTextSchema, selectionSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';

import { useCreateChargeMutation } from '../hooks/dueQueries';

const chargeSchema = z.object({
  bookingId: selectionSchema,
  description: createTextSchema(200),
  amount: amountSchema,
  dueDate: z.string(),
});

export function NewChargeScreen() {
  const { t } = useTranslation();

  return (
    <PropertyPrompt title={t('payments.addCharge')} permission="manage_payments">
      {(property) => <ChargeForm property={property} />}
    </PropertyPrompt>
  );
}

function ChargeForm({ property }: { property: PropertyResponse }) {
  const { t } = useTranslation();
  const { bookingId = '' } = useLocalSearchParams<{ bookingId?: string }>();
  const bookingsQuery = useBookingsQuery(property.id);
  // A former tenant can be charged only from their own booking.
  const { data: initialBooking } = useBookingQuery(bookingId);
  const formerBookings = initialBooking?.status === 'exited' ? [initialBooking] : [];
  const createMutation = useCreateChargeMutation();
  const form = useAppForm({
    schema: chargeSchema,
    defaultValues: { bookingId, description: '', amount: '', dueDate: getToday() },
    saveValues: createMutation.mutateAsync,
    onSaved: () => {
      showSuccessToast(t('payments.chargeAdded'));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('payments.addCharge')}
      subtitle={property.name}
      submitLabel={t('payments.saveCharge')}
    >
      <QueryContent query={bookingsQuery} errorTitle={t('bookings.loadFailed')} isInline>
        {(bookings) => (
          <TenantField form={form} name="bookingId" bookings={[...bookings, ...formerBookings]} />
        )}
      </QueryContent>
      <TextField
        form={form}
        name="description"
        label={t('payments.chargeDescription')}
        placeholder={t('payments.chargeExample')}
        nextField="amount"
      />
      <EqualColumns minWidth={150}>
        <AmountField form={form} name="amount" label={t('common.amount')} />
        <DateField form={form} name="dueDate" label={t('payments.dueDate')} />
      </EqualColumns>
    </FormScreen>
  );
}
