import type { NoticeResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/display/Banner';
import { FactRow } from '@/components/display/FactRow';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Flex';
import { BookingLinkRow } from '@/features/bookings/components/BookingLinkRow';
import { formatShortDate } from '@/utils/dateFormat';
import { countDaysBetween } from '@/utils/dates';

import { isExitDue } from '../noticeFilters';
import { NoticePeriodBanner } from './NoticePeriodBanner';
import { NoticeStatusBadge } from './NoticeStatusBadge';

export function NoticeCard({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const { checkInDate, noticeDate, exitDate, exitedOn, approvedByName, rejectionReason } = notice;
  const noticeFact = { label: t('notices.noticeDate'), value: formatShortDate(noticeDate) };
  const facts = exitedOn
    ? [
        { label: t('exits.checkedIn'), value: formatShortDate(checkInDate) },
        noticeFact,
        { label: t('exits.movedOut'), value: formatShortDate(exitedOn) },
      ]
    : [
        noticeFact,
        { label: t('notices.exitDate'), value: formatShortDate(exitDate) },
        {
          label: t('notices.gap'),
          value: t('notices.dayCount', { count: countDaysBetween(noticeDate, exitDate) }),
        },
      ];

  return (
    <Card style={styles.card}>
      <BookingLinkRow tenant={notice} trailing={<NoticeStatusBadge status={notice.status} />} />
      <Column>
        <Card variant="inset">
          <FactRow facts={facts} />
        </Card>
        {notice.isShortNotice && <NoticePeriodBanner {...notice} />}
        {isExitDue(notice) && (
          <Banner tone="danger" icon="time-outline" message={t('notices.exitDueMessage')} />
        )}
        {rejectionReason !== null && (
          <Banner
            tone="danger"
            message={t('notices.rejectedBecause', { reason: rejectionReason })}
          />
        )}
        {approvedByName !== null && (
          <Text variant="small" color="secondaryText">
            {t('notices.approvedBy', { name: approvedByName })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The first row has its own vertical padding.
  card: { gap: 0, paddingTop: 0 },
});
