import { z } from 'zod';

import { ASSET_CONDITIONS } from '@/features/assets/assetDisplay';
import { photoSchema } from '@/features/photos/photoSchema';
import { optionalIdSchema } from '@/features/work/workSchemas';
import { createOptionalTextSchema, createTextSchema } from '@/utils/fieldSchemas';

import { TICKET_KINDS, TICKET_PRIORITIES, TICKET_STATUSES } from './ticketDisplay';
import type { TicketStatusPayload } from './ticketEntities';

const MAX_COMMENT_LENGTH = 2000;

export const ticketSchema = z.object({
  kind: z.enum(TICKET_KINDS),
  title: createTextSchema(80),
  description: createOptionalTextSchema(2000).transform((description) => description ?? ''),
  category: z.string(),
  priority: z.enum(TICKET_PRIORITIES),
  roomId: optionalIdSchema,
  assetId: optionalIdSchema,
  assigneeId: optionalIdSchema,
  photo: photoSchema,
});

export type TicketFormInput = z.input<typeof ticketSchema>;

export const assignmentSchema = ticketSchema.pick({ assigneeId: true });

export const commentSchema = z.object({ body: createTextSchema(MAX_COMMENT_LENGTH) });

/** An empty string leaves the asset's condition unchanged. */
const assetConditionSchema = z
  .enum(['', ...ASSET_CONDITIONS])
  .transform((condition) => condition || undefined);

export const resolutionSchema = z.object({
  assetCondition: assetConditionSchema,
  comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
});

export const statusChangeSchema = z
  .object({ status: z.enum(TICKET_STATUSES), assetCondition: assetConditionSchema })
  .transform(({ status, assetCondition }) =>
    status === 'resolved' ? { status, assetCondition } : { status },
  );

export function canSetAssetCondition({ kind, assetName }: TicketStatusPayload['ticket']): boolean {
  return kind === 'reactive' && assetName !== null;
}
