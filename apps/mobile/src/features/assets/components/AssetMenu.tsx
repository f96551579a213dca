import type { AssetResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { goBack } from '@/utils/navigation';

import { useRemoveAssetMutation } from '../hooks/assetQueries';

export function AssetMenu({ asset: { id, name } }: { asset: AssetResponse }) {
  const { t } = useTranslation();
  const removeMutation = useRemoveAssetMutation(id);

  async function removeAsset() {
    const isConfirmed = await confirmAction({
      title: t('assets.removeTitle', { name }),
      message: t('assets.removeMessage'),
      confirmLabel: t('assets.remove'),
    });
    if (!isConfirmed) {
      return;
    }
    if (await showOutcomeToast(removeMutation.mutateAsync(), t('assets.removed', { name }))) {
      goBack();
    }
  }

  return (
    <ActionMenu
      title={name}
      actions={[
        {
          label: t('assets.edit'),
          icon: 'create-outline',
          onPress: () => router.navigate(`/assets/${id}/edit`),
        },
        {
          label: t('assets.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: removeAsset,
        },
      ]}
    />
  );
}
