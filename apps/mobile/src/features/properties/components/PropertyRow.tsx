import type { PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { IconTile } from '@/components/display/IconTile';
import { ProgressBar } from '@/components/display/ProgressBar';
import { ListRow } from '@/components/lists/ListRow';
import { joinDetails } from '@/utils/text';

interface PropertyRowProps {
  property: PropertyResponse;
  isSelected?: boolean;
  onPress(): void;
}

export function PropertyRow({ property, isSelected, onPress }: PropertyRowProps) {
  const { t } = useTranslation();
  const { bedCount, vacantBedCount, occupiedBedCount } = property;

  return (
    <ListRow
      title={property.name}
      subtitle={joinDetails(
        property.city,
        property.role !== 'owner' && t(`common.roles.${property.role}`),
        t('tasks.openCount', { count: property.openTaskCount }),
      )}
      leading={<IconTile icon={isSelected ? 'checkmark-circle' : 'business-outline'} />}
      trailing={
        <Badge
          tone={vacantBedCount > 0 ? 'success' : 'neutral'}
          label={t('properties.free', { count: vacantBedCount })}
        />
      }
      onPress={onPress}
    >
      <ProgressBar segments={[{ value: occupiedBedCount, color: 'infoSolid' }]} total={bedCount} />
    </ListRow>
  );
}
