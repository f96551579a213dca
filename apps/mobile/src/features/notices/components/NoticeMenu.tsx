import type { NoticeResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { formatBedName } from '@/features/rooms/bedDisplay';

import { useWithdrawNoticeMutation } from '../hooks/noticeQueries';

/** The secondary actions of an open notice. */
export function NoticeMenu({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const withdrawMutation = useWithdrawNoticeMutation(notice.id);

  async function withdrawNotice() {
    const isConfirmed = await confirmAction({
      title: t('notices.withdrawTitle'),
      message: t('notices.withdrawMessage', {
        name: notice.tenantName,
        bed: formatBedName(notice),
      }),
      confirmLabel: t('notices.withdraw'),
    });
    if (isConfirmed) {
      await showOutcomeToast(withdrawMutation.mutateAsync(), t('notices.withdrawn'));
    }
  }

  return (
    <ActionMenu
      title={notice.tenantName}
      actions={[
        {
          label: t('notices.edit'),
          icon: 'calendar-outline',
          onPress: () => router.navigate(`/notices/${notice.id}/edit`),
        },
        {
          label: t('notices.withdraw'),
          icon: 'arrow-undo-outline',
          isDestructive: true,
          onPress: withdrawNotice,
        },
      ]}
    />
  );
}
