import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import type { AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { getToday } from '@/utils/dates';

import type { NoticeFormInput } from '../noticeSchema';
import { NoticePeriodBanner } from './NoticePeriodBanner';

export function NoticeDateFields({
  form,
  noticeDays,
}: {
  form: AppForm<NoticeFormInput>;
  noticeDays: number;
}) {
  const { t } = useTranslation();
  const [noticeDate, exitDate] = useWatch({
    control: form.control,
    name: ['noticeDate', 'exitDate'],
  });

  return (
    <>
      <EqualColumns minWidth={150}>
        <DateField
          form={form}
          name="noticeDate"
          label={t('notices.noticeDate')}
          maximumDate={getToday()}
        />
        <DateField
          form={form}
          name="exitDate"
          label={t('notices.exitDate')}
          minimumDate={noticeDate}
        />
      </EqualColumns>
      <NoticePeriodBanner noticeDate={noticeDate} exitDate={exitDate} noticeDays={noticeDays} />
    </>
  );
}
