import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';

import { useAppForm, type AppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxActions } from '@/offline/useOutbox';
import { getToday } from '@/utils/dates';
import { formatAmount, formatAmountInput, toDecimal, toPaise } from '@/utils/money';

import {
  ALL_DUES,
  allocatePayment,
  getDefaultTarget,
  getTargetDues,
  sumPayable,
  type PayableDue,
} from '../paymentAllocation';
import { paymentEntity, sumPayments, type Payer, type PaymentPayload } from '../paymentEntity';
import {
  createPaymentSchema,
  type PaymentFormInput,
  type PaymentFormOutput,
} from '../paymentSchema';

/** The draft's own due if it has exactly one that is still payable, otherwise all dues. */
function getDraftTarget({ payments }: PaymentPayload, payableDues: PayableDue[]): string {
  const dueId = payments.length === 1 ? payments[0]?.dueId : undefined;
  return payableDues.find(({ due }) => due.id === dueId)?.due.id ?? ALL_DUES;
}

function getInitialValues(
  targetDues: PayableDue[],
  draft: PaymentPayload | undefined,
): PaymentFormInput {
  const draftPayment = draft?.payments[0];
  return {
    amount: formatAmountInput(draft ? sumPayments(draft.payments) : sumPayable(targetDues)),
    mode: draftPayment?.mode ?? 'upi',
    paidOn: draftPayment?.paidOn ?? getToday(),
    reference: draftPayment?.reference ?? '',
  };
}

function buildPayload(
  payer: Payer,
  targetDues: PayableDue[],
  { amount, ...details }: PaymentFormOutput,
): PaymentPayload {
  const { bookingId, propertyId, tenantName, roomNumber, bedLabel } = payer;
  const allocations = allocatePayment(toPaise(amount), targetDues).filter(({ paise }) => paise > 0);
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
  payableDues: PayableDue[];
  /** Replaces the default target, which is the oldest unpaid rent. */
  initialDueId?: string;
  /** The rejected item that this form edits. */
  draftItem?: OutboxItem<PaymentPayload>;
  onSaved(): void;
}

export interface PaymentFormState {
  form: AppForm<PaymentFormInput>;
  payableDues: PayableDue[];
  /** A due id or `ALL_DUES`. */
  target: string;
  /** `payablePaise` becomes the amount, unless the user entered one. */
  selectTarget(target: string, payablePaise: number): void;
}

/** Only the user changes the amount. New data can make it invalid, but never replaces it. */
export function usePaymentForm(options: PaymentFormOptions): PaymentFormState {
  const { payer, payableDues, initialDueId, draftItem, onSaved } = options;
  const { enqueueItem, replaceItem } = useOutboxActions();
  const draft = draftItem?.payload;
  const [target, setTarget] = useState(
    draft ? getDraftTarget(draft, payableDues) : (initialDueId ?? getDefaultTarget(payableDues)),
  );
  const targetDues = getTargetDues(payableDues, target);
  const form = useAppForm({
    schema: createPaymentSchema(sumPayable(targetDues)),
    defaultValues: getInitialValues(targetDues, draft),
    saveValues: (values) => {
      const payload = buildPayload(payer, targetDues, values);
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

  function selectTarget(nextTarget: string, payablePaise: number) {
    setTarget(nextTarget);
    form.clearErrors('amount');
    if (!draft && !form.getFieldState('amount').isDirty) {
      form.resetField('amount', { defaultValue: formatAmountInput(payablePaise) });
    }
  }

  return { form, payableDues, target, selectTarget };
}
