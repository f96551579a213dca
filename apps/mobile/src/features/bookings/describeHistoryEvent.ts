import type { AuditEventResponse, DueKind, PaymentMode } from '@roostdesk/contracts';
import type { Href } from 'expo-router';
import { t } from 'i18next';

import type { IconName } from '@/components/display/Icon';
import type { Tone } from '@/design-system';
import { formatDueName } from '@/features/payments/dueDisplay';
import { formatBedCode } from '@/features/rooms/bedDisplay';
import { formatShortDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { formatAmount, toPaise } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { describeChanges } from './describeChanges';

type Details = AuditEventResponse['details'];
type WaiverCause = 'cancellation' | 'exit' | 'days_not_stayed';

interface HistoryDescription {
  title: string;
  note?: string;
  icon: IconName;
  tone?: Tone;
}

type DescriberByAction = Record<
  string,
  (details: Details, eventDate: string) => HistoryDescription
>;

function formatEventDue({ dueKind, duePeriod, dueDescription }: Details): string {
  return formatDueName({
    kind: dueKind as DueKind,
    period: duePeriod ?? null,
    description: dueDescription ?? null,
  });
}

function describeEdit(title: string, details: Details): HistoryDescription {
  return { icon: 'create-outline', title, note: describeChanges(details) };
}

const BOOKING_DESCRIBERS: DescriberByAction = {
  booking_created: ({ source, rent = '', advance = '' }) => ({
    icon: 'calendar-outline',
    title: t(source === 'online' ? 'history.bookedOnline' : 'history.booked'),
    note: t('history.terms', { rent: formatAmount(rent), advance: formatAmount(advance) }),
  }),
  existing_tenant_added: ({ rent = '', advanceHeld = '' }) => ({
    icon: 'person-add-outline',
    title: t('history.existingTenantAdded'),
    note: t('history.terms', { rent: formatAmount(rent), advance: formatAmount(advanceHeld) }),
  }),
  booking_checked_in: () => ({ icon: 'enter-outline', title: t('history.checkedIn') }),
  bed_transferred: ({
    previousRoomNumber = '',
    previousBedLabel = '',
    roomNumber = '',
    bedLabel = '',
  }) => ({
    icon: 'swap-horizontal',
    title: t('history.moved', {
      from: formatBedCode({ roomNumber: previousRoomNumber, bedLabel: previousBedLabel }),
      to: formatBedCode({ roomNumber, bedLabel }),
    }),
  }),
  booking_cancelled: ({ reason, refund = '' }) => ({
    icon: 'close-circle-outline',
    tone: 'neutral',
    title: t('history.cancelled'),
    note: joinDetails(
      reason,
      toPaise(refund) > 0 && t('history.returned', { amount: formatAmount(refund) }),
    ),
  }),
};

const LEDGER_DESCRIBERS: DescriberByAction = {
  charge_added: ({ amount = '', description }) => ({
    icon: 'receipt-outline',
    tone: 'warning',
    title: t('history.chargeAdded', { amount: formatAmount(amount), description }),
  }),
  rent_due_added: ({ amount = '', ...due }) => ({
    icon: 'receipt-outline',
    tone: 'warning',
    title: t('history.rentAdded', { amount: formatAmount(amount), due: formatEventDue(due) }),
  }),
  payment_recorded: ({ amount = '', mode, paidOn, ...due }, eventDate) => ({
    icon: 'cash-outline',
    tone: 'success',
    title: t(`history.payments.${mode as PaymentMode}`, { amount: formatAmount(amount) }),
    note: joinDetails(
      formatEventDue(due),
      paidOn && paidOn !== eventDate && t('history.paidOn', { date: formatShortDate(paidOn) }),
    ),
  }),
  payment_voided: ({ amount = '', reason, ...due }) => ({
    icon: 'ban-outline',
    tone: 'neutral',
    title: t('history.voided', { amount: formatAmount(amount) }),
    note: joinDetails(formatEventDue(due), reason),
  }),
  due_waived: ({ amount = '', reason, cause, ...due }) => ({
    icon: 'remove-circle-outline',
    tone: 'neutral',
    title: t('history.waived', { amount: formatAmount(amount) }),
    note: joinDetails(
      formatEventDue(due),
      reason ?? t(`history.waiverCauses.${cause as WaiverCause}`),
    ),
  }),
  advance_held_corrected: (details) => describeEdit(t('history.advanceHeldCorrected'), details),
  opening_due_corrected: (details) => describeEdit(t('history.openingDueCorrected'), details),
};

const NOTICE_DESCRIBERS: DescriberByAction = {
  notice_submitted: ({ exitDate = '' }) => ({
    icon: 'document-text-outline',
    tone: 'warning',
    title: t('history.noticeSubmitted', { date: formatShortDate(exitDate) }),
  }),
  notice_updated: (details) => describeEdit(t('history.noticeUpdated'), details),
  notice_approved: () => ({ icon: 'checkmark-circle-outline', title: t('history.noticeApproved') }),
  notice_rejected: ({ reason }) => ({
    icon: 'close-circle-outline',
    tone: 'danger',
    title: t('notices.rejected'),
    note: reason,
  }),
  notice_withdrawn: () => ({
    icon: 'arrow-undo-outline',
    tone: 'neutral',
    title: t('notices.withdrawn'),
  }),
  exit_completed: ({ exitedOn = '', refund = '', outstandingAmount = '' }) => ({
    icon: 'exit-outline',
    title: t('history.exited', { date: formatShortDate(exitedOn) }),
    note:
      toPaise(outstandingAmount) > 0
        ? t('history.leftOwed', { amount: formatAmount(outstandingAmount) })
        : t('history.refunded', { amount: formatAmount(refund) }),
  }),
};

const DESCRIBERS = { ...BOOKING_DESCRIBERS, ...LEDGER_DESCRIBERS, ...NOTICE_DESCRIBERS };

/** `booking_updated`, and any action that only a newer server knows, read as an edit. */
export function describeHistoryEvent(event: AuditEventResponse): HistoryDescription {
  const { action, details, createdAt } = event;
  return (
    DESCRIBERS[action]?.(details, toIndiaDate(createdAt)) ??
    describeEdit(t('history.updated'), details)
  );
}

/** The screen of the payment or notice that the event is about. */
export function getHistoryEventHref({ details }: AuditEventResponse): Href | undefined {
  if (details.paymentId) {
    return `/payments/${details.paymentId}`;
  }
  return details.noticeId ? `/notices/${details.noticeId}` : undefined;
}
