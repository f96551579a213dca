import type { SettlementResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { getFailureMessage, isRefusal, normalizeError } from '@/api/errors';
import type { QueryState } from '@/api/queryState';
import { Banner } from '@/components/display/Banner';
import { SummaryLine } from '@/components/display/SummaryLine';
import { TotalBanner } from '@/components/display/TotalBanner';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { QueryContent } from '@/components/states/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { formatAmount, toPaise } from '@/utils/money';

import { SubtractedLine } from './SubtractedLine';

export function SettlementSection({
  title,
  query,
}: {
  title: string;
  query: QueryState<SettlementResponse>;
}) {
  const { t } = useTranslation();
  const failure = normalizeError(query.error);

  return (
    <Section title={title}>
      {isRefusal(failure) ? (
        <Banner tone="danger" message={getFailureMessage(failure)} />
      ) : (
        <QueryContent
          query={query}
          errorTitle={t('exits.settlementLoadFailed')}
          skeleton={<SettlementSkeleton />}
          isInline
        >
          {(settlement) => <SettlementCard settlement={settlement} />}
        </QueryContent>
      )}
    </Section>
  );
}

function SettlementCard({ settlement }: { settlement: SettlementResponse }) {
  const { t } = useTranslation();
  const { refund, outstandingAmount, prepaidRentAmount } = settlement;

  return (
    <Card>
      <SummaryLine
        label={t('exits.advanceReceived')}
        value={formatAmount(settlement.advanceReceived)}
      />
      <SubtractedLine label={t('exits.deductions')} amount={settlement.deductions} />
      <SubtractedLine label={t('exits.unpaidDues')} amount={settlement.unpaidDueAmount} />
      {toPaise(outstandingAmount) > 0 ? (
        <TotalBanner tone="danger" label={t('exits.stillOwed')} amount={outstandingAmount} />
      ) : (
        <TotalBanner tone="success" label={t('exits.refund')} amount={refund} />
      )}
      {toPaise(prepaidRentAmount) > 0 && (
        <Banner
          tone="warning"
          message={t('exits.prepaidRent', { amount: formatAmount(prepaidRentAmount) })}
        />
      )}
    </Card>
  );
}

function SettlementSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={20} />
        <SkeletonBlock height={20} />
        <SkeletonBlock height={20} />
        <SkeletonBlock height={50} />
      </Card>
    </Skeleton>
  );
}
