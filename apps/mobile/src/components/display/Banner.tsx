import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing, usePalette, type Tone } from '@/design-system';

import { LinkButton } from '../controls/LinkButton';
import { Row } from '../layout/Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, tone, icon = 'alert-circle-outline', action }: BannerProps) {
  const palette = usePalette();

  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: palette[`${tone}Surface`] }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="small" color={tone} fill role="alert" style={styles.message}>
        {message}
      </Text>
      {action && <LinkButton {...action} color={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: radius.md },
  message: { paddingVertical: spacing.sm },
});
