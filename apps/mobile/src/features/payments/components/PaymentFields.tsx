import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/controls/FilterChips';
import { Badge } from '@/components/display/Badge';
import { DateField } from '@/components/forms/DateField';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { AmountField, TextField } from '@/components/forms/TextField';
import type { AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { getToday } from '@/utils/dates';
import { formatAmountInput, parseAmount } from '@/utils/money';

import { formatDueName } from '../dueDisplay';
import { PAYMENT_MODES, type PaymentFormInput } from '../hooks/usePaymentForm';
import { ALL_DUES, getTargetDues, sumPayable, type PayableDue } from '../paymentAllocation';
import { PaymentBreakdown } from './PaymentBreakdown';

export function PaymentFields({
  form,
  payableDues,
}: {
  form: AppForm<PaymentFormInput>;
  payableDues: PayableDue[];
}) {
  const { t } = useTranslation();
  const [target, amount] = useWatch({ control: form.control, name: ['target', 'amount'] });
  const targetDues = getTargetDues(payableDues, target);
  const amountPaise = parseAmount(amount) ?? 0;
  const isFullPayment = amountPaise > 0 && amountPaise === sumPayable(targetDues);

  function selectTarget(nextTarget: string) {
    form.setValue('target', nextTarget);
    form.clearErrors('amount');
    // An amount that the user typed is kept.
    if (isFullPayment && !form.getFieldState('amount').isDirty) {
      form.resetField('amount', {
        defaultValue: formatAmountInput(sumPayable(getTargetDues(payableDues, nextTarget))),
      });
    }
  }

  return (
    <>
      {(payableDues.length > 1 || targetDues.length === 0) && (
        <FilterChips
          options={[
            ...payableDues.map(({ due }) => ({ value: due.id, label: formatDueName(due) })),
            { value: ALL_DUES, label: t('payments.allDues') },
          ]}
          value={target}
          onChange={selectTarget}
        />
      )}
      <PaymentBreakdown targetDues={targetDues} amountPaise={amountPaise} />
      <AmountField
        form={form}
        name="amount"
        label={t('common.amount')}
        isLarge
        trailing={
          isFullPayment && (
            <Badge tone="success" label={t('payments.clears', { count: targetDues.length })} />
          )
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
