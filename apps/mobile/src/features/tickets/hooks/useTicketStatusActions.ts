import type { TicketResponse, TicketStatusChange } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlays/confirmAction';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { useOutboxActions } from '@/offline/useOutbox';

import { ticketStatusEntity } from '../ticketEntities';

export function useTicketStatusActions({ id, title, kind, assetName }: TicketResponse): {
  changeStatus(change: TicketStatusChange): void;
  closeTicket(): Promise<void>;
} {
  const { t } = useTranslation();
  const { enqueueItem } = useOutboxActions();

  function changeStatus(change: TicketStatusChange) {
    enqueueItem(ticketStatusEntity, { ticket: { id, title, kind, assetName }, change });
    showSuccessToast(t(`tickets.statusChanges.${change.status}`));
  }

  async function closeTicket() {
    const isConfirmed = await confirmAction({
      title: t('tickets.closeTitle'),
      message: t('tickets.closeMessage', { title }),
      confirmLabel: t('tickets.actions.closed'),
      isDestructive: false,
    });
    if (isConfirmed) {
      changeStatus({ status: 'closed' });
    }
  }

  return { changeStatus, closeTicket };
}
