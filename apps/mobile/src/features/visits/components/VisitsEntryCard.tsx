import { useTranslation } from 'react-i18next';

import { EntryCard } from '@/components/lists/EntryCard';
import { useDashboardQuery } from '@/features/dashboard/hooks/dashboardQueries';

export function VisitsEntryCard() {
  const { t } = useTranslation();
  const dashboard = useDashboardQuery().data;

  return (
    <EntryCard
      title={t('visits.title')}
      summary={dashboard && t('visits.requestCount', { count: dashboard.requestedVisitCount })}
      icon="calendar-outline"
      href="/tenants/visits"
    />
  );
}
