import type { BedStatus } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';

import { BED_STATUS_STYLES } from '../bedDisplay';

export function BedStatusBadge({ status }: { status: BedStatus }) {
  const { t } = useTranslation();
  return <Badge tone={BED_STATUS_STYLES[status].tone} label={t(`rooms.statuses.${status}`)} />;
}
