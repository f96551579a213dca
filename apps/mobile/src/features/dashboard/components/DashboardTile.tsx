import { router, type Href } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { IconName } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import type { Tone } from '@/design-system';

/** On a narrower screen the longest label does not fit beside the icon, so labels go below it. */
const MIN_WIDE_SCREEN_WIDTH = 390;
/** A value longer than `maxValueLength` also takes the icon's space, which keeps all tiles level. */
const WIDE_LAYOUT = { iconSize: 40, maxValueLength: 9 };
const NARROW_LAYOUT = { iconSize: 24, maxValueLength: 7 };

interface DashboardTileProps {
  label: string;
  value: string | number;
  icon: IconName;
  tone: Tone;
  href: Href;
}

export function DashboardTile({ label, value, icon, tone, href }: DashboardTileProps) {
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_SCREEN_WIDTH * fontScale;
  const { iconSize, maxValueLength } = isWide ? WIDE_LAYOUT : NARROW_LAYOUT;
  const labelText = (
    <Text variant="small" color="secondaryText">
      {label}
    </Text>
  );

  return (
    <Card
      aria-label={`${label}: ${value}`}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      <Row gap="sm">
        {String(value).length <= maxValueLength && (
          <IconTile icon={icon} tone={tone} size={iconSize} />
        )}
        <Column gap="none" fill>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          {isWide && labelText}
        </Column>
      </Row>
      {!isWide && labelText}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, padding: 10 },
});
