import type { CollectionReportResponse, ModeTotal } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthStepper } from '@/components/controls/MonthStepper';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Stepper } from '@/components/controls/Stepper';
import { Avatar } from '@/components/display/Avatar';
import { BarList } from '@/components/display/BarList';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Column, Row } from '@/components/layout/Flex';
import { QueryContent } from '@/components/states/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { spacing } from '@/design-system';
import { useScope } from '@/session/scope';
import { formatDate, formatRelativeDate } from '@/utils/dateFormat';
import { getCurrentPeriod, getToday, shiftDate, shiftPeriod } from '@/utils/dates';
import { formatAmount, toPaise } from '@/utils/money';

import { useCollectionReportQuery } from '../hooks/reportQueries';
import { ReportCard } from './ReportCard';

const RANGE_UNITS = ['day', 'month'] as const;

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={46} />
    <SkeletonBlock height={120} />
  </Skeleton>
);

function getMonthRange(period: string) {
  return { startDate: `${period}-01`, endDate: shiftDate(`${shiftPeriod(period, 1)}-01`, -1) };
}

export function CollectionsCard() {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<(typeof RANGE_UNITS)[number]>('day');
  const [date, setDate] = useState(getToday);
  const [period, setPeriod] = useState(getCurrentPeriod);
  const reportQuery = useCollectionReportQuery(
    useScope().propertyId,
    unit === 'day' ? { startDate: date, endDate: date } : getMonthRange(period),
  );

  return (
    <ReportCard title={t('reports.collections.title')}>
      <SegmentedControl
        options={RANGE_UNITS.map((value) => ({
          value,
          label: t(`reports.collections.units.${value}`),
        }))}
        value={unit}
        onChange={setUnit}
      />
      <View style={{ paddingVertical: spacing.xs }}>
        {unit === 'day' ? (
          <Stepper
            label={formatRelativeDate(date, formatDate)}
            previousLabel={t('reports.collections.previousDay')}
            nextLabel={t('reports.collections.nextDay')}
            onStep={(step) => setDate(shiftDate(date, step))}
          />
        ) : (
          <MonthStepper period={period} onChange={setPeriod} />
        )}
      </View>
      <QueryContent
        query={reportQuery}
        errorTitle={t('reports.collections.loadFailed')}
        skeleton={SKELETON}
        isInline
      >
        {(report) => <CollectionTotals report={report} />}
      </QueryContent>
    </ReportCard>
  );
}

function CollectionTotals({ report }: { report: CollectionReportResponse }) {
  const { t } = useTranslation();
  const formatModeTotal = ({ mode, amount }: ModeTotal) =>
    t('reports.collections.modeAmount', {
      mode: t(`payments.modes.${mode}`),
      amount: formatAmount(amount),
    });

  if (report.collectors.length === 0) {
    return (
      <Card variant="inset">
        <Text color="secondaryText" align="center">
          {t('reports.collections.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <Card variant="inset">
        <SummaryLine
          isTotal
          label={t('reports.collections.total')}
          value={formatAmount(report.totalAmount)}
        />
        {toPaise(report.advanceAmount) > 0 && (
          <Text variant="caption" color="secondaryText">
            {t('reports.collections.includesAdvance', {
              amount: formatAmount(report.advanceAmount),
            })}
          </Text>
        )}
      </Card>
      <BarList
        bars={report.modes.map(({ mode, amount }) => ({
          label: t(`payments.modes.${mode}`),
          value: toPaise(amount),
          valueText: formatAmount(amount),
          color: 'infoSolid',
        }))}
      />
      <Divider />
      {report.collectors.map(({ userId, name, amount, modes }) => (
        <Row key={userId}>
          <Avatar name={name} />
          <Column gap="none" fill>
            <SummaryLine label={name} value={formatAmount(amount)} color="text" />
            <Row gap="none" wrap style={{ columnGap: spacing.md }}>
              {modes.map((total) => (
                <Text key={total.mode} variant="small" color="secondaryText">
                  {formatModeTotal(total)}
                </Text>
              ))}
            </Row>
          </Column>
        </Row>
      ))}
    </>
  );
}
