import { makeStyles } from '@rneui/themed';
import type { MonthDues } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Flex';
import { radius, spacing, typography } from '@/design-system';
import { formatMonth, formatShortMonth } from '@/utils/dateFormat';
import { formatAmount, toPaise } from '@/utils/money';

import { formatAxisAmount, getAxisMaximum } from '../chartScale';
import { ReportCard } from './ReportCard';

const PLOT_HEIGHT = 120;
const MAX_BAR_WIDTH = 26;

export function DuesByMonthCard({ months }: { months: MonthDues[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const axisPaise = getAxisMaximum(
    Math.max(...months.map(({ billedAmount }) => toPaise(billedAmount))),
  );
  const getHeight = (amount: string) => (toPaise(amount) / axisPaise) * PLOT_HEIGHT;
  const descriptions = months.map(({ month, paidAmount, outstandingAmount }) =>
    t('reports.dues.monthTotals', {
      month: formatMonth(month),
      paid: formatAmount(paidAmount),
      unpaid: formatAmount(outstandingAmount),
    }),
  );
  const legend = (
    <Row aria-hidden>
      {(['paid', 'unpaid'] as const).map((series) => (
        <Row key={series} gap="xs">
          <View style={[styles.legendDot, styles[series]]} />
          <Text variant="caption">{t(`reports.dues.${series}`)}</Text>
        </Row>
      ))}
    </Row>
  );

  return (
    <ReportCard title={t('reports.dues.title')} legend={legend}>
      <Row gap="none" align="flex-start" role="radiogroup" style={styles.chart}>
        <View style={styles.axis} aria-hidden>
          {[axisPaise, axisPaise / 2, 0].map((paise) => (
            <Text key={paise} variant="caption" color="secondaryText">
              {formatAxisAmount(paise)}
            </Text>
          ))}
        </View>
        {months.map(({ month, billedAmount, paidAmount }, index) => (
          <Touchable
            key={month}
            role="radio"
            aria-label={descriptions[index]}
            aria-checked={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <View style={[styles.bar, styles.unpaid, { height: getHeight(billedAmount) }]}>
                <View style={[styles.paid, { height: getHeight(paidAmount) }]} />
              </View>
            </View>
            <Text
              variant={index === selectedIndex ? 'captionStrong' : 'caption'}
              color={index === selectedIndex ? 'info' : 'secondaryText'}
            >
              {formatShortMonth(month)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Card variant="inset">
        <Text variant="small" color="secondaryText">
          {descriptions[selectedIndex]}
        </Text>
      </Card>
    </ReportCard>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  chart: { paddingTop: spacing.sm },
  // Half a line above and below the plot centres each label on its value.
  axis: {
    height: PLOT_HEIGHT + typography.caption.lineHeight,
    marginTop: -typography.caption.lineHeight / 2,
    justifyContent: 'space-between',
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plot: { width: '65%', maxWidth: MAX_BAR_WIDTH, height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    justifyContent: 'flex-end',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    overflow: 'hidden',
  },
  legendDot: { width: 8, height: 8, borderRadius: radius.pill },
  paid: { backgroundColor: palette.infoSolid },
  unpaid: { backgroundColor: palette.infoTint },
}));
