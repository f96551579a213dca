import type { AssetResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryGate } from '@/components/states/QueryGate';
import { toUploadedPhoto } from '@/features/photos/photoSchema';
import { goBack } from '@/utils/navigation';

import { assetSchema } from '../assetSchema';
import { AssetFields } from '../components/AssetFields';
import { useAssetQuery, useUpdateAssetMutation } from '../hooks/assetQueries';

export function EditAssetScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <QueryGate
      query={useAssetQuery(id)}
      title={t('assets.edit')}
      errorTitle={t('assets.detailLoadFailed')}
    >
      {(asset) => <EditAssetForm asset={asset} />}
    </QueryGate>
  );
}

function EditAssetForm({ asset }: { asset: AssetResponse }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateAssetMutation(asset);
  const [initialCondition] = useState(asset.condition);
  const form = useAppForm({
    schema: assetSchema,
    defaultValues: {
      name: asset.name,
      category: asset.category,
      condition: initialCondition,
      location: asset.location,
      purchaseDate: asset.purchaseDate ?? '',
      photo: toUploadedPhoto(asset.photoId),
    },
    saveValues: ({ condition, ...values }) =>
      updateMutation.mutateAsync({
        ...values,
        // An untouched field must not undo a condition that a ticket has set since.
        condition: condition === initialCondition ? undefined : condition,
      }),
    onSaved: ({ name }) => {
      showSuccessToast(t('assets.saved', { name }));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('assets.edit')}
      subtitle={asset.propertyName}
      submitLabel={t('common.saveChanges')}
    >
      <AssetFields form={form} draftKey={`asset:${asset.id}`} />
    </FormScreen>
  );
}
