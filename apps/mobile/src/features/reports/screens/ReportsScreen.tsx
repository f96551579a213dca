import type { OverviewReportResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryView } from '@/components/states/QueryView';
import { StateMessage } from '@/components/states/StateMessage';
import { ExportButton } from '@/features/exports/components/ExportButton';
import { useScope, useScopeName } from '@/session/scope';
import { toPaise } from '@/utils/money';

import { CollectionsCard } from '../components/CollectionsCard';
import { DuesByMonthCard } from '../components/DuesByMonthCard';
import { MonthReports } from '../components/MonthReports';
import { OccupancyCard } from '../components/OccupancyCard';
import { OverdueByAgeCard } from '../components/OverdueByAgeCard';
import { ReportSkeleton } from '../components/ReportSkeleton';
import { useOverviewReportQuery } from '../hooks/reportQueries';

export function ReportsScreen() {
  const { t } = useTranslation();
  const scopeName = useScopeName();
  const overviewQuery = useOverviewReportQuery(useScope().propertyId);

  return (
    <ScreenLayout title={t('reports.title')} subtitle={scopeName} actions={<ExportButton />}>
      <QueryView
        query={overviewQuery}
        errorTitle={t('reports.loadFailed')}
        skeleton={<ReportSkeleton />}
      >
        {(overview) => <ReportCards overview={overview} />}
      </QueryView>
    </ScreenLayout>
  );
}

function ReportCards({ overview }: { overview: OverviewReportResponse }) {
  const { t } = useTranslation();
  const { duesByMonth, overdueByAge, occupancy } = overview;
  const hasDues = duesByMonth.some(({ billedAmount }) => toPaise(billedAmount) > 0);

  if (occupancy.bedCount === 0 && !hasDues) {
    return (
      <StateMessage
        icon="bar-chart-outline"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
        action={{
          label: t('rooms.addRooms'),
          icon: 'add',
          onPress: () => router.navigate('/rooms/new'),
        }}
      />
    );
  }
  return (
    <>
      <DuesByMonthCard months={duesByMonth} />
      <OverdueByAgeCard groups={overdueByAge} />
      <CollectionsCard />
      <OccupancyCard occupancy={occupancy} />
      <MonthReports />
    </>
  );
}
