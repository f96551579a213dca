import type { VisitResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Flex';
import { formatRelativeWeekday, formatTime } from '@/utils/dateFormat';
import { getToday, toIndiaDate } from '@/utils/dates';

import { isOpenVisit } from '../visitFilters';

export function VisitTime({ visit, onPress }: { visit: VisitResponse; onPress?(): void }) {
  const { t } = useTranslation();
  const date = toIndiaDate(visit.scheduledAt);
  const text = `${formatRelativeWeekday(date)}, ${formatTime(visit.scheduledAt)}`;

  return (
    <Card variant="inset" onPress={onPress}>
      <Row gap="sm">
        <Icon name="calendar-outline" size={18} />
        <Text variant="bodyStrong" fill>
          {text}
        </Text>
        {isOpenVisit(visit) && date < getToday() && (
          <Badge tone="danger" label={t('visits.datePassed')} />
        )}
      </Row>
    </Card>
  );
}
