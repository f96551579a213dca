import type { NoticeResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { formatTenantAndBed } from '@/features/rooms/bedDisplay';
import { goBack } from '@/utils/navigation';
import { pickChanges } from '@/utils/pickChanges';

import { NoticeDateFields } from '../components/NoticeDateFields';
import { NoticeGate } from '../components/NoticeGate';
import { useUpdateNoticeMutation } from '../hooks/noticeQueries';
import { noticeSchema } from '../noticeSchema';

export function EditNoticeScreen() {
  const { t } = useTranslation();

  return (
    <NoticeGate title={t('notices.edit')}>
      {(notice) => <EditNoticeForm notice={notice} />}
    </NoticeGate>
  );
}

function EditNoticeForm({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateNoticeMutation(notice.id);
  const [originalNotice] = useState(notice);
  const form = useAppForm({
    schema: noticeSchema,
    defaultValues: {
      bookingId: notice.bookingId,
      noticeDate: notice.noticeDate,
      exitDate: notice.exitDate,
    },
    saveValues: ({ noticeDate, exitDate }) =>
      updateMutation.mutateAsync(pickChanges(originalNotice, { noticeDate, exitDate })),
    onSaved: () => {
      showSuccessToast(t('notices.saved'));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('notices.edit')}
      subtitle={formatTenantAndBed(notice)}
      submitLabel={t('common.saveChanges')}
    >
      <NoticeDateFields form={form} noticeDays={notice.noticeDays} />
    </FormScreen>
  );
}
