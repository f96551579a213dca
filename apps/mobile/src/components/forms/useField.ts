import { useEffect } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import type { AppForm } from './useAppForm';

export interface FieldProps<TInput extends FieldValues> {
  form: AppForm<TInput>;
  name: FieldPath<TInput>;
  label: string;
  hint?: string;
}

interface FieldBinding<TValue> {
  value: TValue;
  error: string | undefined;
  onChange(value: TValue): void;
  /** Lets the form focus the control. */
  ref(control: unknown): void;
}

/** Binds a field component to `form`, and registers it to show server errors about `name`. */
export function useField<TInput extends FieldValues, TValue = string>(
  form: AppForm<TInput>,
  name: FieldPath<TInput>,
): FieldBinding<TValue> {
  const { field, fieldState } = useController({ control: form.control, name });
  const { visibleFieldNames } = form;

  useEffect(() => {
    visibleFieldNames.add(name);
    return () => void visibleFieldNames.delete(name);
  }, [name, visibleFieldNames]);

  return { ...field, value: field.value as TValue, error: fieldState.error?.message };
}
