import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreenLayout } from '@/features/shell/components/TabScreenLayout';
import { useScope } from '@/session/scope';

import { TicketList } from '../components/TicketList';
import type { TicketFilters } from '../hooks/ticketQueries';
import { useTicketList } from '../hooks/useTicketList';

export function MyTicketsScreen() {
  // A manager's query holds everyone's tickets, which belong under Operations.
  return useScope().hasPermission('manage_work') ? <Redirect href="/" /> : <MyTicketList />;
}

function MyTicketList() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TicketFilters['status']>('current');
  const { query, tickets } = useTicketList({ status });
  const raiseAction = { label: t('tickets.raise'), onPress: () => router.navigate('/tickets/new') };

  return (
    <TabScreenLayout
      title={t('tickets.myTickets')}
      createAction={tickets.length > 0 || !query.data ? raiseAction : undefined}
    >
      <TicketList
        query={query}
        tickets={tickets}
        status={status}
        onStatusChange={setStatus}
        raiseAction={raiseAction}
      />
    </TabScreenLayout>
  );
}
