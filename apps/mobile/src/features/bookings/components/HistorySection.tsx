import type { AuditEventResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { QueryContent } from '@/components/states/QueryView';
import { formatRelativeDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { getFirstName, joinDetails, joinLines } from '@/utils/text';

import { describeHistoryEvent, getHistoryEventHref } from '../describeHistoryEvent';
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
  const { title, note, icon, tone } = describeHistoryEvent(event);
  const href = getHistoryEventHref(event);
  const author = event.actorName && t('history.by', { name: getFirstName(event.actorName) });
  const byline = joinDetails(formatRelativeDate(toIndiaDate(event.createdAt)), author);

  return (
    <ListRow
      title={title}
      subtitle={joinLines(note, byline)}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron={href !== undefined}
      onPress={href ? () => router.navigate(href) : undefined}
    />
  );
}
