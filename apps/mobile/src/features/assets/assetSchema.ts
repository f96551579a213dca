import { z } from 'zod';

import { photoSchema } from '@/features/photos/photoSchema';
import { createOptionalTextSchema, createTextSchema } from '@/utils/fieldSchemas';

import { ASSET_CATEGORIES, ASSET_CONDITIONS } from './assetDisplay';

export const assetSchema = z.object({
  name: createTextSchema(80),
  category: z.enum(ASSET_CATEGORIES),
  condition: z.enum(ASSET_CONDITIONS),
  location: createOptionalTextSchema(80).transform((location) => location ?? ''),
  purchaseDate: z.string().transform((date) => date || null),
  photo: photoSchema,
});

export type AssetFormInput = z.input<typeof assetSchema>;
export type AssetFormValues = z.output<typeof assetSchema>;
