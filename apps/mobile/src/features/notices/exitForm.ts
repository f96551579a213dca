import type { DeductionItem, NoticeResponse } from '@roostdesk/contracts';
import { t } from 'i18next';
import { z } from 'zod';

import { formatMonth } from '@/utils/dateFormat';
import { getToday, toPeriod } from '@/utils/dates';

import type { Proration } from './lastMonthProration';

export const CHECKLIST_ITEMS = ['keysReturned', 'roomInspected', 'belongingsRemoved'] as const;
export const REFUND_MODES = ['upi', 'cash', 'bank'] as const;

export const exitSchema = z.object({
  exitedOn: z.string(),
  checklist: z.record(z.enum(CHECKLIST_ITEMS), z.boolean()),
  enteredDeductions: z.array(z.custom<DeductionItem>()),
  proration: z.custom<Proration | null>(),
  refundMode: z.enum(REFUND_MODES),
});

export type ExitFormValues = z.input<typeof exitSchema>;

export function getInitialExitValues({ exitDate }: NoticeResponse): ExitFormValues {
  return {
    exitedOn: exitDate < getToday() ? exitDate : getToday(),
    checklist: { keysReturned: false, roomInspected: false, belongingsRemoved: false },
    enteredDeductions: [],
    proration: null,
    refundMode: 'upi',
  };
}

/** An accepted proration applies only to the exit date that it was calculated for. */
export function getAppliedProration({ proration, exitedOn }: ExitFormValues): Proration | null {
  return proration?.exitedOn === exitedOn ? proration : null;
}

export function getRentWaiver(values: ExitFormValues): string | undefined {
  const proration = getAppliedProration(values);
  return proration?.kind === 'waiver' ? proration.amount : undefined;
}

/** The entered deductions, followed by the prorated rent if that was accepted. */
export function listDeductions(values: ExitFormValues): DeductionItem[] {
  const proration = getAppliedProration(values);
  if (proration?.kind !== 'deduction') {
    return values.enteredDeductions;
  }
  const description = t('exits.rentForDays', {
    count: proration.stayedDayCount,
    month: formatMonth(toPeriod(proration.exitedOn)),
  });
  return [...values.enteredDeductions, { description, amount: proration.amount }];
}
