import type { NoticeResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { countDaysBetween } from '@/utils/dates';

type NoticePeriod = Pick<NoticeResponse, 'noticeDate' | 'exitDate' | 'noticeDays'>;

/** Compares the days between the two dates with the required `noticeDays`. */
export function NoticePeriodBanner({ noticeDate, exitDate, noticeDays }: NoticePeriod) {
  const { t } = useTranslation();
  const count = countDaysBetween(noticeDate, exitDate);

  if (count < 0) {
    return null;
  }
  if (count < noticeDays) {
    return (
      <Banner
        tone="warning"
        message={t('notices.shortWarning', { count, requiredDays: noticeDays })}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="checkmark-circle-outline"
      message={t('notices.fullNotice', { count })}
    />
  );
}
