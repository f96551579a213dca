import type { PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { getToday } from '@/utils/dates';

import { ExpenseFields } from '../components/ExpenseFields';
import { expenseSchema } from '../expenseSchema';
import { useCreateExpenseMutation } from '../hooks/expenseQueries';
import { returnToExpenses } from '../navigation';

export function NewExpenseScreen() {
  const { t } = useTranslation();

  return (
    <PropertyPrompt title={t('expenses.add')} permission="manage_payments">
      {(property) => <NewExpenseForm property={property} />}
    </PropertyPrompt>
  );
}

function NewExpenseForm({ property }: { property: PropertyResponse }) {
  const { t } = useTranslation();
  const createMutation = useCreateExpenseMutation();
  const form = useAppForm({
    schema: expenseSchema,
    defaultValues: { amount: '', category: '', spentOn: getToday(), description: '' },
    saveValues: (values) => createMutation.mutateAsync({ ...values, propertyId: property.id }),
    onSaved: (expense) => {
      showSuccessToast(t('expenses.added'));
      returnToExpenses(expense);
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('expenses.add')}
      subtitle={property.name}
      submitLabel={t('expenses.save')}
    >
      <ExpenseFields form={form} />
    </FormScreen>
  );
}
