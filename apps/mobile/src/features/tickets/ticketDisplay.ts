import type { TicketKind } from '@roostdesk/contracts';
import { t } from 'i18next';

import type { IconName } from '@/components/display/Icon';

export const TICKET_KINDS = ['tenant', 'to_marketplace', 'reactive'] as const;
export const TICKET_PRIORITIES = ['low', 'medium', 'high'] as const;
export const TICKET_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;

export const TICKET_ICONS: Record<TicketKind, IconName> = {
  tenant: 'chatbox-ellipses-outline',
  to_marketplace: 'storefront-outline',
  reactive: 'construct-outline',
};

/** The server stores these English names, whatever the app's language. */
export const CATEGORIES_BY_KIND = {
  tenant: ['Plumbing', 'Electrical', 'Cleaning', 'Food', 'Wi-Fi', 'Furniture', 'Other'],
  to_marketplace: ['Listing', 'Bookings', 'Payouts', 'Other'],
  reactive: ['Plumbing', 'Electrical', 'Appliance', 'Lift', 'Furniture', 'Other'],
} as const;

export function formatTicketCategory(category: string): string {
  const knownCategory = Object.values(CATEGORIES_BY_KIND)
    .flat()
    .find((name) => name === category);
  return knownCategory ? t(`tickets.categories.${knownCategory}`) : category;
}

export function parseTicketKind(value: string | undefined): TicketKind | undefined {
  return TICKET_KINDS.find((kind) => kind === value);
}
