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
import { pickChanges } from '@/utils/pickChanges';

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
  const [originalAsset] = useState({ ...asset, photo: toUploadedPhoto(asset.photoId) });
  const form = useAppForm({
    schema: assetSchema,
    defaultValues: {
      name: asset.name,
      category: asset.category,
      condition: asset.condition,
      location: asset.location,
      purchaseDate: asset.purchaseDate ?? '',
      photo: originalAsset.photo,
    },
    saveValues: ({ photo, ...values }) =>
      updateMutation.mutateAsync({
        ...pickChanges(originalAsset, values),
        photo: photo?.id === originalAsset.photo?.id ? undefined : photo,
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
