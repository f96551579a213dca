import { StyleSheet } from 'react-native';

import { radius, spacing, usePalette, type Tone } from '@/design-system';
import { formatAmount } from '@/utils/money';

import { Row } from '../layout/Flex';
import { Text } from './Text';

/** The figure that a list or a calculation adds up to. */
export function TotalBanner({
  label,
  amount,
  tone,
}: {
  label: string;
  amount: string;
  tone: Tone;
}) {
  const palette = usePalette();
  const value = formatAmount(amount);

  return (
    <Row
      accessible
      aria-label={`${label}: ${value}`}
      gap="xs"
      justify="space-between"
      wrap
      style={[styles.banner, { backgroundColor: palette[`${tone}Surface`] }]}
    >
      <Text variant="heading" color={tone}>
        {label}
      </Text>
      <Text variant="title" color={tone}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radius.md },
});
