import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { ContactFields } from '@/components/forms/ContactFields';
import { DateField } from '@/components/forms/DateField';
import { AmountField } from '@/components/forms/TextField';
import type { AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { getToday } from '@/utils/dates';

import type { ExistingTenantFormInput } from '../existingTenantSchemas';
import { FirstBillingField } from './FirstBillingField';

interface ExistingTenantFieldsProps {
  form: AppForm<ExistingTenantFormInput>;
  rentDueDay: number;
  bedField: ReactNode;
}

export function ExistingTenantFields({ form, rentDueDay, bedField }: ExistingTenantFieldsProps) {
  const { t } = useTranslation();
  const checkInDate = useWatch({ control: form.control, name: 'checkInDate' });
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
      <FirstBillingField
        form={form}
        name="firstBillingPeriod"
        rentDueDay={rentDueDay}
        checkInDate={checkInDate}
      />
      <Text variant="small" color="secondaryText">
        {t('existingTenants.balancesHint')}
      </Text>
    </>
  );
}
