import { z } from 'zod';

import {
  amountSchema,
  createOptionalTextSchema,
  nonFutureDateSchema,
  selectionSchema,
} from '@/utils/fieldSchemas';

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
  spentOn: nonFutureDateSchema,
  description: createOptionalTextSchema(200),
});

export type ExpenseFormInput = z.input<typeof expenseSchema>;
