import type { OverdueAgeGroup } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { BarList } from '@/components/display/BarList';
import { formatAmount, formatPaise, sumAmounts, toPaise } from '@/utils/money';

import { ReportCard } from './ReportCard';

export function OverdueByAgeCard({ groups }: { groups: OverdueAgeGroup[] }) {
  const { t } = useTranslation();
  const totalPaise = sumAmounts(groups.map(({ amount }) => amount));

  return (
    <ReportCard title={t('reports.overdue.title')} headline={formatPaise(totalPaise)}>
      <BarList
        bars={groups.map(({ minDays, maxDays, amount }, index) => ({
          label: maxDays
            ? t('reports.overdue.range', { minDays, maxDays })
            : t('reports.overdue.openRange', { days: minDays - 1 }),
          value: toPaise(amount),
          valueText: formatAmount(amount),
          color: index === 0 ? 'warningSolid' : 'dangerSolid',
        }))}
      />
    </ReportCard>
  );
}
