import { BarList } from '@/components/display/BarList';
import { Text } from '@/components/display/Text';
import type { Tone } from '@/design-system';

import { formatPercent } from '../chartScale';
import { ReportCard } from './ReportCard';

interface Outcome {
  label: string;
  count: number;
  tone: Tone;
}

interface OutcomeCardProps {
  title: string;
  /** The headline is the share of the first outcome. */
  outcomes: [Outcome, ...Outcome[]];
  emptyMessage: string;
}

export function OutcomeCard({ title, outcomes, emptyMessage }: OutcomeCardProps) {
  const totalCount = outcomes.reduce((sum, { count }) => sum + count, 0);

  if (totalCount === 0) {
    return (
      <ReportCard title={title}>
        <Text color="secondaryText">{emptyMessage}</Text>
      </ReportCard>
    );
  }
  return (
    <ReportCard title={title} headline={formatPercent(outcomes[0].count, totalCount)}>
      <BarList
        bars={outcomes.map(({ label, count, tone }) => ({
          label,
          value: count,
          valueText: String(count),
          color: `${tone}Solid`,
        }))}
      />
    </ReportCard>
  );
}
