import { t } from 'i18next';
import { z } from 'zod';

import { photoSchema } from '@/features/photos/photoSchema';
import { optionalIdSchema } from '@/features/work/workSchemas';
import { createOptionalTextSchema, createTextSchema } from '@/utils/fieldSchemas';

import { parseTaskType } from './taskTypes';

export const RECURRENCES = ['none', 'daily', 'weekly', 'monthly'] as const;
export const LOCATIONS = ['rooms', 'asset', 'commonAreas'] as const;
export const EDIT_SCOPES = ['task', 'series'] as const;

export type EditScope = (typeof EDIT_SCOPES)[number];

const taskFields = {
  type: createTextSchema(80).transform(parseTaskType),
  assetId: optionalIdSchema,
  assigneeId: optionalIdSchema,
  dueDate: z.string(),
  recurrence: z.enum(RECURRENCES),
};

export const scheduleSchema = z
  .object({
    ...taskFields,
    location: z.enum(LOCATIONS),
    roomIds: z.array(z.string()),
  })
  .refine(({ location, roomIds }) => location !== 'rooms' || roomIds.length > 0, {
    path: ['roomIds'],
    error: () => t('tasks.roomsRequired'),
  })
  .refine(({ location, assetId }) => location !== 'asset' || Boolean(assetId), {
    path: ['assetId'],
    error: () => t('validation.selection'),
  })
  .transform(({ location, roomIds, assetId, ...values }) => ({
    ...values,
    roomIds: location === 'rooms' ? roomIds : [],
    assetId: location === 'asset' ? assetId : null,
  }));

export const editSchema = z.object({
  ...taskFields,
  roomId: optionalIdSchema,
  scope: z.enum(EDIT_SCOPES),
});

export const reassignSchema = editSchema.pick({ assigneeId: true, scope: true });

export const completionSchema = z.object({
  note: createOptionalTextSchema(1000),
  photo: photoSchema,
});
