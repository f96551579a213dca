import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useScope, useScopeName } from '@/session/scope';
import { joinDetails } from '@/utils/text';

import { TicketList } from '../components/TicketList';
import type { TicketFilters } from '../hooks/ticketQueries';
import { useTicketList } from '../hooks/useTicketList';
import { parseTicketKind, TICKET_KINDS } from '../ticketDisplay';

/** With the route parameter `kind=all`, no tab is selected and the list has every kind. */
export function ServiceDeskScreen() {
  const { t } = useTranslation();
  const { isAllProperties } = useScope();
  const scopeName = useScopeName();
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState(parseTicketKind(params.kind ?? 'tenant'));
  const [status, setStatus] = useState<TicketFilters['status']>('current');
  const { query, tickets } = useTicketList({ status, kind });
  const raiseAction = {
    label: t('tickets.raise'),
    onPress: () => router.navigate(`/tickets/new?kind=${kind ?? 'tenant'}`),
  };

  return (
    <ScreenLayout
      title={t('tickets.title')}
      subtitle={joinDetails(scopeName, !kind && t('tickets.allTickets'))}
      actions={
        kind && <LinkButton label={t('tickets.allTickets')} onPress={() => setKind(undefined)} />
      }
      toolbar={
        <SegmentedControl
          options={TICKET_KINDS.map((value) => ({ value, label: t(`tickets.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      }
      createAction={tickets.length > 0 || !query.data ? raiseAction : undefined}
    >
      <TicketList
        query={query}
        tickets={tickets}
        status={status}
        onStatusChange={setStatus}
        raiseAction={raiseAction}
        emptyMessage={kind && t('tickets.emptyTabMessage', { tab: t(`tickets.kinds.${kind}`) })}
        isGroupedByKind={!kind && !isAllProperties && status === 'current'}
      />
    </ScreenLayout>
  );
}
