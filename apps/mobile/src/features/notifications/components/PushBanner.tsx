import { makeStyles } from '@rneui/themed';
import type { PushMessage } from '@roostdesk/contracts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { IconTile } from '@/components/display/IconTile';
import { Column } from '@/components/layout/Flex';
import { ListRow } from '@/components/lists/ListRow';
import { messageDurationsMs, radius, spacing } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { useScope } from '@/session/scope';

import { useOpenNotification } from '../hooks/useOpenNotification';
import { hasKnownKind, KIND_APPEARANCES } from '../notificationDisplay';

/** Announces the latest pushed notification for a few seconds. */
export function PushBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { push } = useServices();
  const { getProperty } = useScope();
  const openNotification = useOpenNotification();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    const unsubscribe = push.onMessage((pushed) => hasKnownKind(pushed) && setMessage(pushed));
    void push.register();
    return unsubscribe;
  }, [push]);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(t(`notifications.titles.${message.kind}`));
      const timer = setTimeout(() => setMessage(null), messageDurationsMs.pushBanner);
      return () => clearTimeout(timer);
    }
  }, [message, t]);

  if (!message) {
    return null;
  }
  return (
    <Animated.View entering={FadeIn} style={[styles.banner, { top: insets.top + spacing.xs }]}>
      <Column fill>
        <ListRow
          isCompact
          title={t(`notifications.titles.${message.kind}`)}
          subtitle={getProperty(message.propertyId)?.name}
          leading={<IconTile {...KIND_APPEARANCES[message.kind]} />}
          onPress={() => {
            setMessage(null);
            openNotification(message);
          }}
        />
      </Column>
      <IconButton
        icon="close"
        label={t('notifications.dismiss')}
        variant="plain"
        onPress={() => setMessage(null)}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: palette.border,
    backgroundColor: palette.raised,
    boxShadow: `0 6px 16px ${palette.shadow}`,
  },
}));
