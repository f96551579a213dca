import type { Role } from '@roostdesk/contracts';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import type { FieldProps } from '@/components/forms/useField';

import { ASSIGNABLE_ROLES } from '../teamSchemas';

export function RoleField<TInput extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<TInput>, 'form' | 'name'>) {
  const { t } = useTranslation();
  const role: Role = useWatch({ control: form.control, name });

  return (
    <SelectField
      form={form}
      name={name}
      label={t('team.role')}
      hint={t(`team.roleDescriptions.${role}`)}
      options={ASSIGNABLE_ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
    />
  );
}
