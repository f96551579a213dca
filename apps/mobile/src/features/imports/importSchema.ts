import { t } from 'i18next';
import { z } from 'zod';

import type { PickedDocument } from '@/services/types';
import { selectionSchema } from '@/utils/fieldSchemas';

const MAX_FILE_MEGABYTES = 5;

export const importSchema = z.object({
  file: z
    .custom<PickedDocument>(Boolean, { error: () => t('imports.fileRequired'), abort: true })
    .refine(({ byteCount }) => byteCount <= MAX_FILE_MEGABYTES * 1024 * 1024, {
      error: () => t('imports.fileTooLarge', { maximum: MAX_FILE_MEGABYTES }),
    }),
  firstBillingPeriod: selectionSchema,
});

export type ImportInput = z.output<typeof importSchema>;
