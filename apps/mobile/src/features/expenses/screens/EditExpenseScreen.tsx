import type { ExpenseResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/display/Text';
import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showOutcomeToast, showSuccessToast } from '@/components/overlays/toastStore';
import { QueryGate } from '@/components/states/QueryGate';
import { formatDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { formatAmount, toAmountInput } from '@/utils/money';
import { goBack } from '@/utils/navigation';
import { pickChanges } from '@/utils/pickChanges';

import { ExpenseFields } from '../components/ExpenseFields';
import { expenseSchema } from '../expenseSchema';
import {
  useDeleteExpenseMutation,
  useExpenseQuery,
  useUpdateExpenseMutation,
} from '../hooks/expenseQueries';
import { returnToExpenses } from '../navigation';

export function EditExpenseScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const expenseQuery = useExpenseQuery(id);

  return (
    <QueryGate
      query={expenseQuery}
      title={t('expenses.edit')}
      errorTitle={t('expenses.loadFailed')}
    >
      {(expense) => <EditExpenseForm expense={expense} />}
    </QueryGate>
  );
}

function EditExpenseForm({ expense }: { expense: ExpenseResponse }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateExpenseMutation(expense.id);
  const deleteMutation = useDeleteExpenseMutation(expense.id);
  const [originalExpense] = useState(expense);
  const form = useAppForm({
    schema: expenseSchema,
    defaultValues: {
      amount: toAmountInput(expense.amount),
      category: expense.category,
      spentOn: expense.spentOn,
      description: expense.description ?? '',
    },
    saveValues: (values) => updateMutation.mutateAsync(pickChanges(originalExpense, values)),
    onSaved: (savedExpense) => {
      showSuccessToast(t('expenses.updated'));
      returnToExpenses(savedExpense);
    },
  });

  // Leaving waits for the form's reset, so that a deletion asks nothing about unsaved edits.
  const canLeaveAfterDeletion = deleteMutation.isSuccess && !form.isDirty;
  useEffect(() => {
    if (canLeaveAfterDeletion) {
      goBack();
    }
  }, [canLeaveAfterDeletion]);

  async function deleteExpense() {
    const isConfirmed = await confirmAction({
      title: t('expenses.deleteTitle'),
      message: t('expenses.deleteMessage', {
        category: t(`expenses.categories.${expense.category}`),
        amount: formatAmount(expense.amount),
        date: formatDate(expense.spentOn),
      }),
      confirmLabel: t('expenses.confirmDelete'),
    });
    if (
      isConfirmed &&
      (await showOutcomeToast(deleteMutation.mutateAsync(), t('expenses.deleted')))
    ) {
      form.reset();
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('expenses.edit')}
      subtitle={expense.propertyName}
      submitLabel={t('common.saveChanges')}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('expenses.delete')}
          isDisabled={deleteMutation.isPending}
          onPress={deleteExpense}
        />
      }
    >
      <ExpenseFields form={form} />
      <Text variant="small" color="secondaryText">
        {t('expenses.addedBy', {
          name: expense.recordedByName,
          date: formatDate(toIndiaDate(expense.createdAt)),
        })}
      </Text>
    </FormScreen>
  );
}
