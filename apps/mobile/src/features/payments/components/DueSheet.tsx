import type { DueResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Sheet } from '@/components/overlays/Sheet';
import { useScope } from '@/session/scope';
import { formatShortDate } from '@/utils/dateFormat';
import { formatAmount, formatPaise, toPaise } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { formatDueName } from '../dueDisplay';
import { usePendingPayments } from '../hooks/useQueuedPayments';
import { sumPayments, type Payer } from '../paymentEntity';
import { DuePayments } from './DuePayments';
import { PaymentSheet } from './PaymentSheet';
import { WaiverSheet } from './WaiverSheet';

interface DueSheetProps {
  due: DueResponse;
  payer: Payer;
  onClose(): void;
}

/** One due with its payments. Recording a payment or a waiver replaces it with that form. */
export function DueSheet({ due, payer, onClose }: DueSheetProps) {
  const { t } = useTranslation();
  const { hasPermission } = useScope();
  const [openForm, setOpenForm] = useState<'payment' | 'waiver' | null>(null);
  const pendingPaise = sumPayments(
    usePendingPayments(due.bookingId).filter(({ dueId }) => dueId === due.id),
  );
  const payablePaise = toPaise(due.balance) - pendingPaise;

  if (openForm === 'payment') {
    return <PaymentSheet payer={payer} initialDueId={due.id} onClose={onClose} />;
  }
  if (openForm === 'waiver') {
    return <WaiverSheet due={due} payer={payer} maxPaise={payablePaise} onClose={onClose} />;
  }
  return (
    <Sheet
      title={formatDueName(due)}
      subtitle={joinDetails(
        payer.tenantName,
        t('payments.dueOn', { date: formatShortDate(due.dueDate) }),
      )}
      onClose={onClose}
      footer={
        payablePaise > 0 && (
          <EqualColumns minWidth={156}>
            {hasPermission('correct_ledger', due.propertyId) && (
              <Button
                label={t('corrections.waive')}
                variant="outline"
                onPress={() => setOpenForm('waiver')}
              />
            )}
            <Button label={t('payments.recordPayment')} onPress={() => setOpenForm('payment')} />
          </EqualColumns>
        )
      }
    >
      <DueAmounts due={due} pendingPaise={pendingPaise} />
      <DuePayments due={due} onNavigate={onClose} />
    </Sheet>
  );
}

function DueAmounts({ due, pendingPaise }: { due: DueResponse; pendingPaise: number }) {
  const { t } = useTranslation();

  return (
    <Card variant="inset">
      <SummaryLine label={t('payments.billed')} value={formatAmount(due.amount)} />
      <SummaryLine label={t('payments.statuses.paid')} value={formatAmount(due.paidAmount)} />
      {toPaise(due.waivedAmount) > 0 && (
        <SummaryLine label={t('payments.statuses.waived')} value={formatAmount(due.waivedAmount)} />
      )}
      <Divider />
      <SummaryLine
        isTotal
        label={t('corrections.balance')}
        value={formatAmount(due.balance)}
        color={due.isOverdue ? 'danger' : undefined}
      />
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
