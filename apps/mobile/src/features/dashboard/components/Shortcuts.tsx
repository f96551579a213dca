import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import type { IconName } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Flex';
import { spacing } from '@/design-system';

export function Shortcuts() {
  const { t } = useTranslation();

  return (
    <Row gap="none" align="flex-start">
      <Shortcut label={t('bookings.newBooking')} icon="person-add-outline" href="/bookings/new" />
      <Shortcut
        label={t('dashboard.paymentShortcut')}
        icon="cash-outline"
        href="/payments?filter=unpaid"
      />
      <Shortcut label={t('visits.sources.walkin')} icon="walk-outline" href="/visits/new" />
      <Shortcut label={t('tickets.raise')} icon="chatbox-outline" href="/tickets/new" />
    </Row>
  );
}

function Shortcut({ label, icon, href }: { label: string; icon: IconName; href: Href }) {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.shortcut}>
      <IconTile icon={icon} size={48} isRound />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
});
