import type { BookingResponse, PaymentResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatDueName } from '@/features/payments/dueDisplay';
import { formatBedName } from '@/features/rooms/bedDisplay';
import { formatDate, formatPeriod } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { toPaise } from '@/utils/money';

import type { PrintableDocument } from './documentHtml';

/** Rent always names its year, because a receipt is kept for longer than a screen is read. */
function formatPaidDue({ dueKind, duePeriod, dueDescription }: PaymentResponse): string {
  return dueKind === 'rent' && duePeriod
    ? t('payments.monthRent', { month: formatPeriod(duePeriod) })
    : formatDueName({ kind: dueKind, period: duePeriod, description: dueDescription });
}

/** Returns null for a payment that is not money received, which has no receipt. */
export function buildReceipt(
  payment: PaymentResponse,
  tenant: Pick<BookingResponse, 'tenantName' | 'roomNumber' | 'bedLabel'>,
  issuer: PrintableDocument['issuer'],
): PrintableDocument | null {
  const { mode, receiptNumber, voidedAt, voidReason } = payment;
  if (mode === 'opening_balance' || mode === 'advance_adjustment') {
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
      { label: t('documents.receipt.number'), value: String(receiptNumber) },
      { label: t('documents.receipt.paidOn'), value: formatDate(payment.paidOn) },
      { label: t('documents.receipt.receivedFrom'), value: tenant.tenantName },
      { label: t('common.bed'), value: formatBedName(tenant) },
      { label: t('payments.paidBy'), value: t(`payments.modes.${mode}`) },
      { label: t('documents.receipt.reference'), value: payment.reference },
      { label: t('documents.receipt.recordedBy'), value: payment.recordedByName },
    ],
    lines: [{ label: formatPaidDue(payment), paise }],
    total: {
      label: t(voidedAt ? 'documents.receipt.voidedTotal' : 'documents.receipt.total'),
      paise,
    },
  };
}
