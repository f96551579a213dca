import { StyleSheet, View } from 'react-native';

import { radius, usePalette, type ColorName } from '@/design-system';

interface ProgressBarProps {
  segments: readonly { value: number; color: ColorName }[];
  /** The part of `total` that no segment covers is drawn as the track. */
  total?: number;
}

export function ProgressBar({ segments, total = 0 }: ProgressBarProps) {
  const palette = usePalette();
  const coveredValue = segments.reduce((sum, { value }) => sum + value, 0);
  const track = { value: coveredValue === 0 ? 1 : total - coveredValue, color: 'border' as const };

  return (
    <View style={styles.bar} aria-hidden>
      {[...segments, track]
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View key={color} style={{ flex: value, minWidth: 4, backgroundColor: palette[color] }} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radius.pill, overflow: 'hidden' },
});
