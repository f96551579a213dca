import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Flex';
import type { Tone } from '@/design-system';

interface DashboardTileProps {
  label: string;
  value: string | number;
  icon: IconName;
  tone: Tone;
  href: Href;
}

export function DashboardTile({ label, value, icon, tone, href }: DashboardTileProps) {
  return (
    <Card
      aria-label={`${label}: ${value}`}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={tone} />
      <Column gap="none">
        <Text variant="title">{value}</Text>
        <Text variant="small" color="secondaryText">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The text wraps below the icon when a narrow screen or a large amount leaves no room beside it.
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
    padding: 10,
  },
});
