import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import type { FieldProps } from '@/components/forms/useField';

// A basement's floor is negative, and each platform has the minus sign on a different keyboard.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface FloorFieldProps<TInput extends FieldValues> extends Pick<
  FieldProps<TInput>,
  'form' | 'name'
> {
  nextField?: FieldPath<TInput>;
}

export function FloorField<TInput extends FieldValues>(props: FloorFieldProps<TInput>) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('rooms.floor')}
      hint={t('rooms.floorHint')}
      keyboardType={KEYBOARD_TYPE}
    />
  );
}
