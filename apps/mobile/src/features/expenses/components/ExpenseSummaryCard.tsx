import { useTranslation } from 'react-i18next';

import { MonthStepper } from '@/components/controls/MonthStepper';
import { BarList } from '@/components/display/BarList';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Card } from '@/components/layout/Card';
import { QueryContent } from '@/components/states/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { useScope } from '@/session/scope';
import { formatAmount, toPaise } from '@/utils/money';

import { useExpenseSummaryQuery } from '../hooks/expenseQueries';

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={46} />
    <SkeletonBlock />
    <SkeletonBlock />
  </Skeleton>
);

interface ExpenseSummaryCardProps {
  period: string;
  onChangePeriod(period: string): void;
}

export function ExpenseSummaryCard({ period, onChangePeriod }: ExpenseSummaryCardProps) {
  const { t } = useTranslation();
  const summaryQuery = useExpenseSummaryQuery(useScope().propertyId, period);

  return (
    <Card>
      <MonthStepper period={period} onChange={onChangePeriod} />
      <QueryContent
        query={summaryQuery}
        errorTitle={t('expenses.totalsLoadFailed')}
        skeleton={SKELETON}
        isInline
      >
        {({ totalAmount, categories }) => (
          <>
            <Card variant="inset">
              <SummaryLine
                isTotal
                label={t('expenses.totalSpent')}
                value={formatAmount(totalAmount)}
              />
            </Card>
            {categories.length > 0 && (
              <BarList
                bars={categories.map(({ category, amount }) => ({
                  label: t(`expenses.categories.${category}`),
                  value: toPaise(amount),
                  valueText: formatAmount(amount),
                  color: 'infoSolid',
                }))}
              />
            )}
          </>
        )}
      </QueryContent>
    </Card>
  );
}
