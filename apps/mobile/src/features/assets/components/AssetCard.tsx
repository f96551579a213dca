import type { AssetResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/display/FactRow';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { PhotoView } from '@/features/photos/components/PhotoView';
import { toUploadedPhoto } from '@/features/photos/photoSchema';
import { formatDate } from '@/utils/dateFormat';

import { ASSET_ICONS } from '../assetDisplay';
import { AssetConditionBadge } from './AssetConditionBadge';

export function AssetCard({ asset }: { asset: AssetResponse }) {
  const { t } = useTranslation();
  const purchaseDate = asset.purchaseDate && formatDate(asset.purchaseDate);

  return (
    <Card>
      <Row>
        <IconTile icon={ASSET_ICONS[asset.category]} size={52} />
        <Column gap="xs" align="flex-start" fill>
          <Text variant="title">{asset.name}</Text>
          <AssetConditionBadge condition={asset.condition} />
        </Column>
      </Row>
      <PhotoView photo={toUploadedPhoto(asset.photoId)} />
      <Card variant="inset">
        <FactRow
          facts={[
            { label: t('assets.fields.category'), value: t(`assets.categories.${asset.category}`) },
            { label: t('assets.location'), value: asset.location || t('assets.notSet') },
            { label: t('assets.purchased'), value: purchaseDate || t('assets.notSet') },
          ]}
        />
      </Card>
    </Card>
  );
}
