import type { DueResponse } from '@roostdesk/contracts';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';

import { useAppForm, type AppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxActions } from '@/offline/useOutbox';
import { getToday } from '@/utils/dates';
import { amountSchema, createOptionalTextSchema } from '@/utils/fieldSchemas';
import { formatAmount, formatAmountInput, formatPaise, toDecimal, toPaise } from '@/utils/money';

import {
  ALL_DUES,
  allocatePayment,
  getDefaultTarget,
  getTargetDues,
  sumPayable,
  type PayableDue,
} from '../paymentAllocation';
import { paymentEntity, sumPayments, type Payer, type PaymentPayload } from '../paymentEntity';
import { usePayableDues } from './usePayableDues';

export const PAYMENT_MODES = ['upi', 'cash', 'bank', 'card'] as const;

const paymentSchema = z.object({
  target: z.string(),
  amount: amountSchema,
  mode: z.enum(PAYMENT_MODES),
  paidOn: z
    .string()
    .refine((date) => date <= getToday(), { error: () => t('validation.futureDate') }),
  reference: createOptionalTextSchema(100),
});

export type PaymentFormInput = z.input<typeof paymentSchema>;

function limitToBalance(payableDues: PayableDue[]) {
  return paymentSchema.superRefine(({ target, amount }, context) => {
    const payablePaise = sumPayable(getTargetDues(payableDues, target));
    if (toPaise(amount) > payablePaise) {
      const message = t('payments.exceedsBalance', { amount: formatPaise(payablePaise) });
      context.addIssue({ code: 'custom', path: ['amount'], message });
    }
  });
}

function getInitialValues(
  payableDues: PayableDue[],
  draft: PaymentPayload | undefined,
  initialDueId: string | undefined,
): PaymentFormInput {
  const firstPayment = draft?.payments[0];
  if (!firstPayment) {
    const target = initialDueId ?? getDefaultTarget(payableDues);
    const amount = formatAmountInput(sumPayable(getTargetDues(payableDues, target)));
    return { target, amount, mode: 'upi', paidOn: getToday(), reference: '' };
  }
  const { dueId, mode, paidOn, reference } = firstPayment;
  const keepsTarget =
    draft.payments.length === 1 && payableDues.some(({ due }) => due.id === dueId);
  const amount = formatAmountInput(sumPayments(draft.payments));
  return {
    target: keepsTarget ? dueId : ALL_DUES,
    amount,
    mode,
    paidOn,
    reference: reference ?? '',
  };
}

function buildPayload(
  payer: Payer,
  payableDues: PayableDue[],
  values: z.output<typeof paymentSchema>,
): PaymentPayload {
  const { bookingId, propertyId, tenantName, roomNumber, bedLabel } = payer;
  const { target, amount, ...details } = values;
  const allocations = allocatePayment(toPaise(amount), getTargetDues(payableDues, target)).filter(
    ({ paise }) => paise > 0,
  );
  return {
    payer: { bookingId, propertyId, tenantName, roomNumber, bedLabel },
    payments: allocations.map(({ due, paise }) => ({
      id: randomUUID(),
      dueId: due.id,
      amount: toDecimal(paise),
      ...details,
    })),
    dueNames: allocations.map(({ due: { kind, period, description } }) => ({
      kind,
      period,
      description,
    })),
  };
}

interface PaymentFormOptions {
  payer: Payer;
  /** The unpaid dues of the payer's property. */
  unpaidDues: DueResponse[];
  /** Replaces the default target, which is the oldest unpaid rent. */
  initialDueId?: string;
  /** The rejected item that this form edits. */
  draftItem?: OutboxItem<PaymentPayload>;
  onSaved(): void;
}

export function usePaymentForm({
  payer,
  unpaidDues,
  initialDueId,
  draftItem,
  onSaved,
}: PaymentFormOptions): {
  form: AppForm<PaymentFormInput>;
  payableDues: PayableDue[];
} {
  const { enqueueItem, replaceItem } = useOutboxActions();
  const payableDues = usePayableDues(payer.bookingId, unpaidDues);

  const form = useAppForm({
    schema: limitToBalance(payableDues),
    defaultValues: getInitialValues(payableDues, draftItem?.payload, initialDueId),
    saveValues: (values) => {
      const payload = buildPayload(payer, payableDues, values);
      if (draftItem) {
        replaceItem(draftItem.id, paymentEntity, payload);
      } else {
        enqueueItem(paymentEntity, payload);
      }
    },
    onSaved: (_result, { amount }) => {
      showSuccessToast(
        t('payments.recorded', { amount: formatAmount(amount), name: payer.tenantName }),
      );
      onSaved();
    },
  });

  return { form, payableDues };
}
