import type { AssetHistoryPage } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { QueryContent } from '@/components/states/QueryView';
import { TaskStatusBadge } from '@/features/tasks/components/TaskBadges';
import { formatTaskType } from '@/features/tasks/taskTypes';
import { TicketStatusBadge } from '@/features/tickets/components/TicketStatusBadge';
import { formatRelativeDate, formatShortDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';
import { getFirstName, joinDetails } from '@/utils/text';

import { useAssetHistoryQuery } from '../hooks/assetQueries';
import { AssetConditionBadge } from './AssetConditionBadge';

export function AssetHistorySection({ assetId }: { assetId: string }) {
  const { t } = useTranslation();
  const historyQuery = useAssetHistoryQuery(assetId);

  return (
    <Section title={t('assets.history')}>
      <QueryContent query={historyQuery} errorTitle={t('assets.historyLoadFailed')} isInline>
        {(entries) => (
          <RowGroup>
            {entries.length === 0 && (
              <ListRow
                title={t('assets.noHistoryTitle')}
                subtitle={t('assets.noHistoryMessage')}
                leading={<IconTile icon="time-outline" tone="neutral" />}
              />
            )}
            {entries.map((entry) => (
              <AssetHistoryRow key={entry.id} entry={entry} />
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

function AssetHistoryRow({ entry }: { entry: AssetHistoryPage['items'][number] }) {
  const { t } = useTranslation();
  const date = formatRelativeDate(toIndiaDate(entry.occurredAt));
  const firstName = entry.userName && getFirstName(entry.userName);

  switch (entry.kind) {
    case 'task': {
      const isOpen = entry.status === 'scheduled' || entry.status === 'started';
      const dueDate = t('assets.dueOn', { date: formatShortDate(entry.dueDate) });
      return (
        <ListRow
          title={formatTaskType(entry.title)}
          subtitle={joinDetails(isOpen ? dueDate : date, firstName)}
          leading={<IconTile icon="construct-outline" />}
          trailing={<TaskStatusBadge status={entry.status} />}
          onPress={() => router.navigate(`/tasks/${entry.id}`)}
        />
      );
    }
    case 'ticket':
      return (
        <ListRow
          title={entry.title}
          subtitle={joinDetails(date, firstName)}
          leading={<IconTile icon="chatbox-ellipses-outline" tone="warning" />}
          trailing={<TicketStatusBadge status={entry.status} />}
          onPress={() => router.navigate(`/tickets/${entry.id}`)}
        />
      );
    case 'condition_change':
      return (
        <ListRow
          title={t('assets.conditionChanged')}
          subtitle={joinDetails(date, firstName)}
          leading={<IconTile icon="pulse-outline" tone="neutral" />}
          trailing={<AssetConditionBadge condition={entry.status} />}
        />
      );
  }
}
