import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, type ColorName, type TextVariant } from '@/design-system';

import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  variant?: TextVariant;
}

export function LinkButton({
  label,
  onPress,
  color = 'info',
  variant = 'smallStrong',
}: LinkButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
