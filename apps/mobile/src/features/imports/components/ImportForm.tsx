import type { PropertyResponse, TenantImportResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { RowGroup } from '@/components/layout/Card';
import { Column } from '@/components/layout/Flex';
import { ListRow } from '@/components/lists/ListRow';
import { usePalette } from '@/design-system';
import { FirstBillingField } from '@/features/existingTenants/components/FirstBillingField';
import { withBillingPrompt } from '@/features/existingTenants/withBillingPrompt';

import { fetchImportPreview, useShareTemplateMutation } from '../hooks/importRequests';
import { importSchema, type ImportInput } from '../importSchema';
import { RegisterFileField } from './RegisterFileField';

interface ImportFormProps {
  property: PropertyResponse;
  initialValues: Partial<ImportInput>;
  onPreview(preview: TenantImportResponse, input: ImportInput): void;
}

export function ImportForm({ property, initialValues, onPreview }: ImportFormProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: importSchema,
    defaultValues: { firstBillingPeriod: '', ...initialValues },
    saveValues: (input) => fetchImportPreview(property.id, input),
    onSaved: onPreview,
  });

  return (
    <FormScreen
      form={withBillingPrompt(form)}
      title={t('imports.title')}
      subtitle={property.name}
      submitLabel={t('imports.check')}
    >
      <Column gap="xs">
        <Text variant="title">{t('imports.introTitle')}</Text>
        <Text color="secondaryText">{t('imports.introMessage')}</Text>
      </Column>
      <TemplateRow />
      <RegisterFileField form={form} />
      <FirstBillingField form={form} name="firstBillingPeriod" rentDueDay={property.rentDueDay} />
    </FormScreen>
  );
}

function TemplateRow() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isPending, mutate: shareTemplate } = useShareTemplateMutation();

  return (
    <RowGroup>
      <ListRow
        title={t('imports.templateTitle')}
        subtitle={t('imports.templateHint')}
        leading={<IconTile icon="grid-outline" tone="success" />}
        trailing={
          isPending ? (
            <ActivityIndicator color={palette.info} aria-label={t('common.loading')} />
          ) : (
            <Icon name="share-outline" color="info" />
          )
        }
        onPress={isPending ? undefined : shareTemplate}
      />
    </RowGroup>
  );
}
