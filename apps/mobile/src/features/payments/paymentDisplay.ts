import type { PaymentMode, PaymentResponse, ReceivedPaymentMode } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatRelativeDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { formatDueName } from './dueDisplay';

/** The only void reason that the server writes. Users type the others. */
const CORRECTION_VOID_REASON = 'Advance held was corrected';

/** False for the modes that settle a due without money changing hands. */
export function isReceivedMode(mode: PaymentMode): mode is ReceivedPaymentMode {
  return mode !== 'opening_balance' && mode !== 'advance_adjustment';
}

export function formatPaymentMode(mode: PaymentMode): string {
  return isReceivedMode(mode) ? t(`payments.modes.${mode}`) : t(`corrections.systemModes.${mode}`);
}

/** "UPI · 4 Dec". An opening balance has no date, because the day it was paid is unknown. */
export function formatModeAndDate({ mode, paidOn }: PaymentResponse): string {
  return joinDetails(
    formatPaymentMode(mode),
    mode !== 'opening_balance' && formatRelativeDate(paidOn),
  );
}

export function formatVoidReason(voidReason: string | null): string | null {
  return voidReason === CORRECTION_VOID_REASON ? t('history.advanceHeldCorrected') : voidReason;
}

export function formatPaidDueName(
  payment: Pick<PaymentResponse, 'dueKind' | 'duePeriod' | 'dueDescription'>,
): string {
  const { dueKind: kind, duePeriod: period, dueDescription: description } = payment;
  return formatDueName({ kind, period, description });
}
