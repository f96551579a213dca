import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import type { FieldProps } from '@/components/forms/useField';
import { getConditionOptions } from '@/features/assets/assetDisplay';

export function AssetConditionField<TInput extends FieldValues>({
  assetName,
  ...field
}: Pick<FieldProps<TInput>, 'form' | 'name'> & { assetName: string | null }) {
  const { t } = useTranslation();

  return (
    <SelectField
      {...field}
      label={t('tickets.assetCondition', { name: assetName })}
      options={[{ value: '', label: t('tickets.noConditionChange') }, ...getConditionOptions()]}
    />
  );
}
