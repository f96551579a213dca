import type { NoticeResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/display/Banner';
import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { formatTenantAndBed } from '@/features/rooms/bedDisplay';
import { useScope } from '@/session/scope';

import { useApproveNoticeMutation, useRejectNoticeMutation } from '../hooks/noticeQueries';

/** The next step of an open notice. */
export function NoticeFooter({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const { hasPermission } = useScope();

  if (notice.status === 'submitted') {
    return <DecisionButtons notice={notice} />;
  }
  if (!hasPermission('complete_exit', notice.propertyId)) {
    return (
      <Banner tone="neutral" icon="lock-closed-outline" message={t('exits.needsPermission')} />
    );
  }
  return (
    <Button
      label={t('exits.complete')}
      onPress={() => router.navigate(`/notices/${notice.id}/exit`)}
    />
  );
}

function DecisionButtons({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const approveMutation = useApproveNoticeMutation(notice.id);
  const rejectMutation = useRejectNoticeMutation(notice.id);
  const [isRejectionOpen, setIsRejectionOpen] = useState(false);

  return (
    <>
      <EqualColumns>
        <Button
          label={t('notices.reject')}
          variant="outline"
          onPress={() => setIsRejectionOpen(true)}
        />
        <Button
          label={t('notices.approve')}
          isLoading={approveMutation.isPending}
          isDisabled={approveMutation.isSuccess}
          onPress={() =>
            showOutcomeToast(
              approveMutation.mutateAsync(),
              t('notices.approved', { name: notice.tenantName }),
            )
          }
        />
      </EqualColumns>
      {isRejectionOpen && (
        <ReasonSheet
          title={t('notices.rejectTitle')}
          subtitle={formatTenantAndBed(notice)}
          successMessage={t('notices.rejected')}
          isDestructive
          saveReason={rejectMutation.mutateAsync}
          onClose={() => setIsRejectionOpen(false)}
        />
      )}
    </>
  );
}
