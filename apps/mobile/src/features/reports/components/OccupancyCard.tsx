import type { OccupancyReport } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '@/components/controls/LinkButton';
import { Badge } from '@/components/display/Badge';
import { BarList } from '@/components/display/BarList';
import { Text } from '@/components/display/Text';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/lists/ListRow';
import { BED_STATUS_STYLES, formatBedName } from '@/features/rooms/bedDisplay';
import { useScope } from '@/session/scope';
import { formatRelativeDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { formatPercent } from '../chartScale';
import { ReportCard } from './ReportCard';

const STATUS_ORDER = ['occupied', 'reserved', 'vacant', 'blocked'] as const;

export function OccupancyCard({ occupancy }: { occupancy: OccupancyReport }) {
  const { t } = useTranslation();
  const { isAllProperties } = useScope();
  const { occupiedBedCount, bedCount, upcomingVacancyCount, upcomingVacancies } = occupancy;

  return (
    <ReportCard
      title={t('reports.occupancy.title')}
      headline={formatPercent(occupiedBedCount, bedCount)}
    >
      <BarList
        bars={STATUS_ORDER.map((status) => ({
          label: t(`rooms.statuses.${status}`),
          value: occupancy[`${status}BedCount`],
          valueText: String(occupancy[`${status}BedCount`]),
          color: `${BED_STATUS_STYLES[status].tone}Solid`,
        }))}
      />
      <Divider />
      <View>
        <Text variant="smallStrong" color="secondaryText">
          {t('reports.occupancy.upcomingVacancies', { count: upcomingVacancyCount })}
        </Text>
        {upcomingVacancies.map((vacancy) => (
          <ListRow
            key={vacancy.bookingId}
            isCompact
            title={formatBedName(vacancy)}
            subtitle={joinDetails(isAllProperties && vacancy.propertyName, vacancy.tenantName)}
            trailing={<Badge tone="warning" label={formatRelativeDate(vacancy.freeFrom)} />}
            onPress={() => router.navigate(`/bookings/${vacancy.bookingId}`)}
          />
        ))}
        {upcomingVacancyCount > upcomingVacancies.length && (
          <LinkButton
            label={t('common.seeAll')}
            onPress={() => router.navigate('/tenants/notices')}
          />
        )}
      </View>
    </ReportCard>
  );
}
