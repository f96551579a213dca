import type { IncomeReport } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { BarList } from '@/components/display/BarList';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { formatAmount, formatPaise, toPaise } from '@/utils/money';

import { ReportCard } from './ReportCard';

export function IncomeCard({ income }: { income: IncomeReport }) {
  const { t } = useTranslation();
  const netPaise = toPaise(income.netAmount);
  const incomeParts = [
    { label: t('reports.income.received'), paise: toPaise(income.receivedAmount) },
    { label: t('reports.income.paidFromAdvance'), paise: toPaise(income.paidFromAdvanceAmount) },
    { label: t('reports.income.advanceKept'), paise: toPaise(income.advanceKeptAmount) },
    { label: t('reports.income.rentReturned'), paise: -toPaise(income.rentReturnedAmount) },
  ].filter(({ paise }) => paise !== 0);

  return (
    <ReportCard title={t('reports.income.title')}>
      <BarList
        bars={[
          {
            label: t('reports.income.income'),
            value: Math.max(toPaise(income.incomeAmount), 0),
            valueText: formatAmount(income.incomeAmount),
            color: 'successSolid',
          },
          {
            label: t('reports.income.expenses'),
            value: toPaise(income.expenseAmount),
            valueText: formatAmount(income.expenseAmount),
            color: 'warningSolid',
          },
        ]}
      />
      <Card variant="inset">
        <SummaryLine
          isTotal
          label={t(netPaise < 0 ? 'reports.income.loss' : 'reports.income.profit')}
          value={formatPaise(Math.abs(netPaise))}
          color={netPaise < 0 ? 'danger' : 'success'}
        />
      </Card>
      {incomeParts.length > 1 && (
        <>
          <Text variant="smallStrong">{t('reports.income.breakdown')}</Text>
          {incomeParts.map(({ label, paise }) => (
            <SummaryLine key={label} label={label} value={formatPaise(paise)} />
          ))}
        </>
      )}
      <Text variant="caption" color="secondaryText">
        {t('reports.income.note')}
      </Text>
    </ReportCard>
  );
}
