import type { BedStatus } from '@roostdesk/contracts';
import { t } from 'i18next';

import type { IconName } from '@/components/display/Icon';
import type { Tone } from '@/design-system';
import { joinDetails } from '@/utils/text';

export const BED_STATUSES = ['vacant', 'reserved', 'occupied', 'blocked'] as const;

export const BED_STATUS_STYLES: Record<BedStatus, { tone: Tone; icon: IconName }> = {
  vacant: { tone: 'success', icon: 'bed-outline' },
  reserved: { tone: 'warning', icon: 'time-outline' },
  occupied: { tone: 'info', icon: 'person' },
  blocked: { tone: 'neutral', icon: 'ban-outline' },
};

const FLOOR_NAMES = ['ground', 'first', 'second', 'third', 'fourth', 'fifth'] as const;

export function formatFloor(floor: number): string {
  if (floor < 0) {
    return t('rooms.floors.basement', { level: -floor });
  }
  const floorName = FLOOR_NAMES[floor];
  return floorName ? t(`rooms.floors.${floorName}`) : t('rooms.floors.numbered', { floor });
}

export interface BedLocation {
  roomNumber: string;
  bedLabel: string;
}

/** "101 A" */
export function formatBedCode({ roomNumber, bedLabel }: BedLocation): string {
  return `${roomNumber} ${bedLabel}`;
}

/** "Room 101 A" */
export function formatBedName(location: BedLocation): string {
  return t('rooms.roomName', { number: formatBedCode(location) });
}

/** "Rohan Iyer · Room 101 A" */
export function formatTenantAndBed(tenant: BedLocation & { tenantName: string }): string {
  return joinDetails(tenant.tenantName, formatBedName(tenant));
}
