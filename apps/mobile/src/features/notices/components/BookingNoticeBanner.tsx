import type { BookingResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { formatShortDate } from '@/utils/dateFormat';

import { useBookingNotice } from '../hooks/noticeQueries';
import { isOpenStatus } from '../noticeFilters';

/** Links a booking to its open notice, or to its exit statement. */
export function BookingNoticeBanner({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const notice = useBookingNotice(booking);

  if (!notice) {
    return null;
  }
  const { id, status, exitDate, exitedOn } = notice;
  const isOpen = isOpenStatus(status);
  return (
    <Banner
      tone={isOpen ? 'warning' : 'neutral'}
      icon="exit-outline"
      message={t(`notices.bookingBanners.${isOpen ? status : 'exited'}`, {
        date: formatShortDate(exitedOn ?? exitDate),
      })}
      action={{
        label: t(isOpen ? 'notices.viewNotice' : 'notices.viewStatement'),
        onPress: () => router.navigate(`/notices/${id}`),
      }}
    />
  );
}
