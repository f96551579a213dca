import type { DueSummaryResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { FactRow, type Fact } from '@/components/display/FactRow';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Column } from '@/components/layout/Flex';
import { formatAmount, toPaise } from '@/utils/money';

/** The screen's padding, the card's padding and border, and the gaps between the columns. */
const ROW_SPACING = 82;
const MIN_COLUMN_WIDTH = 80;
const CHARACTER_WIDTH = 10;

/** Billed, paid and outstanding: side by side if all three fit, and otherwise one per line. */
export function MonthAmounts({ summary }: { summary: DueSummaryResponse }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const facts: Fact[] = [
    { label: t('payments.billed'), value: formatAmount(summary.billedAmount) },
    {
      label: t('payments.statuses.paid'),
      value: formatAmount(summary.paidAmount),
      color: 'success',
    },
    {
      label: t('payments.outstanding'),
      value: formatAmount(summary.outstandingAmount),
      color: toPaise(summary.outstandingAmount) > 0 ? 'danger' : undefined,
    },
  ];
  const valueWidths = facts.map(({ value }) => value.length * CHARACTER_WIDTH);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...valueWidths) * fontScale;

  if (width >= ROW_SPACING + facts.length * columnWidth) {
    return <FactRow valueVariant="heading" facts={facts} />;
  }
  return (
    <Column gap="xs">
      {facts.map((fact) => (
        <SummaryLine key={fact.label} {...fact} />
      ))}
    </Column>
  );
}
