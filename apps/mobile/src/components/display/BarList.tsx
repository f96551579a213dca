import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/design-system';

import { Column, Row } from '../layout/Flex';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

const LABEL_WIDTH = 88;
/** The width of a semibold body digit. One column width for all values keeps the bars aligned. */
const VALUE_CHARACTER_WIDTH = 9.5;

interface BarListProps {
  bars: { label: string; value: number; valueText: string; color: ColorName }[];
}

/** One labelled bar per row, each drawn as its share of the sum of all values. */
export function BarList({ bars }: BarListProps) {
  const { fontScale } = useWindowDimensions();
  const total = bars.reduce((sum, { value }) => sum + value, 0);
  const maxValueLength = Math.max(...bars.map(({ valueText }) => valueText.length));
  const labelStyle = { width: LABEL_WIDTH * fontScale };
  const valueStyle = { minWidth: maxValueLength * VALUE_CHARACTER_WIDTH * fontScale };

  return (
    <Column>
      {bars.map(({ label, value, valueText, color }) => (
        <Row key={label} gap="sm" accessible aria-label={`${label}: ${valueText}`}>
          <Text variant="small" color="secondaryText" style={[styles.label, labelStyle]}>
            {label}
          </Text>
          <View style={styles.track}>
            <ProgressBar segments={[{ value, color }]} total={total} />
          </View>
          <Text variant="bodyStrong" align="right" style={valueStyle}>
            {valueText}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  track: { flex: 1 },
});
