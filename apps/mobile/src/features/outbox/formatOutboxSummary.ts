import { t } from 'i18next';

import { isSuspended } from '@/offline/outboxPolicy';
import type { OutboxItem } from '@/offline/outboxTypes';

export function formatOutboxSummary(items: OutboxItem[]): string {
  const suspendedCount = items.filter(isSuspended).length;
  if (suspendedCount > 0) {
    return t('outbox.needsAttention', { count: suspendedCount });
  }
  return items.length > 0
    ? t('outbox.waitingCount', { count: items.length })
    : t('outbox.nothingWaiting');
}
