import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName, type TextVariant } from '@/design-system';

import { Touchable } from '../controls/Touchable';
import { Text } from './Text';

export interface Fact {
  label: string;
  value: string;
  color?: ColorName;
  /** Makes the fact a link. */
  onPress?(): void;
}

interface FactRowProps {
  facts: Fact[];
  valueVariant?: TextVariant;
}

/** Labelled values side by side. They wrap to a second line before any of them is truncated. */
export function FactRow({ facts, valueVariant = 'bodyStrong' }: FactRowProps) {
  return (
    <View style={styles.row}>
      {facts.map((fact) => (
        <FactCell key={fact.label} fact={fact} valueVariant={valueVariant} />
      ))}
    </View>
  );
}

function FactCell({ fact, valueVariant }: { fact: Fact; valueVariant: TextVariant }) {
  const { label, value, onPress, color = onPress ? 'info' : 'text' } = fact;
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress: () => onPress(), hitSlop: spacing.xs };

  return (
    <Container style={styles.fact} accessible aria-label={`${label}: ${value}`} {...pressProps}>
      <Text variant="small" color="secondaryText">
        {label}
      </Text>
      <Text variant={valueVariant} color={color}>
        {value}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flexGrow: 1, minWidth: '25%', maxWidth: '100%' },
});
