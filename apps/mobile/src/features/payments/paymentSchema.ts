import { t } from 'i18next';
import { z } from 'zod';

import { amountSchema, createOptionalTextSchema, nonFutureDateSchema } from '@/utils/fieldSchemas';
import { formatPaise, toPaise } from '@/utils/money';

export const PAYMENT_MODES = ['upi', 'cash', 'bank', 'card'] as const;

/** An amount above 0 and at most `maxPaise`, which is what is still due. */
export function createPayableAmountSchema(maxPaise: number) {
  return amountSchema.refine((amount) => toPaise(amount) <= maxPaise, {
    error: () => t('payments.exceedsBalance', { amount: formatPaise(maxPaise) }),
  });
}

export function createPaymentSchema(maxPaise: number) {
  return z.object({
    amount: createPayableAmountSchema(maxPaise),
    mode: z.enum(PAYMENT_MODES),
    paidOn: nonFutureDateSchema,
    reference: createOptionalTextSchema(100),
  });
}

export type PaymentFormInput = z.input<ReturnType<typeof createPaymentSchema>>;
export type PaymentFormOutput = z.output<ReturnType<typeof createPaymentSchema>>;
