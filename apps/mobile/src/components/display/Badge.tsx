import { StyleSheet } from 'react-native';

import { radius, spacing, usePalette, type Tone } from '@/design-system';

import { Row } from '../layout/Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const palette = usePalette();

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: palette[`${tone}Surface`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.pill },
});
