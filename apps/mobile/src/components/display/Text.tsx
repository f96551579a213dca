import i18next from 'i18next';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  DEVANAGARI_LINE_HEIGHT_RATIO,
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
  const font = typography[variant];
  const lineHeight =
    i18next.language === 'hi'
      ? Math.ceil(font.fontSize * DEVANAGARI_LINE_HEIGHT_RATIO)
      : font.lineHeight;

  return (
    <NativeText
      style={StyleSheet.flatten([
        font,
        { lineHeight, color: palette[color], textAlign: align },
        // Without flexShrink, Yoga lets long text overflow a row instead of wrapping.
        fill ? { flex: 1 } : { flexShrink: 1 },
        style,
      ])}
      {...props}
    />
  );
}
