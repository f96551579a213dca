import type { BookingResponse, PaymentResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatPaidDueName, formatPaymentMode } from '@/features/payments/paymentDisplay';
import { formatBedName } from '@/features/rooms/bedDisplay';
import { formatDate, formatPeriod } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { toPaise } from '@/utils/money';

import type { PrintableDocument } from './documentHtml';

/** Rent always names its year, because a receipt is kept for longer than a screen is read. */
function formatReceiptItem(payment: PaymentResponse): string {
  return payment.dueKind === 'rent' && payment.duePeriod
    ? t('payments.monthRent', { month: formatPeriod(payment.duePeriod) })
    : formatPaidDueName(payment);
}

/** Returns null for a payment that is not money received, which has no receipt. */
export function buildReceipt(
  payment: PaymentResponse,
  tenant: Pick<BookingResponse, 'tenantName' | 'roomNumber' | 'bedLabel'>,
  issuer: PrintableDocument['issuer'],
): PrintableDocument | null {
  const { receiptNumber, voidedAt, voidReason } = payment;
  if (receiptNumber === null) {
    return null;
  }
  const paise = toPaise(payment.amount);
  return {
    fileName: t('documents.receipt.fileName', { number: receiptNumber }),
    title: t('documents.receipt.title'),
    issuer,
    warning: voidedAt
      ? t('documents.receipt.voided', {
          date: formatDate(toIndiaDate(voidedAt)),
          reason: voidReason,
        })
      : undefined,
    facts: [
      { label: t('corrections.receiptNumber'), value: String(receiptNumber) },
      { label: t('documents.receipt.paidOn'), value: formatDate(payment.paidOn) },
      { label: t('documents.receipt.receivedFrom'), value: tenant.tenantName },
      { label: t('common.bed'), value: formatBedName(payment.previousBed ?? tenant) },
      { label: t('payments.paidBy'), value: formatPaymentMode(payment.mode) },
      { label: t('corrections.referenceNumber'), value: payment.reference },
      { label: t('corrections.recordedBy'), value: payment.recordedByName },
    ],
    lines: [{ label: formatReceiptItem(payment), paise }],
    total: {
      label: t(voidedAt ? 'documents.receipt.voidedTotal' : 'documents.receipt.total'),
      paise,
    },
  };
}
