import type { TicketResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EqualColumns } from '@/components/layout/EqualColumns';

import { useTicketStatusActions } from '../hooks/useTicketStatusActions';
import { canSetAssetCondition } from '../ticketSchemas';
import { ResolveSheet } from './ResolveSheet';

export function TicketStatusButtons({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const { changeStatus, closeTicket } = useTicketStatusActions(ticket);
  const [isResolving, setIsResolving] = useState(false);
  const isStarted = ticket.status === 'in_progress';

  function resolveTicket() {
    if (canSetAssetCondition(ticket)) {
      setIsResolving(true);
    } else {
      changeStatus({ status: 'resolved' });
    }
  }

  if (ticket.status === 'closed') {
    return null;
  }
  if (ticket.status === 'resolved') {
    return (
      <EqualColumns>
        <Button
          label={t('tickets.actions.open')}
          variant="outline"
          onPress={() => changeStatus({ status: 'open' })}
        />
        <Button label={t('tickets.actions.closed')} variant="tonal" onPress={closeTicket} />
      </EqualColumns>
    );
  }
  return (
    <>
      <EqualColumns>
        <Button
          label={t('tickets.actions.resolved')}
          icon={isStarted ? 'checkmark' : undefined}
          variant={isStarted ? 'primary' : 'outline'}
          onPress={resolveTicket}
        />
        {!isStarted && (
          <Button
            label={t('tickets.actions.in_progress')}
            onPress={() => changeStatus({ status: 'in_progress' })}
          />
        )}
      </EqualColumns>
      {isResolving && <ResolveSheet ticket={ticket} onClose={() => setIsResolving(false)} />}
    </>
  );
}
