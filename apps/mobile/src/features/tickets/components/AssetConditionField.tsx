import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import type { AppForm } from '@/components/forms/useAppForm';
import { getConditionOptions } from '@/features/assets/assetDisplay';

import type { StatusChangeInput } from '../ticketSchemas';

interface AssetConditionFieldProps {
  form: AppForm<StatusChangeInput>;
  assetName: string | null;
}

export function AssetConditionField({ form, assetName }: AssetConditionFieldProps) {
  const { t } = useTranslation();

  return (
    <SelectField
      form={form}
      name="assetCondition"
      label={t('tickets.assetCondition', { name: assetName })}
      options={[{ value: '', label: t('tickets.noConditionChange') }, ...getConditionOptions()]}
    />
  );
}
