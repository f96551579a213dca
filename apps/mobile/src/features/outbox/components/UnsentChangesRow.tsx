import { useTranslation } from 'react-i18next';

import { NavigationRow } from '@/components/lists/NavigationRow';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { useAllOutboxItems } from '@/offline/useOutbox';

import { formatOutboxSummary } from '../formatOutboxSummary';

export function UnsentChangesRow() {
  const { t } = useTranslation();
  const items = useAllOutboxItems();

  return (
    <NavigationRow
      icon="cloud-upload-outline"
      title={t('outbox.title')}
      subtitle={formatOutboxSummary(items)}
      trailing={items.length > 0 && <OutboxBadge items={items} />}
      href="/unsent-changes"
    />
  );
}
