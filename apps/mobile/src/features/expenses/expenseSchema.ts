import { t } from 'i18next';
import { z } from 'zod';

import { getToday } from '@/utils/dates';
import { amountSchema, createOptionalTextSchema, selectionSchema } from '@/utils/fieldSchemas';

export const EXPENSE_CATEGORIES = [
  'food',
  'salaries',
  'building_rent',
  'electricity',
  'water',
  'internet',
  'repairs',
  'supplies',
  'other',
] as const;

export const expenseSchema = z.object({
  amount: amountSchema,
  category: selectionSchema.pipe(z.enum(EXPENSE_CATEGORIES)),
  spentOn: z
    .string()
    .refine((date) => date <= getToday(), { error: () => t('validation.futureDate') }),
  description: createOptionalTextSchema(200),
});

export type ExpenseFormInput = z.input<typeof expenseSchema>;
