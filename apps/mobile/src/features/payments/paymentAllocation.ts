import type { DueResponse, PaymentCreate, UnpaidDueResponse } from '@roostdesk/contracts';

import { toPaise } from '@/utils/money';

import { sumPayments } from './paymentEntity';

/** The payment target that spreads one amount across every payable due. */
export const ALL_DUES = 'all';

/** A due from a row of the balance list has none of the optional amounts. */
type UnpaidDue = UnpaidDueResponse &
  Partial<Pick<DueResponse, 'amount' | 'paidAmount' | 'waivedAmount'>>;

export interface PayableDue {
  due: UnpaidDue;
  /** Queued on this phone and not yet confirmed by the server. */
  pendingPaise: number;
  payablePaise: number;
}

interface Allocation {
  due: UnpaidDue;
  paise: number;
}

function comparePaymentOrder(first: UnpaidDue, second: UnpaidDue): number {
  const advanceOrder = Number(first.kind === 'advance') - Number(second.kind === 'advance');
  return advanceOrder || Date.parse(first.dueDate) - Date.parse(second.dueDate);
}

/** Returns the dues that can still take money, oldest first and the advance last. */
export function getPayableDues(dues: UnpaidDue[], pendingPayments: PaymentCreate[]): PayableDue[] {
  return [...dues]
    .sort(comparePaymentOrder)
    .map((due) => {
      const pendingPaise = sumPayments(pendingPayments.filter(({ dueId }) => dueId === due.id));
      return { due, pendingPaise, payablePaise: toPaise(due.balance) - pendingPaise };
    })
    .filter(({ payablePaise }) => payablePaise > 0);
}

/** The oldest unpaid rent, or else the first payable due. */
export function getDefaultTarget(payableDues: PayableDue[]): string {
  return (payableDues.find(({ due }) => due.kind === 'rent') ?? payableDues[0])?.due.id ?? ALL_DUES;
}

/** `target` is a due id or `ALL_DUES`. */
export function getTargetDues(payableDues: PayableDue[], target: string): PayableDue[] {
  return payableDues.filter(({ due }) => target === ALL_DUES || due.id === target);
}

export function sumPayable(payableDues: PayableDue[]): number {
  return payableDues.reduce((total, { payablePaise }) => total + payablePaise, 0);
}

/** Fills `payableDues` in order with `totalPaise`, which must not exceed their sum. */
export function allocatePayment(totalPaise: number, payableDues: PayableDue[]): Allocation[] {
  const allocations: Allocation[] = [];
  let remainingPaise = totalPaise;
  for (const { due, payablePaise } of payableDues) {
    const paise = Math.min(remainingPaise, payablePaise);
    allocations.push({ due, paise });
    remainingPaise -= paise;
  }
  return allocations;
}
