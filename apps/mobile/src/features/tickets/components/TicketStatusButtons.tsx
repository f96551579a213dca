import type { TicketResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EqualColumns } from '@/components/layout/EqualColumns';

import { useTicketActions } from '../hooks/useTicketActions';
import { ResolveSheet } from './ResolveSheet';

/** Resolve opens a sheet, so that the second press of a double tap changes no status. */
export function TicketStatusButtons({ ticket }: { ticket: TicketResponse }) {
  const [isResolving, setIsResolving] = useState(false);

  return (
    <>
      <NextStatusButtons ticket={ticket} onResolve={() => setIsResolving(true)} />
      {isResolving && <ResolveSheet ticket={ticket} onClose={() => setIsResolving(false)} />}
    </>
  );
}

function NextStatusButtons({ ticket, onResolve }: { ticket: TicketResponse; onResolve(): void }) {
  const { t } = useTranslation();
  const { changeStatus, closeTicket } = useTicketActions(ticket);

  switch (ticket.status) {
    case 'open':
      return (
        <EqualColumns>
          <Button label={t('tickets.actions.resolved')} variant="outline" onPress={onResolve} />
          <Button
            label={t('tickets.actions.in_progress')}
            onPress={() => changeStatus('in_progress')}
          />
        </EqualColumns>
      );
    case 'in_progress':
      return <Button label={t('tickets.actions.resolved')} icon="checkmark" onPress={onResolve} />;
    case 'resolved':
      return (
        <EqualColumns>
          <Button
            label={t('tickets.actions.open')}
            variant="outline"
            onPress={() => changeStatus('open')}
          />
          <Button label={t('tickets.actions.closed')} variant="tonal" onPress={closeTicket} />
        </EqualColumns>
      );
    case 'closed':
      return null;
  }
}
