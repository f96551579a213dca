import type { TicketStatus } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import type { Tone } from '@/design-system';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'neutral',
  in_progress: 'info',
  resolved: 'success',
  closed: 'neutral',
};

export function TicketStatusBadge({ status }: { status: TicketStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`tickets.statuses.${status}`)} />;
}
