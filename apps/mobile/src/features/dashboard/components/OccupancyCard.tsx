import type { DashboardResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/display/Icon';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';

export function OccupancyCard({ dashboard }: { dashboard: DashboardResponse }) {
  const { t } = useTranslation();
  const percent = Math.round((dashboard.occupiedBedCount / dashboard.bedCount) * 100);
  const segments = [
    { status: 'occupied', value: dashboard.occupiedBedCount, color: 'summaryInfo' },
    { status: 'reserved', value: dashboard.reservedBedCount, color: 'summaryWarning' },
    { status: 'vacant', value: dashboard.vacantBedCount, color: 'summarySuccess' },
    { status: 'blocked', value: dashboard.blockedBedCount, color: 'neutralSolid' },
  ] as const;

  return (
    <Card variant="summary" onPress={() => router.navigate('/operations/rooms')}>
      <Row>
        <Column gap="none" fill>
          <Text variant="display" color="onPrimary">
            {t('dashboard.vacantBeds', { count: dashboard.vacantBedCount })}
          </Text>
          <Text variant="small" color="summaryText">
            {t('dashboard.occupancy', { count: dashboard.bedCount, percent })}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="onPrimary" />
      </Row>
      <ProgressBar segments={segments} />
      <Row gap="sm" justify="space-between" wrap>
        {segments.map(({ status, value, color }) => (
          <Row key={status} gap="xs">
            <Icon name="ellipse" size={9} color={color} />
            <Text variant="caption" color="onPrimary">
              {t(`dashboard.legend.${status}`, { count: value })}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
