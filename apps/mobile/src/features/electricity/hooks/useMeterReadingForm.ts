import type { MeterReadingCreate, MeterResponse } from '@roostdesk/contracts';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAppForm } from '@/components/forms/useAppForm';
import { useFieldDefault } from '@/components/forms/useFieldDefault';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { getToday } from '@/utils/dates';
import { amountOrZeroSchema, amountSchema } from '@/utils/fieldSchemas';
import {
  formatAmount,
  formatAmountInput,
  parseAmount,
  toAmountInput,
  toPaise,
} from '@/utils/money';
import { goBack } from '@/utils/navigation';

import {
  calculateBill,
  formatReading,
  parseReading,
  serializeReading,
  splitEqually,
} from '../electricityCalculations';
import { useCreateMeterReadingMutation } from './meterQueries';

const readingSchema = z
  .string()
  .transform(parseReading)
  .pipe(z.number({ error: () => t('electricity.readingFormat') }))
  .transform(serializeReading);

const meterReadingSchema = z
  .object({
    previousReading: readingSchema,
    reading: readingSchema,
    rate: amountSchema,
    dueDate: z.string(),
    shareByBookingId: z.record(z.string(), amountOrZeroSchema),
  })
  .refine((values) => calculateBill(values) !== null, {
    path: ['reading'],
    error: () => t('electricity.readingTooLow'),
  });

function buildRequestBody(
  { roomId, lastReading, tenants }: MeterResponse,
  { shareByBookingId, ...values }: z.output<typeof meterReadingSchema>,
): MeterReadingCreate {
  const units = t('electricity.unitCount', { count: calculateBill(values)?.unitCount ?? 0 });
  return {
    ...values,
    roomId,
    lastReadingId: lastReading?.id ?? null,
    description: t('electricity.chargeDescription', { units }),
    shares: tenants
      .map(({ bookingId }) => ({ bookingId, amount: shareByBookingId[bookingId] ?? '0' }))
      .filter(({ amount }) => toPaise(amount) > 0),
  };
}

function buildEqualShares({ tenants }: MeterResponse, costPaise: number): Record<string, string> {
  const shares = splitEqually(costPaise, tenants.length);
  return Object.fromEntries(
    tenants.map(({ bookingId }, index) => [
      bookingId,
      shares[index] ? formatAmountInput(shares[index]) : '',
    ]),
  );
}

export function useMeterReadingForm(meter: MeterResponse, suggestedRate: string | undefined) {
  const createMutation = useCreateMeterReadingMutation();
  const savedReading = meter.lastReading ? formatReading(meter.lastReading.reading) : '';
  const defaultRate = suggestedRate ? toAmountInput(suggestedRate) : '';
  const form = useAppForm({
    schema: meterReadingSchema,
    defaultValues: {
      previousReading: savedReading,
      reading: '',
      rate: defaultRate,
      dueDate: getToday(),
      shareByBookingId: buildEqualShares(meter, 0),
    },
    saveValues: (values) => createMutation.mutateAsync(buildRequestBody(meter, values)),
    onSaved: ({ amount }) => {
      showSuccessToast(
        t('electricity.charged', { amount: formatAmount(amount), number: meter.roomNumber }),
      );
      goBack();
    },
  });
  const { control, setValue } = form;
  const [previousReading, reading, rate, shareByBookingId] = useWatch({
    control,
    name: ['previousReading', 'reading', 'rate', 'shareByBookingId'],
  });
  const bill = calculateBill({ previousReading, reading, rate });
  const costPaise = bill?.costPaise ?? 0;

  // A reading that another user saves meanwhile becomes previousReading, so no unit is billed twice.
  useEffect(() => setValue('previousReading', savedReading), [savedReading, setValue]);

  // The form can open on a cached meter, whose rate a later reading has replaced.
  useFieldDefault(form, 'rate', defaultRate);

  const resetShares = () => setValue('shareByBookingId', buildEqualShares(meter, costPaise));
  const resetOutdatedShares = useEffectEvent(resetShares);
  const tenantsKey = meter.tenants.map(({ bookingId }) => bookingId).join();
  useEffect(() => resetOutdatedShares(), [costPaise, tenantsKey]);

  const sharedPaise = meter.tenants.reduce(
    (total, { bookingId }) => total + (parseAmount(shareByBookingId[bookingId] ?? '') ?? 0),
    0,
  );
  const isBelowSavedReading =
    (parseReading(previousReading) ?? Infinity) < (parseReading(savedReading) ?? 0);

  return { form, bill, unsharedPaise: costPaise - sharedPaise, isBelowSavedReading, resetShares };
}
