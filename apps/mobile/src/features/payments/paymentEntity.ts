import { recordPaymentBatch, type BalanceResponse, type PaymentCreate } from '@roostdesk/contracts';
import { t } from 'i18next';

import type { OutboxEntity } from '@/offline/outboxTypes';
import { formatPaise, sumAmounts } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { formatDueList, type DueName } from './dueDisplay';

export type Payer = Pick<
  BalanceResponse,
  'bookingId' | 'propertyId' | 'tenantName' | 'roomNumber' | 'bedLabel'
>;

export interface PaymentPayload {
  payer: Payer;
  /** One entry for each due that the amount covers. The server saves all or none. */
  payments: PaymentCreate[];
  dueNames: DueName[];
}

/** Returns the total of `payments`, in paise. */
export function sumPayments(payments: PaymentCreate[]): number {
  return sumAmounts(payments.map(({ amount }) => amount));
}

export const paymentEntity: OutboxEntity<PaymentPayload> = {
  name: 'payment',
  changedTopics: ['ledger'],
  getRecordIds: ({ payments }) => payments.map(({ dueId }) => dueId),
  sendPayload: ({ payments }, options) => recordPaymentBatch({ ...options, body: { payments } }),
  describePayload: ({ payer, payments, dueNames }) => ({
    icon: 'cash-outline',
    title: t('payments.paymentOf', { amount: formatPaise(sumPayments(payments)) }),
    subtitle: joinDetails(payer.tenantName, formatDueList(dueNames)),
  }),
  getEditHref: (item) => `/unsent-changes/payment?itemId=${item.id}`,
};
