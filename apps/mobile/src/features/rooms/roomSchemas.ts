import { z } from 'zod';

import { amountSchema, createIntegerSchema, createTextSchema } from '@/utils/fieldSchemas';

export const MAX_BEDS_PER_ROOM = 8;

export const roomSchema = z.object({
  number: createTextSchema(20),
  floor: createIntegerSchema(-5, 200),
});

export const newRoomSchema = roomSchema.extend({
  sharing: createIntegerSchema(1, MAX_BEDS_PER_ROOM),
  monthlyRent: amountSchema,
});

export const bedSchema = z.object({ label: createTextSchema(20), monthlyRent: amountSchema });
