import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { EmailField, TextField } from '@/components/forms/TextField';
import type { AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';

import { GENDER_POLICIES, PROPERTY_TYPES, type PropertyFormInput } from '../propertySchema';

export function PropertyFields({ form }: { form: AppForm<PropertyFormInput> }) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('properties.name')}
        autoCapitalize="words"
        nextField="city"
      />
      <TextField form={form} name="city" label={t('properties.city')} autoCapitalize="words" />
      <SegmentedField
        form={form}
        name="type"
        label={t('properties.type')}
        options={PROPERTY_TYPES.map((value) => ({ value, label: t(`properties.types.${value}`) }))}
      />
      <SegmentedField
        form={form}
        name="genderPolicy"
        label={t('properties.genderPolicy')}
        options={GENDER_POLICIES.map((value) => ({
          value,
          label: t(`properties.genderPolicies.${value}`),
        }))}
      />
      <EqualColumns>
        <TextField
          form={form}
          name="rentDueDay"
          label={t('properties.rentDueDay')}
          hint={t('properties.rentDueDayHint')}
          inputMode="numeric"
          nextField="noticeDays"
        />
        <TextField
          form={form}
          name="noticeDays"
          label={t('properties.noticeDays')}
          hint={t('properties.noticeDaysHint')}
          inputMode="numeric"
        />
      </EqualColumns>
      <EmailField
        form={form}
        name="upiId"
        label={t('properties.upiId')}
        hint={t('properties.upiIdHint')}
        autoComplete="off"
      />
    </>
  );
}
