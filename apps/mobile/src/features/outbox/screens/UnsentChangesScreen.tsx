import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { IconTile } from '@/components/display/IconTile';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ListRow } from '@/components/lists/ListRow';
import { VirtualList } from '@/components/lists/VirtualList';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { StateMessage } from '@/components/states/StateMessage';
import { isSuspended, listSendableItems } from '@/offline/outboxPolicy';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useAllOutboxItems } from '@/offline/useOutbox';
import { formatRecentTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { SuspendedItemRow } from '../components/SuspendedItemRow';
import { formatOutboxSummary } from '../formatOutboxSummary';
import { getOutboxEntity } from '../outboxEntities';

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const items = useAllOutboxItems();
  const sendableItems = new Set(listSendableItems(items));
  const blockedItems = items.filter((item) => !isSuspended(item) && !sendableItems.has(item));

  function getSectionTitle(item: OutboxItem): string | undefined {
    if (sendableItems.has(item)) {
      return t(isOnline ? 'outbox.waitingToSend' : 'outbox.waitingForInternet');
    }
    return isSuspended(item) ? undefined : t('outbox.waitingForEarlier');
  }

  return (
    <ScreenLayout title={t('outbox.title')} subtitle={formatOutboxSummary(items)}>
      <VirtualList
        items={[...items.filter(isSuspended), ...blockedItems, ...sendableItems]}
        getKey={({ id }) => id}
        getSectionTitle={getSectionTitle}
        renderItem={(item) =>
          isSuspended(item) ? <SuspendedItemRow item={item} /> : <PendingItemRow item={item} />
        }
        ListEmptyComponent={
          <StateMessage
            icon="cloud-done-outline"
            tone="success"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}

function PendingItemRow({ item }: { item: OutboxItem }) {
  const { icon, title, subtitle } = getOutboxEntity(item).describePayload(item.payload);

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(subtitle, formatRecentTime(item.createdAt))}
      leading={<IconTile icon={icon} />}
      trailing={<OutboxBadge items={[item]} />}
    />
  );
}
