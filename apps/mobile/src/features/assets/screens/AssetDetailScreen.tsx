import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryGate } from '@/components/states/QueryGate';
import { RefreshableContent } from '@/components/states/QueryView';

import { AssetCard } from '../components/AssetCard';
import { AssetHistorySection } from '../components/AssetHistorySection';
import { AssetMenu } from '../components/AssetMenu';
import { useAssetQuery } from '../hooks/assetQueries';

export function AssetDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const assetQuery = useAssetQuery(id);
  const title = t('assets.detailTitle');

  return (
    <QueryGate query={assetQuery} title={title} errorTitle={t('assets.detailLoadFailed')}>
      {(asset) => (
        <ScreenLayout
          title={title}
          subtitle={asset.propertyName}
          actions={<AssetMenu asset={asset} />}
          footer={<AssetFooter assetId={id} propertyId={asset.propertyId} />}
        >
          <RefreshableContent query={assetQuery}>
            <AssetCard asset={asset} />
            <AssetHistorySection assetId={id} />
          </RefreshableContent>
        </ScreenLayout>
      )}
    </QueryGate>
  );
}

function AssetFooter({ assetId, propertyId }: { assetId: string; propertyId: string }) {
  const { t } = useTranslation();
  const assetParams = `propertyId=${propertyId}&assetId=${assetId}`;

  return (
    <EqualColumns>
      <Button
        label={t('assets.scheduleCheck')}
        variant="outline"
        onPress={() => router.navigate(`/tasks/new?module=maintenance&${assetParams}`)}
      />
      <Button
        label={t('tickets.raise')}
        onPress={() => router.navigate(`/tickets/new?kind=reactive&${assetParams}`)}
      />
    </EqualColumns>
  );
}
