import type { MeterResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { SummaryLine } from '@/components/display/SummaryLine';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField, TextField } from '@/components/forms/TextField';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Section } from '@/components/layout/Section';
import { formatPaise } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { formatReading } from '../electricityCalculations';
import { useMeterReadingForm } from '../hooks/useMeterReadingForm';

interface MeterReadingFormProps {
  meter: MeterResponse;
  suggestedRate: string | undefined;
}

export function MeterReadingForm({ meter, suggestedRate }: MeterReadingFormProps) {
  const { t } = useTranslation();
  const { form, bill, unsharedPaise, isBelowSavedReading, resetShares } = useMeterReadingForm(
    meter,
    suggestedRate,
  );
  const cost = formatPaise(bill?.costPaise ?? 0);
  const hasShareMismatch = bill !== null && unsharedPaise !== 0;
  const mismatchMessage = t(
    unsharedPaise > 0 ? 'electricity.sharesTooLow' : 'electricity.sharesTooHigh',
    { amount: formatPaise(Math.abs(unsharedPaise)) },
  );
  const costLabel = bill
    ? t('electricity.calculation', {
        units: t('electricity.unitCount', { count: bill.unitCount }),
        rate: formatPaise(bill.ratePaise),
      })
    : t('electricity.cost');

  return (
    <FormScreen
      form={hasShareMismatch ? { ...form, submitError: mismatchMessage } : form}
      title={t('electricity.billRoom')}
      subtitle={joinDetails(t('rooms.roomName', { number: meter.roomNumber }), meter.propertyName)}
      submitLabel={
        bill ? t('electricity.chargeAmount', { amount: cost }) : t('electricity.addCharges')
      }
      isSubmitDisabled={hasShareMismatch}
    >
      <EqualColumns minWidth={136}>
        <TextField
          form={form}
          name="previousReading"
          label={t('electricity.previousReading')}
          inputMode="decimal"
          nextField="reading"
        />
        <TextField
          form={form}
          name="reading"
          label={t('electricity.reading')}
          inputMode="decimal"
          nextField="rate"
        />
      </EqualColumns>
      {isBelowSavedReading && meter.lastReading && (
        <Banner
          tone="warning"
          message={t('electricity.alreadyBilled', {
            reading: formatReading(meter.lastReading.reading),
          })}
        />
      )}
      <EqualColumns minWidth={136}>
        <AmountField form={form} name="rate" label={t('electricity.rate')} />
        <DateField form={form} name="dueDate" label={t('payments.dueDate')} />
      </EqualColumns>
      <Section
        title={t('electricity.shares')}
        action={
          bill && meter.tenants.length > 1
            ? { label: t('electricity.splitEqually'), onPress: resetShares }
            : undefined
        }
      >
        <Card>
          <SummaryLine isTotal label={costLabel} value={cost} />
          <Divider />
          {meter.tenants.map(({ bookingId, tenantName, bedLabel }) => (
            <AmountField
              key={bookingId}
              form={form}
              name={`shareByBookingId.${bookingId}`}
              label={t('electricity.shareLabel', { name: tenantName, bed: bedLabel })}
            />
          ))}
        </Card>
      </Section>
    </FormScreen>
  );
}
