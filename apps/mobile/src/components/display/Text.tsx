import i18next from 'i18next';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  getDevanagariFont,
  typography,
  usePalette,
  type ColorName,
  type TextVariant,
} from '@/design-system';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  const font = i18next.language === 'hi' ? getDevanagariFont(variant) : typography[variant];

  return (
    <NativeText
      style={StyleSheet.flatten([
        font,
        { color: palette[color], textAlign: align },
        // Without flexShrink, Yoga lets long text overflow a row instead of wrapping.
        fill ? { flex: 1 } : { flexShrink: 1 },
        style,
      ])}
      {...props}
    />
  );
}
