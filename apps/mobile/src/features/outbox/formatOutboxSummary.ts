import { t } from 'i18next';

import { isSetAside } from '@/offline/outboxPolicy';
import type { OutboxItem } from '@/offline/outboxTypes';

export function formatOutboxSummary(items: OutboxItem[]): string {
  const setAsideCount = items.filter(isSetAside).length;
  if (setAsideCount > 0) {
    return t('outbox.needsAttention', { count: setAsideCount });
  }
  return items.length > 0
    ? t('outbox.waitingCount', { count: items.length })
    : t('outbox.nothingWaiting');
}
