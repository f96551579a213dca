import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField, TextField } from './TextField';
import type { AppForm } from './useAppForm';

interface ContactFieldsProps<TInput extends FieldValues> {
  form: AppForm<TInput>;
  nameLabel: string;
  nameField: FieldPath<TInput>;
  phoneField: FieldPath<TInput>;
}

/** A person's name and phone number. */
export function ContactFields<TInput extends FieldValues>(props: ContactFieldsProps<TInput>) {
  const { form, nameLabel, nameField, phoneField } = props;
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name={nameField}
        label={nameLabel}
        autoCapitalize="words"
        autoCorrect={false}
        nextField={phoneField}
      />
      <PhoneField form={form} name={phoneField} label={t('common.phone')} />
    </>
  );
}
