import type { AuditEventResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { QueryContent } from '@/components/states/QueryView';
import { formatRelativeDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

import { describeHistoryEvent } from '../describeHistoryEvent';
import { useBookingHistoryQuery } from '../hooks/bookingQueries';

export function HistorySection({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation();
  const historyQuery = useBookingHistoryQuery(bookingId);

  return (
    <Section title={t('history.title')}>
      <QueryContent query={historyQuery} errorTitle={t('history.loadFailed')} isInline>
        {(events) => (
          <RowGroup>
            {events.map((event) => (
              <HistoryRow key={event.id} event={event} />
            ))}
            {historyQuery.hasNextPage && (
              <LinkButton label={t('common.showEarlier')} onPress={historyQuery.fetchNextPage} />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}

function HistoryRow({ event }: { event: AuditEventResponse }) {
  const { t } = useTranslation();
  const { title, icon, tone } = describeHistoryEvent(event);
  const author = event.actorName && t('history.by', { name: getFirstName(event.actorName) });

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(formatRelativeDate(toIndiaDate(event.createdAt)), author)}
      leading={<IconTile icon={icon} tone={tone} />}
    />
  );
}
