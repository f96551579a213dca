import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { QueryContent } from '@/components/states/QueryView';
import { openTab } from '@/utils/navigation';

import { useTicketList } from '../hooks/useTicketList';
import { TicketRow } from './TicketRow';

const MAX_ROW_COUNT = 5;

export function MyTicketsSection() {
  const { t } = useTranslation();
  const { query, tickets } = useTicketList({ status: 'current' });

  return (
    <Section
      title={t('tickets.myTickets')}
      action={{ label: t('tickets.raise'), onPress: () => router.navigate('/tickets/new') }}
    >
      {tickets.length > 0 ? (
        <RowGroup>
          {tickets.slice(0, MAX_ROW_COUNT).map((ticket) => (
            <TicketRow key={ticket.id} ticket={ticket} />
          ))}
          {tickets.length > MAX_ROW_COUNT && (
            <LinkButton
              label={t('tickets.seeAllCount', { total: tickets.length })}
              onPress={() => openTab('/my-tickets')}
            />
          )}
        </RowGroup>
      ) : (
        <QueryContent query={query} errorTitle={t('tickets.loadFailed')} isInline>
          {() => (
            <RowGroup>
              <ListRow
                title={t('tickets.emptyTitles.current')}
                subtitle={t('tickets.emptyMessage')}
                leading={<IconTile icon="chatbox-ellipses-outline" tone="neutral" />}
              />
            </RowGroup>
          )}
        </QueryContent>
      )}
    </Section>
  );
}
