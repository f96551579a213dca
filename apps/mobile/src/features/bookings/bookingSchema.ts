import { z } from 'zod';

import { amountSchema, personNameSchema, phoneSchema, selectionSchema } from '@/utils/fieldSchemas';

import { countRemainingDays, prorateRent } from './rentCalculations';

export const MAX_CHECK_IN_OFFSET_DAYS = 90;

export const tenantSchema = z.object({ tenantName: personNameSchema, tenantPhone: phoneSchema });

export const bookingSchema = tenantSchema.extend({
  bedId: selectionSchema,
  checkInDate: z.string(),
  rent: amountSchema,
  advance: amountSchema,
  firstRent: z.enum(['full', 'prorated']),
});

export type BookingFormInput = z.input<typeof bookingSchema>;

/** Returns the rent for the check-in month, in paise. */
export function calculateFirstRent(
  rentPaise: number,
  { firstRent, checkInDate }: Pick<BookingFormInput, 'firstRent' | 'checkInDate'>,
): number {
  return firstRent === 'full'
    ? rentPaise
    : prorateRent(rentPaise, countRemainingDays(checkInDate), checkInDate);
}
