import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStepper } from '@/components/controls/MonthStepper';
import { Card } from '@/components/layout/Card';
import { QueryContent } from '@/components/states/QueryView';
import { useScope } from '@/session/scope';
import { getCurrentPeriod } from '@/utils/dates';

import { useMonthReportQuery } from '../hooks/reportQueries';
import { IncomeCard } from './IncomeCard';
import { OutcomeCard } from './OutcomeCard';
import { ReportSkeleton } from './ReportSkeleton';

export function MonthReports() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(getCurrentPeriod);
  const reportQuery = useMonthReportQuery(useScope().propertyId, period);

  return (
    <>
      <Card>
        <MonthStepper period={period} onChange={setPeriod} />
      </Card>
      <QueryContent
        query={reportQuery}
        errorTitle={t('reports.monthLoadFailed')}
        skeleton={<ReportSkeleton />}
        isInline
      >
        {({ income, visits, tasks }) => (
          <>
            <IncomeCard income={income} />
            <OutcomeCard
              title={t('reports.visits.title')}
              outcomes={[
                {
                  label: t('reports.visits.converted'),
                  count: visits.convertedCount,
                  tone: 'success',
                },
                {
                  label: t('reports.visits.notInterested'),
                  count: visits.notInterestedCount,
                  tone: 'neutral',
                },
                { label: t('reports.visits.noShow'), count: visits.noShowCount, tone: 'neutral' },
              ]}
              emptyMessage={t('reports.visits.empty')}
            />
            <OutcomeCard
              title={t('reports.tasks.title')}
              outcomes={[
                { label: t('reports.tasks.onTime'), count: tasks.onTimeCount, tone: 'success' },
                { label: t('reports.tasks.late'), count: tasks.lateCount, tone: 'warning' },
                { label: t('reports.tasks.overdue'), count: tasks.overdueCount, tone: 'danger' },
                { label: t('reports.tasks.skipped'), count: tasks.skippedCount, tone: 'neutral' },
              ]}
              emptyMessage={t('reports.tasks.empty')}
            />
          </>
        )}
      </QueryContent>
    </>
  );
}
