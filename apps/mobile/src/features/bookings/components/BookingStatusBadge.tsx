import type { BookingStatus } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import type { Tone } from '@/design-system';

const STATUS_TONES: Record<BookingStatus, Tone> = {
  reserved: 'warning',
  active: 'success',
  on_notice: 'warning',
  exited: 'neutral',
  cancelled: 'neutral',
};

export function BookingStatusBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`bookings.statuses.${status}`)} />;
}
