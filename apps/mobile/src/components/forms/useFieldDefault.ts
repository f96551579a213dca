import { useEffect } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import type { AppForm } from './useAppForm';

/** Keeps the field `name` at the latest `defaultValue`, unless the user has edited it. */
export function useFieldDefault<TInput extends FieldValues, TName extends FieldPath<TInput>>(
  { getFieldState, resetField }: AppForm<TInput>,
  name: TName,
  defaultValue: FieldPathValue<TInput, TName>,
): void {
  useEffect(() => {
    if (!getFieldState(name).isDirty) {
      resetField(name, { defaultValue });
    }
  }, [defaultValue, getFieldState, name, resetField]);
}
