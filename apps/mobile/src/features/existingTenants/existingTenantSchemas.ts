import { z } from 'zod';

import { bookingSchema } from '@/features/bookings/bookingSchema';
import { amountOrZeroSchema, selectionSchema } from '@/utils/fieldSchemas';

export const openingBalancesSchema = z.object({
  advanceHeld: amountOrZeroSchema,
  outstandingAmount: amountOrZeroSchema,
});

export const existingTenantSchema = bookingSchema
  .pick({ tenantName: true, tenantPhone: true, bedId: true, rent: true })
  .extend({
    ...openingBalancesSchema.shape,
    checkInDate: selectionSchema,
    firstBillingPeriod: selectionSchema,
  });

export type ExistingTenantFormInput = z.input<typeof existingTenantSchema>;
