import type { NotificationResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Column, Row } from '@/components/layout/Flex';
import { spacing } from '@/design-system';
import { useScope } from '@/session/scope';
import { formatTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { describeNotification, KIND_APPEARANCES } from '../notificationDisplay';

interface NotificationRowProps {
  notification: NotificationResponse;
  onPress(): void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const { properties, getProperty } = useScope();
  const { kind, propertyId, createdAt, readAt } = notification;
  const { icon, tone } = KIND_APPEARANCES[kind];
  const propertyName = properties.length > 1 && getProperty(propertyId)?.name;

  return (
    <Touchable onPress={onPress} style={{ paddingVertical: spacing.md }}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={readAt ? 'neutral' : tone} />
        <Column gap="none" fill>
          <Row gap="sm">
            <Text variant={readAt ? 'body' : 'bodyStrong'} fill>
              {t(`notifications.titles.${kind}`)}
            </Text>
            {!readAt && (
              <View role="img" aria-label={t('notifications.unread')}>
                <Icon name="ellipse" size={10} color="infoSolid" />
              </View>
            )}
          </Row>
          <Text variant="small" color={readAt ? 'secondaryText' : 'text'}>
            {describeNotification(notification)}
          </Text>
          <Text variant="caption" color="secondaryText" style={{ marginTop: spacing.xs }}>
            {joinDetails(propertyName, formatTime(createdAt))}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
