import type { DashboardResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/display/ProgressBar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { formatMonth } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { formatAmount, toPaise } from '@/utils/money';

interface CollectionCardProps {
  dashboard: DashboardResponse;
  /** When `dashboard` was fetched. Its figures are for that month, which offline can be past. */
  dataUpdatedAt: number;
}

export function CollectionCard({ dashboard, dataUpdatedAt }: CollectionCardProps) {
  const { t } = useTranslation();
  const { monthPaidAmount, monthBilledAmount } = dashboard;

  return (
    <Card onPress={() => router.navigate('/payments?filter=unpaid')}>
      <Row gap="xs" justify="space-between" wrap>
        <Column gap="none">
          <Text variant="small" color="secondaryText">
            {t('dashboard.duesPaid', { month: formatMonth(toIndiaDate(dataUpdatedAt)) })}
          </Text>
          <Text variant="title">{formatAmount(monthPaidAmount)}</Text>
        </Column>
        <Text variant="small" color="secondaryText">
          {t('dashboard.ofBilled', { amount: formatAmount(monthBilledAmount) })}
        </Text>
      </Row>
      <ProgressBar
        segments={[{ value: toPaise(monthPaidAmount), color: 'successSolid' }]}
        total={toPaise(monthBilledAmount)}
      />
    </Card>
  );
}
