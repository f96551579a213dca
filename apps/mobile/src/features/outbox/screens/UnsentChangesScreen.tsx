import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { StateMessage } from '@/components/states/StateMessage';
import { isSetAside, listSendableItems } from '@/offline/outboxPolicy';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useAllOutboxItems } from '@/offline/useOutbox';
import { formatRecentTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { SetAsideItemCard } from '../components/SetAsideItemCard';
import { formatOutboxSummary } from '../formatOutboxSummary';
import { getOutboxEntity } from '../outboxEntities';

export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const items = useAllOutboxItems();
  const sendableItems = listSendableItems(items);
  const blockedItems = items.filter((item) => !isSetAside(item) && !sendableItems.includes(item));

  return (
    <ScreenLayout title={t('outbox.title')} subtitle={formatOutboxSummary(items)}>
      <ScrollContent>
        {items.length === 0 && (
          <StateMessage
            icon="cloud-done-outline"
            tone="success"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        )}
        {items.filter(isSetAside).map((item) => (
          <SetAsideItemCard key={item.id} item={item} />
        ))}
        <PendingSection title={t('outbox.waitingForEarlier')} items={blockedItems} />
        <PendingSection
          title={t(isOnline ? 'outbox.waitingToSend' : 'outbox.waitingForInternet')}
          items={sendableItems}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}

function PendingSection({ title, items }: { title: string; items: OutboxItem[] }) {
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {items.map((item) => (
          <PendingItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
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
