import type { DueResponse, PaymentResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { QueryContent } from '@/components/states/QueryView';
import { formatAmount } from '@/utils/money';

import { useLedgerQuery } from '../hooks/ledgerQueries';
import { formatModeAndDate } from '../paymentDisplay';

export function DuePayments({ due, onNavigate }: { due: DueResponse; onNavigate(): void }) {
  const { t } = useTranslation();
  const ledgerQuery = useLedgerQuery(due.bookingId);
  const payments = ledgerQuery.data?.payments.filter(({ dueId }) => dueId === due.id) ?? [];

  function openPayment({ id }: PaymentResponse) {
    onNavigate();
    router.navigate(`/payments/${id}`);
  }

  return (
    <Section title={t('corrections.payments')}>
      <QueryContent query={ledgerQuery} errorTitle={t('corrections.paymentsLoadFailed')} isInline>
        {() => (
          <RowGroup>
            {payments.map((payment) => (
              <ListRow
                key={payment.id}
                title={formatAmount(payment.amount)}
                subtitle={formatModeAndDate(payment)}
                leading={
                  <IconTile icon="cash-outline" tone={payment.voidedAt ? 'neutral' : 'success'} />
                }
                trailing={
                  payment.voidedAt && <Badge tone="neutral" label={t('corrections.voided')} />
                }
                hasChevron
                onPress={() => openPayment(payment)}
              />
            ))}
            {payments.length === 0 && (
              <ListRow title={t('corrections.noPayments')} titleColor="secondaryText" />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
