import type { DueResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/api/queryState';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { QueryContent } from '@/components/states/QueryView';
import { toPaise } from '@/utils/money';

import { formatDueList } from '../dueDisplay';
import { useLedgerQuery } from '../hooks/ledgerQueries';
import { useQueuedPayments } from '../hooks/useQueuedPayments';
import { paymentEntity, type Payer } from '../paymentEntity';
import { DueRow } from './DueRow';
import { DueSheet } from './DueSheet';

const RECENT_DUE_COUNT = 2;

interface DuesSectionProps {
  payer: Payer;
  duesQuery: QueryState<DueResponse[]>;
}

/** A booking's queued payments, unpaid dues and latest dues. "See all" adds the older ones. */
export function DuesSection({ payer, duesQuery }: DuesSectionProps) {
  const { t } = useTranslation();
  const payments = useLedgerQuery(payer.bookingId).data?.payments ?? [];
  const queuedItems = useQueuedPayments(payer.bookingId);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openDueId, setOpenDueId] = useState<string | null>(null);

  const dues = duesQuery.data ?? [];
  const visibleDues = dues.filter(
    (due, index) => isExpanded || index < RECENT_DUE_COUNT || toPaise(due.balance) > 0,
  );
  const openDue = dues.find(({ id }) => id === openDueId);
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };

  return (
    <Section
      title={t('payments.dues')}
      action={visibleDues.length < dues.length ? expandAction : undefined}
    >
      <QueryContent query={duesQuery} errorTitle={t('payments.loadFailed')} isInline>
        {() => (
          <RowGroup>
            {queuedItems.map((item) => (
              <ListRow
                key={item.id}
                title={paymentEntity.describePayload(item.payload).title}
                subtitle={formatDueList(item.payload.dueNames)}
                trailing={<OutboxBadge items={[item]} />}
                onPress={() => router.navigate('/unsent-changes')}
              />
            ))}
            {visibleDues.map((due) => (
              <DueRow
                key={due.id}
                due={due}
                payments={payments}
                onPress={() => setOpenDueId(due.id)}
              />
            ))}
            {dues.length === 0 && <ListRow title={t('payments.nothingDue')} />}
          </RowGroup>
        )}
      </QueryContent>
      {openDue && <DueSheet due={openDue} payer={payer} onClose={() => setOpenDueId(null)} />}
    </Section>
  );
}
