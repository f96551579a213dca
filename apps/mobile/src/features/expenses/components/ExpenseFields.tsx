import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { SelectField } from '@/components/forms/SelectField';
import { AmountField, TextField } from '@/components/forms/TextField';
import type { AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { getToday } from '@/utils/dates';

import { EXPENSE_CATEGORIES, type ExpenseFormInput } from '../expenseSchema';

export function ExpenseFields({ form }: { form: AppForm<ExpenseFormInput> }) {
  const { t } = useTranslation();

  return (
    <>
      <AmountField form={form} name="amount" label={t('common.amount')} isLarge />
      <EqualColumns minWidth={160}>
        <SelectField
          form={form}
          name="category"
          label={t('expenses.category')}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: t(`expenses.categories.${value}`),
          }))}
        />
        <DateField form={form} name="spentOn" label={t('common.date')} maximumDate={getToday()} />
      </EqualColumns>
      <TextField
        form={form}
        name="description"
        label={t('expenses.description')}
        placeholder={t('expenses.descriptionExample')}
      />
    </>
  );
}
