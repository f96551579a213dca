import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName, type TextVariant } from '@/design-system';

import { Text } from './Text';

interface FactRowProps {
  facts: { label: string; value: string; color?: ColorName }[];
  valueVariant?: TextVariant;
}

/** Labelled values side by side. They wrap to a second line before any of them is truncated. */
export function FactRow({ facts, valueVariant = 'bodyStrong' }: FactRowProps) {
  return (
    <View style={styles.row}>
      {facts.map(({ label, value, color }) => (
        <View key={label} style={styles.fact} accessible aria-label={`${label}: ${value}`}>
          <Text variant="small" color="secondaryText">
            {label}
          </Text>
          <Text variant={valueVariant} color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flexGrow: 1, minWidth: '25%', maxWidth: '100%' },
});
