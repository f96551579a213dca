import type { DashboardResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/display/ProgressBar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { formatMonth } from '@/utils/dateFormat';
import { getCurrentPeriod } from '@/utils/dates';
import { formatAmount, toPaise } from '@/utils/money';

export function CollectionCard({ dashboard }: { dashboard: DashboardResponse }) {
  const { t } = useTranslation();
  const { monthPaidAmount, monthBilledAmount } = dashboard;

  return (
    <Card onPress={() => router.navigate('/payments?filter=unpaid')}>
      <Row>
        <Column gap="none" fill>
          <Text variant="small" color="secondaryText">
            {t('dashboard.duesPaid', { month: formatMonth(getCurrentPeriod()) })}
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
