import type { BookingResponse } from '@roostdesk/contracts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import type { FieldProps } from '@/components/forms/useField';
import { formatBedCode } from '@/features/rooms/bedDisplay';
import { joinDetails } from '@/utils/text';

import { sortByTenantName } from '../bookingOrder';

type TenantFieldProps<TInput extends FieldValues> = Omit<FieldProps<TInput>, 'label'> & {
  bookings: BookingResponse[];
};

/** Holds the id of one of `bookings`. */
export function TenantField<TInput extends FieldValues>({
  bookings,
  ...fieldProps
}: TenantFieldProps<TInput>) {
  const { t } = useTranslation();
  const options = sortByTenantName(bookings).map((booking) => ({
    value: booking.id,
    label: joinDetails(booking.tenantName, formatBedCode(booking)),
  }));

  return <SelectField {...fieldProps} label={t('common.tenant')} options={options} />;
}
