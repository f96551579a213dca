import type { FieldValues } from 'react-hook-form';

import { SegmentedControl } from '../controls/SegmentedControl';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface SegmentedFieldProps<TInput extends FieldValues> extends FieldProps<TInput> {
  options: { value: string; label: string }[];
}

export function SegmentedField<TInput extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps<TInput>) {
  const { value, error, onChange } = useField(form, name);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
