import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/design-system';

import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<TValue extends string> {
  options: { value: TValue; label: string }[];
  value: TValue | undefined;
  onChange(value: NoInfer<TValue>): void;
}

export function SegmentedControl<TValue extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'text' : 'secondaryText'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: palette.inset },
  touchTarget: { flexGrow: 1, flexShrink: 1, minWidth: 64, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: palette.inset,
    borderRadius: radius.md - 2,
  },
  selectedSegment: { borderColor: palette.controlBorder, backgroundColor: palette.raised },
}));
