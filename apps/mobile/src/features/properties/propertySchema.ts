import { t } from 'i18next';
import { z } from 'zod';

import {
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  selectionSchema,
} from '@/utils/fieldSchemas';

export const PROPERTY_TYPES = ['pg', 'hostel', 'coliving'] as const;
export const GENDER_POLICIES = ['male', 'female', 'any'] as const;

const UPI_ID = /^[a-z0-9._-]{2,}@[a-z][a-z0-9]+$/;

const upiIdSchema = createOptionalTextSchema(100)
  .transform((text) => text?.toLowerCase() ?? null)
  .refine((upiId) => upiId === null || UPI_ID.test(upiId), {
    error: () => t('properties.invalidUpiId'),
  });

export const propertySchema = z.object({
  name: createTextSchema(80),
  type: z.enum(PROPERTY_TYPES),
  city: createTextSchema(80),
  genderPolicy: z.enum(GENDER_POLICIES),
  noticeDays: createIntegerSchema(0, 365),
  rentDueDay: createIntegerSchema(1, 28),
  upiId: upiIdSchema,
  /** Undefined until the owner changes it, since the server refuses it from anyone else. */
  managerCanCompleteExit: z.boolean().optional(),
});

export const transferSchema = z.object({ userId: selectionSchema });

export type PropertyFormInput = z.input<typeof propertySchema>;
