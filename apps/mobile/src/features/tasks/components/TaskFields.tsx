import type { Recurrence, TaskModule } from '@roostdesk/contracts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/controls/FilterChips';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { TextField } from '@/components/forms/TextField';
import { useField, type FieldProps } from '@/components/forms/useField';
import { Column } from '@/components/layout/Flex';
import { formatWithPattern } from '@/utils/dateFormat';

import { EDIT_SCOPES, RECURRENCES } from '../taskSchemas';
import { getCommonTypeLabels } from '../taskTypes';

type TaskFieldProps<TInput extends FieldValues> = Pick<FieldProps<TInput>, 'form' | 'name'>;

/** Free text, with the common types of `module` one tap away. */
export function TaskTypeField<TInput extends FieldValues>({
  module,
  ...field
}: TaskFieldProps<TInput> & { module: TaskModule }) {
  const { t } = useTranslation();
  const { value, onChange } = useField(field.form, field.name);
  const options = getCommonTypeLabels(module).map((label) => ({ value: label, label }));

  return (
    <Column gap="xs">
      <TextField {...field} label={t('tasks.type')} placeholder={t('tasks.typePlaceholder')} />
      <FilterChips options={options} value={value} onChange={onChange} />
    </Column>
  );
}

export function RecurrenceField<TInput extends FieldValues>({
  startDate,
  hint,
  ...field
}: TaskFieldProps<TInput> & { startDate: string; hint?: string }) {
  const { t } = useTranslation();
  const { value: recurrence } = useField<TInput, Recurrence>(field.form, field.name);

  return (
    <SegmentedField
      {...field}
      label={t('tasks.howOften')}
      hint={
        hint ??
        t(`tasks.recurrenceHints.${recurrence}`, {
          weekday: formatWithPattern(startDate, 'EEEE'),
          dayOfMonth: formatWithPattern(startDate, 'd'),
        })
      }
      options={RECURRENCES.map((value) => ({ value, label: t(`tasks.recurrences.${value}`) }))}
    />
  );
}

export function EditScopeField<TInput extends FieldValues>(field: TaskFieldProps<TInput>) {
  const { t } = useTranslation();

  return (
    <SegmentedField
      {...field}
      label={t('tasks.applyTo')}
      options={EDIT_SCOPES.map((value) => ({ value, label: t(`tasks.editScopes.${value}`) }))}
    />
  );
}
