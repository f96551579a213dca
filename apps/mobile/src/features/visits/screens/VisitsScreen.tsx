import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';

import { VisitListLayout } from '../components/VisitListLayout';
import { useVisitsQuery } from '../hooks/visitQueries';
import { filterVisits, type VisitTab } from '../visitFilters';

/** The label has the tab's count once all of its visits are loaded. */
function useCountedTabOption(tab: VisitTab) {
  const { t } = useTranslation();
  const { data, hasNextPage } = useVisitsQuery(tab);
  const count = data && !hasNextPage ? filterVisits(data, tab).length : 0;
  const name = t(`visits.statuses.${tab}`);
  return { value: tab, label: count > 0 ? `${name} ${count}` : name };
}

export function VisitsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<VisitTab>('requested');
  const visitsQuery = useVisitsQuery(tab);
  const tabOptions = [
    useCountedTabOption('requested'),
    useCountedTabOption('accepted'),
    { value: 'closed' as const, label: t('visits.statuses.closed') },
  ];

  return (
    <VisitListLayout
      title={t('visits.title')}
      toolbar={<SegmentedControl options={tabOptions} value={tab} onChange={setTab} />}
      filter={tab}
      query={visitsQuery}
      visits={filterVisits(visitsQuery.data ?? [], tab)}
    />
  );
}
