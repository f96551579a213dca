import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { formatAmount, formatPaise, toPaise } from '@/utils/money';

import { formatDueName } from '../dueDisplay';
import { allocatePayment, type PayableDue } from '../paymentAllocation';

/** For one due, what is already settled. For several, how `amountPaise` is split among them. */
export function PaymentBreakdown({
  targetDues,
  amountPaise,
}: {
  targetDues: PayableDue[];
  amountPaise: number;
}) {
  const { t } = useTranslation();
  const [firstDue] = targetDues;

  if (!firstDue) {
    return <Banner tone="warning" message={t('payments.alreadySettled')} />;
  }
  if (targetDues.length > 1) {
    return (
      <Card variant="inset">
        <Text variant="smallStrong">{t('payments.split')}</Text>
        {allocatePayment(amountPaise, targetDues).map(({ due, paise }) => (
          <SummaryLine key={due.id} label={formatDueName(due)} value={formatPaise(paise)} />
        ))}
      </Card>
    );
  }
  const { due, pendingPaise } = firstDue;
  const { amount = due.balance, paidAmount = '0', waivedAmount = '0' } = due;
  return (
    <Card variant="inset">
      <SummaryLine label={formatDueName(due)} value={formatAmount(amount)} />
      {toPaise(paidAmount) > 0 && (
        <SummaryLine label={t('payments.alreadyPaid')} value={formatAmount(paidAmount)} />
      )}
      {toPaise(waivedAmount) > 0 && (
        <SummaryLine label={t('payments.statuses.waived')} value={formatAmount(waivedAmount)} />
      )}
      {pendingPaise > 0 && (
        <SummaryLine
          label={t('outbox.pending')}
          value={formatPaise(pendingPaise)}
          color="warning"
        />
      )}
    </Card>
  );
}
