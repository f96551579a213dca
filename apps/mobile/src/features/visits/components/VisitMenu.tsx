import type { VisitResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/overlays/ActionMenu';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showOutcomeToast } from '@/components/overlays/toastStore';

import { useCancelVisitMutation } from '../hooks/visitQueries';
import { isOpenVisit } from '../visitFilters';

export function VisitMenu({ visit }: { visit: VisitResponse }) {
  const { t } = useTranslation();
  const cancelMutation = useCancelVisitMutation(visit.id);

  async function cancelVisit() {
    const isConfirmed = await confirmAction({
      title: t('visits.cancelTitle'),
      message: t('visits.cancelMessage', { name: visit.visitorName }),
      confirmLabel: t('visits.cancel'),
      cancelLabel: t('visits.keep'),
    });
    if (isConfirmed) {
      await showOutcomeToast(cancelMutation.mutateAsync(), t('visits.cancelled'));
    }
  }

  return (
    <ActionMenu
      title={visit.visitorName}
      actions={[
        {
          label: t('visits.cancel'),
          icon: 'close-circle-outline',
          isDestructive: true,
          isHidden: !isOpenVisit(visit),
          onPress: cancelVisit,
        },
      ]}
    />
  );
}
