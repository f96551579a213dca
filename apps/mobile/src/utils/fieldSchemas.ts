/** Zod schemas for typed input. Each takes the field's text and outputs the value for the API. */
import { t } from 'i18next';
import { z } from 'zod';

import { getToday } from './dates';
import { formatPaise, MAX_AMOUNT_PAISE, parseAmount, toDecimal } from './money';
import { parsePhoneNumber } from './phone';
import { normalizeDigits } from './text';

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function createBoundedTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('validation.tooLong', { maxLength }) });
}

export function createTextSchema(maxLength: number) {
  return createBoundedTextSchema(maxLength).min(1, { error: () => t('validation.required') });
}

/** Outputs null for blank input. */
export function createOptionalTextSchema(maxLength: number) {
  return createBoundedTextSchema(maxLength).transform((text) => text || null);
}

export function createIntegerSchema(minimum: number, maximum: number) {
  return z.string().transform((text, context) => {
    const digits = normalizeDigits(text).trim();
    const value = Number(digits);
    if (!/^-?\d+$/.test(digits) || value < minimum || value > maximum) {
      return rejectInput(context, t('validation.integerRange', { minimum, maximum }));
    }
    return value;
  });
}

function createAmountSchema({ isZeroAllowed }: { isZeroAllowed: boolean }) {
  return z.string().transform((text, context) => {
    const paise = text.trim() === '' ? 0 : parseAmount(text);
    if (paise === null) {
      return rejectInput(context, t('validation.amountFormat'));
    }
    if (paise === 0 && !isZeroAllowed) {
      return rejectInput(context, t('validation.amountAboveZero'));
    }
    if (paise > MAX_AMOUNT_PAISE) {
      return rejectInput(
        context,
        t('validation.amountTooLarge', { amount: formatPaise(MAX_AMOUNT_PAISE) }),
      );
    }
    return toDecimal(paise);
  });
}

export const amountSchema = createAmountSchema({ isZeroAllowed: false });

/** Outputs "0.00" for blank input. */
export const amountOrZeroSchema = createAmountSchema({ isZeroAllowed: true });

export const phoneSchema = z
  .string()
  .transform(
    (text, context) => parsePhoneNumber(text) ?? rejectInput(context, t('validation.phone')),
  );

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ error: () => t('validation.email') }));

export const personNameSchema = createTextSchema(80);

export const reasonSchema = createTextSchema(200);

export const selectionSchema = z.string().min(1, { error: () => t('validation.selection') });

export const nonFutureDateSchema = z
  .string()
  .refine((date) => date <= getToday(), { error: () => t('validation.futureDate') });
