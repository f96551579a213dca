import type { DashboardResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';

/** The screen width that a one-line legend needs, apart from the digits of its counts. */
const LEGEND_BASE_WIDTH = 346;
const LEGEND_DIGIT_WIDTH = 7;

export function OccupancyCard({ dashboard }: { dashboard: DashboardResponse }) {
  const { t } = useTranslation();
  const percent = Math.round((dashboard.occupiedBedCount / dashboard.bedCount) * 100);
  const segments = [
    { status: 'occupied', value: dashboard.occupiedBedCount, color: 'summaryInfo' },
    { status: 'reserved', value: dashboard.reservedBedCount, color: 'summaryWarning' },
    { status: 'vacant', value: dashboard.vacantBedCount, color: 'summarySuccess' },
    { status: 'blocked', value: dashboard.blockedBedCount, color: 'neutralSolid' },
  ] as const;
  const { width, fontScale } = useWindowDimensions();
  const digitCount = segments.map(({ value }) => value).join('').length;
  const isLegendGrid = width / fontScale < LEGEND_BASE_WIDTH + digitCount * LEGEND_DIGIT_WIDTH;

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
          <Row key={status} gap="xs" style={isLegendGrid && styles.gridCell}>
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

const styles = StyleSheet.create({
  gridCell: { flexGrow: 1, flexBasis: '40%' },
});
