import type { PropertyResponse } from '@roostdesk/contracts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/controls/ToggleRows';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { useField, type FieldProps } from '@/components/forms/useField';
import { RowGroup } from '@/components/layout/Card';

export function PropertiesField<TInput extends FieldValues>({
  form,
  name,
  properties,
}: Pick<FieldProps<TInput>, 'form' | 'name'> & { properties: PropertyResponse[] }) {
  const { t } = useTranslation();
  const { value: selectedIds, error, onChange } = useField<TInput, string[]>(form, name);

  return (
    <FieldFrame label={t('team.properties')} error={error}>
      <RowGroup>
        {properties.map((property) => (
          <CheckboxRow
            key={property.id}
            title={property.name}
            subtitle={property.city}
            value={selectedIds.includes(property.id)}
            onChange={(isSelected) =>
              onChange(
                isSelected
                  ? [...selectedIds, property.id]
                  : selectedIds.filter((id) => id !== property.id),
              )
            }
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
