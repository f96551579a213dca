import type { VisitResponse } from '@roostdesk/contracts';

import { CallButton } from '@/components/controls/CallButton';
import { Avatar } from '@/components/display/Avatar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { formatPhoneNumber } from '@/utils/phone';

import { VisitStatusBadge } from './VisitStatusBadge';
import { VisitTime } from './VisitTime';

export function VisitorCard({ visit }: { visit: VisitResponse }) {
  return (
    <Card>
      <Row>
        <Avatar name={visit.visitorName} isLarge />
        <Column gap="xs" fill>
          <Text variant="title">{visit.visitorName}</Text>
          <Row gap="sm" wrap>
            <VisitStatusBadge visit={visit} />
            <Text variant="small" color="secondaryText" selectable>
              {formatPhoneNumber(visit.visitorPhone)}
            </Text>
          </Row>
        </Column>
        <CallButton name={visit.visitorName} phoneNumber={visit.visitorPhone} />
      </Row>
      <VisitTime visit={visit} />
    </Card>
  );
}
