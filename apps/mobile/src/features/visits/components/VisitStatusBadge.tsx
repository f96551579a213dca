import type { VisitResponse, VisitStatus } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import type { Tone } from '@/design-system';

const STATUS_TONES: Record<VisitStatus, Tone> = {
  requested: 'warning',
  accepted: 'info',
  closed: 'neutral',
  cancelled: 'neutral',
};

interface VisitStatusBadgeProps {
  visit: Pick<VisitResponse, 'status' | 'outcome'>;
}

/** Shows the outcome of a closed visit, and the status of any other. */
export function VisitStatusBadge({ visit: { status, outcome } }: VisitStatusBadgeProps) {
  const { t } = useTranslation();

  return (
    <Badge
      tone={outcome === 'converted' ? 'success' : STATUS_TONES[status]}
      label={outcome ? t(`visits.outcomes.${outcome}`) : t(`visits.statuses.${status}`)}
    />
  );
}
