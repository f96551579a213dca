import type { BookingResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/controls/FilterChips';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Column } from '@/components/layout/Flex';

import {
  CURRENT_STATUSES,
  ENDED_STATUSES,
  filterBookings,
  type BookingFilters,
} from '../bookingFilters';

const SOURCES = ['any', 'online', 'offline'] as const;

interface BookingFilterBarProps {
  filters: BookingFilters;
  /** Every current booking, for the counts. Undefined while they are not all loaded. */
  currentBookings: BookingResponse[] | undefined;
  onChange(filters: BookingFilters): void;
}

export function BookingFilterBar({ filters, currentBookings, onChange }: BookingFilterBarProps) {
  const { t } = useTranslation();
  const statusOptions = [
    ...(['current', ...CURRENT_STATUSES] as const).map((status) => ({
      value: status,
      label: t(`bookings.statuses.${status}`),
      count: currentBookings && filterBookings(currentBookings, { ...filters, status }).length,
    })),
    ...ENDED_STATUSES.map((status) => ({ value: status, label: t(`bookings.statuses.${status}`) })),
  ];

  return (
    <Column gap="sm">
      <FilterChips
        options={statusOptions}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <SegmentedControl
        options={SOURCES.map((value) => ({ value, label: t(`bookings.sources.${value}`) }))}
        value={filters.source}
        onChange={(source) => onChange({ ...filters, source })}
      />
    </Column>
  );
}
