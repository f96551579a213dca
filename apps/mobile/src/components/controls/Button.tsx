import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, radius, spacing, usePalette, type ColorName } from '@/design-system';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  tonal: { background: 'infoSurface', border: 'infoSurface', content: 'info' },
  outline: { background: 'surface', border: 'controlBorder', content: 'text' },
  destructive: { background: 'destructive', border: 'destructive', content: 'onPrimary' },
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
}: ButtonProps) {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: palette[colors.background], borderColor: palette[colors.border] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator color={palette[colors.content]} />}
      {icon && !isLoading && <Icon name={icon} color={colors.content} />}
      <Text variant="bodyStrong" color={colors.content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.45 },
});
