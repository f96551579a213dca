import type { TicketResponse, TicketStatus, TicketStatusChange } from '@roostdesk/contracts';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showErrorToast, showSuccessToast } from '@/components/overlays/toastStore';
import { useOutboxActions } from '@/offline/useOutbox';

import { commentEntity, ticketStatusEntity } from '../ticketEntities';

/** The `queue` functions are for forms and throw on a storage error. The others show a toast. */
interface TicketActions {
  queueComment(body: string): void;
  queueStatusChange(change: TicketStatusChange): void;
  changeStatus(status: TicketStatus): void;
  closeTicket(): Promise<void>;
}

export function useTicketActions({ id, title, kind, assetName }: TicketResponse): TicketActions {
  const { t } = useTranslation();
  const { enqueueItem } = useOutboxActions();

  function queueComment(body: string) {
    enqueueItem(commentEntity, { ticket: { id, title }, comment: { id: randomUUID(), body } });
  }

  function queueStatusChange(change: TicketStatusChange) {
    enqueueItem(ticketStatusEntity, { ticket: { id, title, kind, assetName }, change });
    showSuccessToast(t(`tickets.statusChanges.${change.status}`));
  }

  function changeStatus(status: TicketStatus) {
    try {
      queueStatusChange({ status });
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  async function closeTicket() {
    const isConfirmed = await confirmAction({
      title: t('tickets.closeTitle'),
      message: t('tickets.closeMessage', { title }),
      confirmLabel: t('tickets.actions.closed'),
      isDestructive: false,
    });
    if (isConfirmed) {
      changeStatus('closed');
    }
  }

  return { queueComment, queueStatusChange, changeStatus, closeTicket };
}
