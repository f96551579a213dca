import { makeStyles } from '@rneui/themed';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { radius, spacing } from '@/design-system';
import { useScope } from '@/session/scope';
import { openTab } from '@/utils/navigation';

const HOME_TAB = { name: 'home', href: '/', icon: 'home' } as const;
const MORE_TAB = { name: 'more', href: '/more', icon: 'menu' } as const;

const MANAGER_TABS = [
  HOME_TAB,
  { name: 'tenants', href: '/tenants', icon: 'people' },
  { name: 'payments', href: '/payments', icon: 'wallet' },
  { name: 'operations', href: '/operations', icon: 'grid' },
  MORE_TAB,
] as const;

const STAFF_TABS = [
  HOME_TAB,
  { name: 'myTasks', href: '/my-tasks', icon: 'checkbox' },
  { name: 'myTickets', href: '/my-tickets', icon: 'chatbox-ellipses' },
  MORE_TAB,
] as const;

export function TabBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabs = useScope().hasPermission('manage_bookings') ? MANAGER_TABS : STAFF_TABS;
  // A module's path starts with its tab's path, as in /operations/rooms.
  const activeHref = `/${usePathname().split('/')[1]}`;

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.map(({ name, href, icon }) => {
        const isActive = href === activeHref;
        const color = isActive ? 'info' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => openTab(href)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <Text
              variant={isActive ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`shell.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  activePill: { backgroundColor: palette.infoSurface },
}));
