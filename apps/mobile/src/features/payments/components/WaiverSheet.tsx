import type { DueResponse } from '@roostdesk/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/FormSheet';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { reasonSchema } from '@/utils/fieldSchemas';
import { formatAmount, formatAmountInput, formatPaise, parseAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { formatDueName } from '../dueDisplay';
import { useWaiveDueMutation } from '../hooks/dueQueries';
import type { Payer } from '../paymentEntity';
import { createPayableAmountSchema } from '../paymentSchema';

interface WaiverSheetProps {
  due: DueResponse;
  payer: Payer;
  /** The balance of `due`, less its pending payments. */
  maxPaise: number;
  onClose(): void;
}

export function WaiverSheet({ due, payer, maxPaise, onClose }: WaiverSheetProps) {
  const { t } = useTranslation();
  const waiveMutation = useWaiveDueMutation(due.id);
  const form = useAppForm({
    schema: z.object({ amount: createPayableAmountSchema(maxPaise), reason: reasonSchema }),
    defaultValues: { amount: formatAmountInput(maxPaise), reason: '' },
    saveValues: waiveMutation.mutateAsync,
    onSaved: (_due, { amount }) => {
      showSuccessToast(
        t('corrections.waived', { amount: formatAmount(amount), name: payer.tenantName }),
      );
      onClose();
    },
  });
  const amountPaise = parseAmount(useWatch({ control: form.control, name: 'amount' }));

  return (
    <FormSheet
      form={form}
      title={t('corrections.waiveTitle')}
      subtitle={joinDetails(payer.tenantName, formatDueName(due))}
      submitLabel={
        amountPaise
          ? t('corrections.waiveAmount', { amount: formatPaise(amountPaise) })
          : t('corrections.waive')
      }
      isDestructive
      onClose={onClose}
    >
      <AmountField
        form={form}
        name="amount"
        label={t('common.amount')}
        hint={t('corrections.waiveHint')}
        nextField="reason"
        isLarge
      />
      <TextField form={form} name="reason" label={t('common.reason')} />
    </FormSheet>
  );
}
