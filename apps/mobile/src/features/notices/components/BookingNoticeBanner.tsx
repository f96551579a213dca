import type { BookingResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { useLedgerQuery } from '@/features/payments/hooks/ledgerQueries';
import { formatShortDate } from '@/utils/dateFormat';

import { useOpenBookingNotice } from '../hooks/noticeQueries';
import { isOpenStatus } from '../noticeFilters';

/** Links a booking to its open notice, or to its exit statement. */
export function BookingNoticeBanner({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const notice = useOpenBookingNotice(booking);
  const exitNoticeId = useLedgerQuery(booking.id).data?.exitNoticeId;

  if (notice && isOpenStatus(notice.status)) {
    return (
      <Banner
        tone="warning"
        icon="exit-outline"
        message={t(`notices.bookingBanners.${notice.status}`, {
          date: formatShortDate(notice.exitDate),
        })}
        action={{
          label: t('notices.viewNotice'),
          onPress: () => router.navigate(`/notices/${notice.id}`),
        }}
      />
    );
  }
  if (exitNoticeId && booking.exitedOn) {
    return (
      <Banner
        tone="neutral"
        icon="exit-outline"
        message={t('notices.bookingBanners.exited', { date: formatShortDate(booking.exitedOn) })}
        action={{
          label: t('notices.viewStatement'),
          onPress: () => router.navigate(`/notices/${exitNoticeId}`),
        }}
      />
    );
  }
  return null;
}
