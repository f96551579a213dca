import type { BedResponse, PropertyResponse, RoomResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField, PhoneField, TextField } from '@/components/forms/TextField';
import { useAppForm, type AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showSuccessToast } from '@/components/overlays/toastStore';
import type { BookingFormInput } from '@/features/bookings/bookingSchema';
import { BedField } from '@/features/bookings/components/BedField';
import { getToday } from '@/utils/dates';
import { toAmountInput } from '@/utils/money';

import { existingTenantSchema } from '../existingTenantSchemas';
import { useAddExistingTenantMutation } from '../hooks/existingTenantQueries';
import { FirstBillingField } from './FirstBillingField';
import { TenantKindControl, type TenantKind } from './TenantKindControl';

const SHARED_FIELD_NAMES = ['tenantName', 'tenantPhone', 'bedId', 'rent'] as const;

interface ExistingTenantFormProps {
  property: PropertyResponse;
  rooms: RoomResponse[];
  /** The "New tenant" form. Input in the fields that both forms have moves between them. */
  bookingForm: AppForm<BookingFormInput>;
  onKindChange(kind: TenantKind): void;
}

export function ExistingTenantForm(props: ExistingTenantFormProps) {
  const { property, rooms, bookingForm, onKindChange } = props;
  const { t } = useTranslation();
  const addMutation = useAddExistingTenantMutation();
  const { tenantName, tenantPhone, bedId, rent, checkInDate } = bookingForm.getValues();

  const form = useAppForm({
    schema: existingTenantSchema,
    defaultValues: {
      tenantName,
      tenantPhone,
      bedId,
      rent,
      checkInDate: checkInDate < getToday() ? checkInDate : '',
      advanceHeld: '',
      outstandingAmount: '',
      firstBillingPeriod: '',
    },
    saveValues: (values) => addMutation.mutateAsync(values),
    onSaved: (booking) => {
      showSuccessToast(t('existingTenants.saved'));
      router.replace(`/bookings/${booking.id}`);
    },
  });
  const { isDirty, confirmDiscard } = form.isDirty ? form : bookingForm;

  function handleKindChange(kind: TenantKind) {
    for (const name of SHARED_FIELD_NAMES) {
      bookingForm.setValue(name, form.getValues(name), { shouldDirty: true });
    }
    onKindChange(kind);
  }

  function handleBedSelection(bed: BedResponse) {
    if (!form.getFieldState('rent').isDirty && !bookingForm.getFieldState('rent').isDirty) {
      form.resetField('rent', { defaultValue: toAmountInput(bed.monthlyRent) });
    }
    if (bed.status === 'vacant') {
      form.clearErrors('bedId');
    } else {
      form.setError('bedId', { message: t('bookings.bedNotAvailable') });
    }
  }

  return (
    <FormScreen
      form={{ ...form, isDirty, confirmDiscard }}
      title={t('bookings.newBooking')}
      subtitle={property.name}
      toolbar={<TenantKindControl value="existing" onChange={handleKindChange} />}
      submitLabel={t('existingTenants.save')}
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
      <EqualColumns minWidth={150}>
        <BedField
          form={form}
          name="bedId"
          label={t('common.bed')}
          rooms={rooms}
          onSelect={handleBedSelection}
        />
        <DateField
          form={form}
          name="checkInDate"
          label={t('bookings.checkInDate')}
          maximumDate={getToday()}
        />
      </EqualColumns>
      <EqualColumns>
        <AmountField
          form={form}
          name="rent"
          label={t('bookings.monthlyRent')}
          nextField="advanceHeld"
        />
        <AmountField
          form={form}
          name="advanceHeld"
          label={t('bookings.advanceHeld')}
          placeholder="0"
          nextField="outstandingAmount"
        />
        <AmountField
          form={form}
          name="outstandingAmount"
          label={t('existingTenants.outstanding')}
          placeholder="0"
        />
      </EqualColumns>
      <FirstBillingField form={form} name="firstBillingPeriod" rentDueDay={property.rentDueDay} />
      <Text variant="small" color="secondaryText">
        {t('existingTenants.balancesHint')}
      </Text>
    </FormScreen>
  );
}
