import { z } from 'zod';

import { ASSET_CONDITIONS } from '@/features/assets/assetDisplay';
import { createTextSchema } from '@/utils/fieldSchemas';

import { TICKET_STATUSES } from './ticketDisplay';
import type { TicketStatusPayload } from './ticketEntities';

export const commentSchema = z.object({ body: createTextSchema(2000) });

export const statusChangeSchema = z
  .object({ status: z.enum(TICKET_STATUSES), assetCondition: z.enum(['', ...ASSET_CONDITIONS]) })
  .transform(({ status, assetCondition }) =>
    status === 'resolved' && assetCondition ? { status, assetCondition } : { status },
  );

export type StatusChangeInput = z.input<typeof statusChangeSchema>;

export function canSetAssetCondition({ kind, assetName }: TicketStatusPayload['ticket']): boolean {
  return kind === 'reactive' && assetName !== null;
}
