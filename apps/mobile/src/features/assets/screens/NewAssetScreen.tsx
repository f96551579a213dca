import type { PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { goBack } from '@/utils/navigation';

import { assetSchema } from '../assetSchema';
import { AssetFields } from '../components/AssetFields';
import { useCreateAssetMutation } from '../hooks/assetQueries';

export function NewAssetScreen() {
  const { t } = useTranslation();

  return (
    <PropertyPrompt title={t('assets.add')} permission="manage_inventory">
      {(property) => <NewAssetForm property={property} />}
    </PropertyPrompt>
  );
}

function NewAssetForm({ property }: { property: PropertyResponse }) {
  const { t } = useTranslation();
  const createMutation = useCreateAssetMutation(property.id);
  const form = useAppForm({
    schema: assetSchema,
    defaultValues: {
      name: '',
      category: 'appliance',
      condition: 'good',
      location: '',
      purchaseDate: '',
      photo: null,
    },
    saveValues: (values) => createMutation.mutateAsync(values),
    onSaved: ({ name }) => {
      showSuccessToast(t('assets.added', { name }));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('assets.add')}
      subtitle={property.name}
      submitLabel={t('assets.save')}
    >
      <AssetFields form={form} draftKey={`new-asset:${property.id}`} />
    </FormScreen>
  );
}
