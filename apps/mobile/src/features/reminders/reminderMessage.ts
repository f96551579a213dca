import type { PropertyResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatDueName } from '@/features/payments/dueDisplay';
import { sumPayable, type PayableDue } from '@/features/payments/paymentAllocation';
import { formatShortDate } from '@/utils/dateFormat';
import { getToday, toIndiaDate } from '@/utils/dates';
import { formatPaise } from '@/utils/money';

export const REMINDER_TONES = ['friendly', 'firm'] as const;
export type ReminderTone = (typeof REMINDER_TONES)[number];

interface ReminderContent {
  tenantName: string;
  property: Pick<PropertyResponse, 'name' | 'upiId'>;
  payableDues: PayableDue[];
  tone: ReminderTone;
}

export function buildReminderMessage(content: ReminderContent): string {
  const { tenantName, property, payableDues, tone } = content;
  const dueLines = payableDues.map(({ due, payablePaise }) =>
    t('reminders.text.due', {
      name: formatDueName(due),
      amount: formatPaise(payablePaise),
      date: formatShortDate(due.dueDate),
    }),
  );
  const totalLine = t('reminders.text.total', { amount: formatPaise(sumPayable(payableDues)) });
  const paragraphs = [
    t(`reminders.text.${tone}`, { name: tenantName, property: property.name }),
    [...dueLines, totalLine].join('\n'),
    property.upiId && t('reminders.text.upi', { upiId: property.upiId }),
    t('reminders.text.closing'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** "Reminded today" or "Reminded 6 Jan". */
export function formatReminderDate(openedAt: string): string {
  const date = toIndiaDate(openedAt);
  return date === getToday()
    ? t('reminders.remindedToday')
    : t('reminders.remindedOn', { date: formatShortDate(date) });
}
