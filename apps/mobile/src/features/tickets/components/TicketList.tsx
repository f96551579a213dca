import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/controls/FilterChips';
import { QueryList } from '@/components/lists/QueryList';
import { StateMessage } from '@/components/states/StateMessage';

import type { TicketFilters } from '../hooks/ticketQueries';
import type { TicketListState } from '../hooks/useTicketList';
import { TICKET_KINDS } from '../ticketDisplay';
import { TicketRow } from './TicketRow';

const STATUS_FILTERS = ['current', 'resolved', 'closed'] as const;

interface TicketListProps extends TicketListState {
  status: TicketFilters['status'];
  onStatusChange(status: TicketFilters['status']): void;
  raiseAction: { label: string; onPress(): void };
  emptyMessage?: string;
  isGroupedByKind?: boolean;
}

export function TicketList(props: TicketListProps) {
  const { query, tickets, status, onStatusChange, raiseAction, isGroupedByKind } = props;
  const { t } = useTranslation();
  const count = query.data && !query.hasNextPage ? tickets.length : undefined;
  const items = isGroupedByKind
    ? TICKET_KINDS.flatMap((kind) => tickets.filter((ticket) => ticket.kind === kind))
    : tickets;

  return (
    <QueryList
      query={query}
      items={items}
      getKey={(ticket) => ticket.id}
      getSectionTitle={isGroupedByKind ? ({ kind }) => t(`tickets.kinds.${kind}`) : undefined}
      renderItem={(ticket) => <TicketRow ticket={ticket} />}
      header={
        <FilterChips
          value={status}
          onChange={onStatusChange}
          options={STATUS_FILTERS.map((value) => ({
            value,
            label: t(`tickets.filters.${value}`),
            count: value === status ? count : undefined,
          }))}
        />
      }
      errorTitle={t('tickets.loadFailed')}
      emptyState={
        <StateMessage
          icon="chatbox-ellipses-outline"
          title={t(`tickets.emptyTitles.${status}`)}
          message={props.emptyMessage ?? t('tickets.emptyMessage')}
          action={{ ...raiseAction, icon: 'add' }}
        />
      }
    />
  );
}
