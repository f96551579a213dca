import type { PaymentResponse } from '@roostdesk/contracts';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { IconTile } from '@/components/display/IconTile';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Flex';
import { spacing } from '@/design-system';
import { formatDate, formatDateTime } from '@/utils/dateFormat';
import { formatAmount } from '@/utils/money';

import { formatPaidDueName, formatPaymentMode } from '../paymentDisplay';

export function PaymentCard({ payment }: { payment: PaymentResponse }) {
  const { t } = useTranslation();
  const isVoided = payment.voidedAt !== null;
  const tone = isVoided ? 'neutral' : 'success';
  const lines = [
    { label: t('corrections.paidFor'), value: formatPaidDueName(payment) },
    { label: t('payments.paidBy'), value: formatPaymentMode(payment.mode) },
    { label: t('common.date'), value: formatDate(payment.paidOn) },
    { label: t('corrections.referenceNumber'), value: payment.reference },
    { label: t('corrections.receiptNumber'), value: payment.receiptNumber?.toString() },
    { label: t('corrections.recordedBy'), value: payment.recordedByName },
    { label: t('corrections.recordedAt'), value: formatDateTime(payment.createdAt) },
  ];

  return (
    <Card>
      <Column gap="sm" align="center" style={styles.headline}>
        <IconTile icon={isVoided ? 'ban-outline' : 'checkmark'} tone={tone} size={56} isRound />
        <Text
          variant="display"
          color={isVoided ? 'secondaryText' : 'text'}
          style={isVoided && styles.voidedAmount}
        >
          {formatAmount(payment.amount)}
        </Text>
        <Badge tone={tone} label={t(isVoided ? 'corrections.voided' : 'payments.statuses.paid')} />
      </Column>
      <Card variant="inset">
        {lines.map(({ label, value }) =>
          value ? <SummaryLine key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { paddingVertical: spacing.sm },
  voidedAmount: { textDecorationLine: 'line-through' },
});
