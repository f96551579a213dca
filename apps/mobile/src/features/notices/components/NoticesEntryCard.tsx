import type { NoticeResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { EntryCard } from '@/components/lists/EntryCard';

import { useOpenNotices } from '../hooks/noticeQueries';
import { filterNotices } from '../noticeFilters';

export function NoticesEntryCard() {
  const { t } = useTranslation();
  const openNotices = useOpenNotices();

  function formatSummary(notices: NoticeResponse[]): string {
    const submittedCount = filterNotices(notices, 'submitted').length;
    if (submittedCount > 0) {
      return t('notices.toApproveCount', { count: submittedCount });
    }
    return notices.length > 0
      ? t('notices.leavingCount', { count: notices.length })
      : t('notices.emptyTitle');
  }

  return (
    <EntryCard
      title={t('notices.title')}
      summary={openNotices && formatSummary(openNotices)}
      icon="exit-outline"
      tone="warning"
      href="/tenants/notices"
    />
  );
}
