import type { VisitResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallButton } from '@/components/controls/CallButton';
import { Touchable } from '@/components/controls/Touchable';
import { Avatar } from '@/components/display/Avatar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { MIN_TOUCH_SIZE, spacing } from '@/design-system';
import { useScope } from '@/session/scope';
import { joinDetails } from '@/utils/text';

import { VisitActions } from './VisitActions';
import { VisitTime } from './VisitTime';

/** An open visit, with its actions. */
export function VisitCard({ visit, onReschedule }: { visit: VisitResponse; onReschedule(): void }) {
  const { t } = useTranslation();
  const { isAllProperties } = useScope();
  const openDetail = () => router.navigate(`/visits/${visit.id}`);

  return (
    <Card>
      <Row gap="sm">
        <Touchable onPress={openDetail} style={styles.visitor}>
          <Avatar name={visit.visitorName} />
          <Column gap="none" fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {visit.visitorName}
            </Text>
            <Text variant="small" color="secondaryText">
              {joinDetails(
                isAllProperties && visit.propertyName,
                t(`visits.sources.${visit.source}`),
              )}
            </Text>
          </Column>
        </Touchable>
        <CallButton name={visit.visitorName} phoneNumber={visit.visitorPhone} />
      </Row>
      <VisitTime visit={visit} onPress={openDetail} />
      {/* The key drops the state of the previous visit when the list recycles this cell. */}
      <VisitActions key={visit.id} visit={visit} mainVariant="tonal" onReschedule={onReschedule} />
    </Card>
  );
}

const styles = StyleSheet.create({
  visitor: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
