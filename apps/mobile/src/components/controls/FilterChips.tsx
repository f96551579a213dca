import { makeStyles } from '@rneui/themed';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing, usePalette, type Tone } from '@/design-system';

import { Text } from '../display/Text';
import { Row } from '../layout/Flex';
import { Touchable } from './Touchable';

interface FilterChipsProps<TValue extends string> {
  options: { value: TValue; label: string; count?: number; tone?: Tone }[];
  value: TValue;
  onChange(value: NoInfer<TValue>): void;
}

/** One scrolling line of chips. It extends over the screen padding on both sides. */
export function FilterChips<TValue extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<TValue>) {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const label = option.count === undefined ? option.label : `${option.label} ${option.count}`;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <Row gap="sm" style={[styles.chip, isSelected && styles.selectedChip]}>
              {option.tone && (
                <View style={[styles.dot, { backgroundColor: palette[`${option.tone}Solid`] }]} />
              )}
              <Text variant="smallStrong" color={isSelected ? 'info' : 'secondaryText'}>
                {label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  selectedChip: { borderColor: palette.infoSurface, backgroundColor: palette.infoSurface },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
}));
