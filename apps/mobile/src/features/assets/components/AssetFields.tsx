import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { DateField } from '@/components/forms/DateField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import type { AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Column, Row } from '@/components/layout/Flex';
import { PhotoField } from '@/features/photos/components/PhotoField';
import { getToday } from '@/utils/dates';

import { ASSET_CATEGORIES, getConditionOptions } from '../assetDisplay';
import type { AssetFormInput } from '../assetSchema';

interface AssetFieldsProps {
  form: AppForm<AssetFormInput>;
  draftKey: string;
}

export function AssetFields({ form, draftKey }: AssetFieldsProps) {
  const { t } = useTranslation();
  const purchaseDate = useWatch({ control: form.control, name: 'purchaseDate' });

  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('assets.fields.name')}
        placeholder={t('assets.fields.namePlaceholder')}
        nextField="location"
      />
      <EqualColumns minWidth={160}>
        <SelectField
          form={form}
          name="category"
          label={t('assets.fields.category')}
          options={ASSET_CATEGORIES.map((value) => ({
            value,
            label: t(`assets.categories.${value}`),
          }))}
        />
        <SelectField
          form={form}
          name="condition"
          label={t('assets.fields.condition')}
          options={getConditionOptions()}
        />
      </EqualColumns>
      <TextField form={form} name="location" label={t('assets.fields.location')} />
      <Row gap="sm" align="flex-end">
        <Column fill>
          <DateField
            form={form}
            name="purchaseDate"
            label={t('assets.fields.purchaseDate')}
            maximumDate={getToday()}
          />
        </Column>
        {purchaseDate !== '' && (
          <IconButton
            icon="close"
            label={t('assets.fields.clearDate')}
            onPress={() => form.setValue('purchaseDate', '', { shouldDirty: true })}
          />
        )}
      </Row>
      <PhotoField form={form} name="photo" label={t('photos.optionalPhoto')} draftKey={draftKey} />
    </>
  );
}
