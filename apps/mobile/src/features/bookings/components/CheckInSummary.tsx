import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SummaryLine } from '@/components/display/SummaryLine';
import { Text } from '@/components/display/Text';
import { SegmentedField } from '@/components/forms/SegmentedField';
import type { AppForm } from '@/components/forms/useAppForm';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { useScope } from '@/session/scope';
import { formatMonth, formatShortDate } from '@/utils/dateFormat';
import { shiftPeriod, toPeriod } from '@/utils/dates';
import { formatPaise, parseAmount } from '@/utils/money';

import { calculateFirstRent, type BookingFormInput } from '../bookingSchema';
import { countRemainingDays, getRentDueDate } from '../rentCalculations';

/** The choice of full or prorated first rent, and what the tenant will owe at check-in. */
export function CheckInSummary({
  form,
  propertyId,
}: {
  form: AppForm<BookingFormInput>;
  propertyId: string;
}) {
  const { t } = useTranslation();
  const property = useScope().getProperty(propertyId);
  const [rent, advance, checkInDate, firstRent] = useWatch({
    control: form.control,
    name: ['rent', 'advance', 'checkInDate', 'firstRent'],
  });

  const rentPaise = parseAmount(rent);
  if (!rentPaise || !property) {
    return null;
  }
  const advancePaise = parseAmount(advance) ?? 0;
  const proratedPaise = calculateFirstRent(rentPaise, { checkInDate, firstRent: 'prorated' });
  const firstRentPaise = calculateFirstRent(rentPaise, { checkInDate, firstRent });
  const month = formatMonth(checkInDate);
  const nextRentDate = getRentDueDate(shiftPeriod(toPeriod(checkInDate), 1), property.rentDueDay);

  return (
    <>
      {proratedPaise !== rentPaise && (
        <SegmentedField
          form={form}
          name="firstRent"
          label={t('bookings.rentForMonth', { month })}
          options={[
            { value: 'full', label: t('bookings.fullMonth', { amount: formatPaise(rentPaise) }) },
            {
              value: 'prorated',
              label: t('bookings.proratedDays', {
                count: countRemainingDays(checkInDate),
                amount: formatPaise(proratedPaise),
              }),
            },
          ]}
        />
      )}
      <Card>
        <SummaryLine label={t('payments.advance')} value={formatPaise(advancePaise)} />
        <SummaryLine
          label={t('payments.monthRent', { month })}
          value={formatPaise(firstRentPaise)}
        />
        <Divider />
        <SummaryLine
          isTotal
          label={t('bookings.dueAtCheckIn')}
          value={formatPaise(advancePaise + firstRentPaise)}
        />
      </Card>
      <Text variant="small" color="secondaryText">
        {t('bookings.nextRent', {
          amount: formatPaise(rentPaise),
          date: formatShortDate(nextRentDate),
        })}
      </Text>
    </>
  );
}
