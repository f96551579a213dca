import type { NoticeResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/display/Avatar';
import { Badge } from '@/components/display/Badge';
import { ListRow } from '@/components/lists/ListRow';
import { formatBedCode } from '@/features/rooms/bedDisplay';
import { useScope } from '@/session/scope';
import { formatShortDate } from '@/utils/dateFormat';
import { joinDetails, joinLines } from '@/utils/text';

import { isExitDue } from '../noticeFilters';
import { NoticeStatusBadge } from './NoticeStatusBadge';

export function NoticeRow({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const { isAllProperties } = useScope();
  const date = formatShortDate(notice.exitedOn ?? notice.exitDate);

  return (
    <ListRow
      title={notice.tenantName}
      subtitle={joinLines(
        isAllProperties && notice.propertyName,
        joinDetails(formatBedCode(notice), t(`notices.keyDates.${notice.status}`, { date })),
      )}
      leading={<Avatar name={notice.tenantName} />}
      trailing={
        <>
          <NoticeStatusBadge status={notice.status} />
          {notice.status === 'submitted' && notice.isShortNotice && (
            <Badge tone="danger" label={t('notices.shortNotice')} />
          )}
          {isExitDue(notice) && <Badge tone="danger" label={t('notices.exitDue')} />}
        </>
      }
      onPress={() => router.navigate(`/notices/${notice.id}`)}
    />
  );
}
