import {
  createExpense,
  deleteExpense,
  getExpenseOptions,
  getExpenseSummaryOptions,
  listExpenses,
  listExpensesQueryKey,
  updateExpense,
  type ExpenseCreate,
  type ExpenseUpdate,
} from '@roostdesk/contracts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createListOptions } from '@/api/listOptions';
import { useApiMutation } from '@/api/useApiMutation';

export function useExpensesQuery(propertyId: string | undefined, month: string) {
  const query = { propertyId, month };
  return useInfiniteQuery(
    createListOptions({
      queryKey: listExpensesQueryKey({ query }),
      fetchPage: (page) => listExpenses({ query: { ...query, ...page } }),
      topics: ['expenses'],
      isLoadedWhole: propertyId !== undefined,
    }),
  );
}

export function useExpenseSummaryQuery(propertyId: string | undefined, month: string) {
  return useQuery({
    ...getExpenseSummaryOptions({ query: { propertyId, month } }),
    meta: { topics: ['expenses'] },
  });
}

export function useExpenseQuery(id: string) {
  return useQuery({
    ...getExpenseOptions({ path: { id } }),
    // The edit form reads this once, so it is loaded on each visit and never refetched.
    gcTime: 0,
    staleTime: Infinity,
    meta: { topics: [], isMemoryOnly: true },
  });
}

export function useCreateExpenseMutation() {
  return useApiMutation(['expenses'], (options, body: ExpenseCreate) =>
    createExpense({ ...options, body }),
  );
}

export function useUpdateExpenseMutation(id: string) {
  return useApiMutation(['expenses'], (_options, body: ExpenseUpdate) =>
    updateExpense({ path: { id }, body }),
  );
}

export function useDeleteExpenseMutation(id: string) {
  return useApiMutation(['expenses'], () => deleteExpense({ path: { id } }));
}
