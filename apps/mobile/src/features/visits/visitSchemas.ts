import { t } from 'i18next';
import { z } from 'zod';

import { getToday, toTimestamp, toWallTime } from '@/utils/dates';
import { personNameSchema, phoneSchema } from '@/utils/fieldSchemas';

export const walkInSchema = z.object({
  visitorName: personNameSchema,
  visitorPhone: phoneSchema,
  scheduledAt: z
    .string()
    .refine((wallTime) => wallTime >= getToday(), { error: () => t('visits.walkInBeforeToday') })
    .transform(toTimestamp),
});

export const rescheduleSchema = z.object({
  scheduledAt: z
    .string()
    .refine(isFutureWallTime, { error: () => t('visits.timeNotFuture') })
    .transform(toTimestamp),
});

export function isFutureWallTime(wallTime: string): boolean {
  return wallTime > toWallTime(Date.now());
}
