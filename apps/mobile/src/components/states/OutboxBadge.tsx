import { useTranslation } from 'react-i18next';

import { isSuspended } from '@/offline/outboxPolicy';
import type { OutboxItem } from '@/offline/outboxTypes';

import { Badge } from '../display/Badge';

/** "Pending" for a record with queued `items`, or "Not saved" if one of them was suspended. */
export function OutboxBadge({ items }: { items: OutboxItem[] }) {
  const { t } = useTranslation();

  if (items.some(isSuspended)) {
    return <Badge tone="danger" label={t('outbox.notSaved')} />;
  }
  return <Badge tone="warning" icon="cloud-upload-outline" label={t('outbox.pending')} />;
}
