import type { DueSummaryResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStepper } from '@/components/controls/MonthStepper';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { QueryContent } from '@/components/states/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useScope } from '@/session/scope';
import { formatMonth } from '@/utils/dateFormat';
import { toPeriod } from '@/utils/dates';
import { formatAmount, toPaise } from '@/utils/money';

import { useDueSummaryQuery } from '../hooks/dueQueries';
import { MonthAmounts } from './MonthAmounts';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={8} />
    <SkeletonBlock height={40} />
    <SkeletonBlock height={40} />
  </Skeleton>
);

export function MonthSummaryCard() {
  const { t } = useTranslation();
  const { propertyId, today } = useScope();
  const currentPeriod = toPeriod(today);
  // Null follows the current month, because the tab stays mounted across a month's end.
  const [otherPeriod, setOtherPeriod] = useState<string | null>(null);
  const period = otherPeriod ?? currentPeriod;
  const summaryQuery = useDueSummaryQuery(propertyId, period);

  return (
    <Card>
      <MonthStepper
        period={period}
        onChange={(newPeriod) => setOtherPeriod(newPeriod === currentPeriod ? null : newPeriod)}
      />
      <QueryContent
        query={summaryQuery}
        errorTitle={t('payments.totalsLoadFailed')}
        skeleton={SKELETON}
        isInline
      >
        {(summary) => <MonthTotals summary={summary} />}
      </QueryContent>
    </Card>
  );
}

function MonthTotals({ summary }: { summary: DueSummaryResponse }) {
  const { t } = useTranslation();
  const hasAdvance = toPaise(summary.advanceReceivedAmount) > 0;

  return (
    <>
      <ProgressBar
        segments={[
          { value: toPaise(summary.paidAmount), color: 'successSolid' },
          { value: toPaise(summary.outstandingAmount), color: 'dangerSolid' },
        ]}
      />
      <MonthAmounts summary={summary} />
      <Card variant="inset">
        <Text variant="caption" color="secondaryText">
          {t(hasAdvance ? 'payments.receivedWithAdvance' : 'payments.received', {
            month: formatMonth(summary.month),
            amount: formatAmount(summary.receivedAmount),
            advance: formatAmount(summary.advanceReceivedAmount),
          })}
        </Text>
      </Card>
    </>
  );
}
