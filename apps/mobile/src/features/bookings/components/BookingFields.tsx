import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '@/components/forms/ContactFields';
import { DateField } from '@/components/forms/DateField';
import { AmountField } from '@/components/forms/TextField';
import type { AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { getToday, shiftDate } from '@/utils/dates';

import { MAX_CHECK_IN_OFFSET_DAYS, type BookingFormInput } from '../bookingSchema';
import { CheckInSummary } from './CheckInSummary';

interface BookingFieldsProps {
  form: AppForm<BookingFormInput>;
  propertyId: string;
  bedField?: ReactNode;
}

export function BookingFields({ form, propertyId, bedField }: BookingFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <ContactFields
        form={form}
        nameLabel={t('bookings.tenantName')}
        nameField="tenantName"
        phoneField="tenantPhone"
      />
      <EqualColumns minWidth={150}>
        {bedField}
        <DateField
          form={form}
          name="checkInDate"
          label={t('bookings.checkInDate')}
          minimumDate={shiftDate(getToday(), -MAX_CHECK_IN_OFFSET_DAYS)}
          maximumDate={shiftDate(getToday(), MAX_CHECK_IN_OFFSET_DAYS)}
        />
      </EqualColumns>
      <EqualColumns>
        <AmountField
          form={form}
          name="rent"
          label={t('bookings.monthlyRent')}
          nextField="advance"
        />
        <AmountField form={form} name="advance" label={t('payments.advance')} />
      </EqualColumns>
      <CheckInSummary form={form} propertyId={propertyId} />
    </>
  );
}
