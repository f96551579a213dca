import { normalizeDigits } from './text';

export const PAISE_PER_RUPEE = 100;
export const MAX_AMOUNT_PAISE = 1_00_00_000 * PAISE_PER_RUPEE;

const CURRENCY_MARKS = /^(?:₹|rs\.?|inr)\s*|\s*\/-$/gi;
// The last comma group must have three digits, so "9,50" is rejected and never read as 950.
const TYPED_AMOUNT = /^(?:\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.\d{0,2})?$/;

/** Converts an API decimal string to integer paise. */
export function toPaise(amount: string): number {
  return Math.round(Number(amount) * PAISE_PER_RUPEE);
}

/** Converts integer paise to an API decimal string. */
export function toDecimal(paise: number): string {
  return (paise / PAISE_PER_RUPEE).toFixed(2);
}

/** Returns the total of API decimal strings, in paise. */
export function sumAmounts(amounts: string[]): number {
  return amounts.reduce((total, amount) => total + toPaise(amount), 0);
}

/** Parses an amount as people type it. Returns paise, or null if `text` is invalid or ambiguous. */
export function parseAmount(text: string): number | null {
  const digits = normalizeDigits(text).trim().replace(CURRENCY_MARKS, '');
  return TYPED_AMOUNT.test(digits) ? toPaise(digits.replace(/[, ]/g, '')) : null;
}

/** Formats non-negative paise with Indian digit grouping and no symbol, as an input shows it. */
export function formatAmountInput(paise: number): string {
  return toDecimal(paise)
    .replace(/\B(?=(?:\d{2})*\d{3}\.)/g, ',')
    .replace(/\.00$/, '');
}

/** Converts an API decimal string to the text of an amount field. */
export function toAmountInput(amount: string): string {
  return formatAmountInput(toPaise(amount));
}

export function formatPaise(paise: number): string {
  return `${paise < 0 ? '−' : ''}₹${formatAmountInput(Math.abs(paise))}`;
}

export function formatAmount(amount: string): string {
  return formatPaise(toPaise(amount));
}
