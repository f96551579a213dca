import { makeStyles } from '@rneui/themed';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/display/Text';
import { radius, spacing } from '@/design-system';

import { useUnreadCount } from '../hooks/notificationQueries';

const MAX_SHOWN_COUNT = 9;

export function NotificationBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useUnreadCount() ?? 0;
  const countText = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.bellWithUnread', { count }) : t('notifications.title')}
        onPress={() => router.navigate('/notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.15}>
            {countText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: palette.surface,
    backgroundColor: palette.destructive,
    pointerEvents: 'none',
  },
}));
