import { listPropertiesQueryKey } from '@roostdesk/contracts';
import { matchQuery, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showErrorToast, showSuccessToast } from '@/components/overlays/toastStore';
import { useServices } from '@/services/ServicesContext';

export function CacheResetRow() {
  const { t } = useTranslation();
  const { photos } = useServices();
  const queryClient = useQueryClient();

  function resetCache() {
    // Every screen needs the properties, so they are replaced and never emptied.
    const propertyFilters = { queryKey: listPropertiesQueryKey() };
    void queryClient.invalidateQueries(propertyFilters);
    void queryClient.resetQueries({ predicate: (query) => !matchQuery(propertyFilters, query) });
    void photos.clearDownloads();
    showSuccessToast(t('settings.resetCacheDone'));
  }

  async function confirmReset() {
    if (!onlineManager.isOnline()) {
      showErrorToast(t('settings.resetCacheOffline'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('settings.resetCacheTitle'),
      message: t('settings.resetCacheMessage'),
      confirmLabel: t('settings.resetCacheConfirm'),
    });
    if (isConfirmed) {
      resetCache();
    }
  }

  return (
    <ListRow
      title={t('settings.resetCache')}
      subtitle={t('settings.resetCacheHint')}
      leading={<IconTile icon="refresh-outline" />}
      onPress={confirmReset}
    />
  );
}
