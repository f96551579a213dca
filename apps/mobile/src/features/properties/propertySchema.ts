import { z } from 'zod';

import { createIntegerSchema, createTextSchema } from '@/utils/fieldSchemas';

export const PROPERTY_TYPES = ['pg', 'hostel', 'coliving'] as const;
export const GENDER_POLICIES = ['male', 'female', 'any'] as const;

export const propertySchema = z.object({
  name: createTextSchema(80),
  type: z.enum(PROPERTY_TYPES),
  city: createTextSchema(80),
  genderPolicy: z.enum(GENDER_POLICIES),
  noticeDays: createIntegerSchema(0, 365),
  rentDueDay: createIntegerSchema(1, 28),
});

export type PropertyFormInput = z.input<typeof propertySchema>;
