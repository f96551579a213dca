import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { FilterChips } from '@/components/controls/FilterChips';
import { Badge } from '@/components/display/Badge';
import { DateField } from '@/components/forms/DateField';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { AmountField, TextField } from '@/components/forms/TextField';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { getToday } from '@/utils/dates';
import { parseAmount } from '@/utils/money';

import { formatDueName } from '../dueDisplay';
import type { PaymentFormState } from '../hooks/usePaymentForm';
import { ALL_DUES, getTargetDues, sumPayable } from '../paymentAllocation';
import { PAYMENT_MODES } from '../paymentSchema';
import { PaymentBreakdown } from './PaymentBreakdown';

/** With a narrower screen or a longer amount, a badge inside the field would cover digits. */
const BADGE_LIMITS = { minScreenWidth: 356, maxAmountLength: 6 };

export function PaymentFields({ form, payableDues, target, selectTarget }: PaymentFormState) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const amount = useWatch({ control: form.control, name: 'amount' });
  const targetDues = getTargetDues(payableDues, target);
  const amountPaise = parseAmount(amount) ?? 0;
  const isFullPayment = amountPaise > 0 && amountPaise === sumPayable(targetDues);
  const fullPaymentNote = isFullPayment
    ? t('payments.clears', { count: targetDues.length })
    : undefined;
  const canFitBadge =
    width / fontScale >= BADGE_LIMITS.minScreenWidth &&
    amount.length <= BADGE_LIMITS.maxAmountLength;
  const hasOtherTarget = payableDues.length > Math.min(targetDues.length, 1);

  return (
    <>
      {hasOtherTarget && (
        <FilterChips
          options={[
            { value: ALL_DUES, label: t('payments.allDues') },
            ...payableDues.map(({ due }) => ({ value: due.id, label: formatDueName(due) })),
          ]}
          value={target}
          onChange={(value) => selectTarget(value, sumPayable(getTargetDues(payableDues, value)))}
        />
      )}
      <PaymentBreakdown targetDues={targetDues} amountPaise={amountPaise} />
      <AmountField
        form={form}
        name="amount"
        label={t('common.amount')}
        isLarge
        hint={canFitBadge ? undefined : fullPaymentNote}
        trailing={
          canFitBadge && fullPaymentNote && <Badge tone="success" label={fullPaymentNote} />
        }
      />
      <SegmentedField
        form={form}
        name="mode"
        label={t('payments.paidBy')}
        options={PAYMENT_MODES.map((value) => ({ value, label: t(`payments.modes.${value}`) }))}
      />
      <EqualColumns minWidth={136}>
        <DateField form={form} name="paidOn" label={t('common.date')} maximumDate={getToday()} />
        <TextField
          form={form}
          name="reference"
          label={t('payments.reference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </EqualColumns>
    </>
  );
}
