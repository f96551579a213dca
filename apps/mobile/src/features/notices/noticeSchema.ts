import { t } from 'i18next';
import { z } from 'zod';

import { selectionSchema } from '@/utils/fieldSchemas';

export const noticeSchema = z
  .object({ bookingId: selectionSchema, noticeDate: z.string(), exitDate: z.string() })
  .refine(({ noticeDate, exitDate }) => exitDate >= noticeDate, {
    path: ['exitDate'],
    error: () => t('notices.exitBeforeNotice'),
  });

export type NoticeFormInput = z.input<typeof noticeSchema>;
