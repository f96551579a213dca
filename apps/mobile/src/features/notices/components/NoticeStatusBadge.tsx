import type { NoticeResponse, NoticeStatus } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import type { Tone } from '@/design-system';

const STATUS_TONES: Record<NoticeStatus, Tone> = {
  submitted: 'warning',
  approved: 'info',
  rejected: 'danger',
  withdrawn: 'neutral',
  exited: 'neutral',
};

export function NoticeStatusBadge({ status }: Pick<NoticeResponse, 'status'>) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`notices.statuses.${status}`)} />;
}
