import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, radius, usePalette } from '@/design-system';

import { Text } from '../display/Text';
import { Column } from '../layout/Flex';

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  const note = error ?? hint;

  return (
    <Column gap="xs">
      <Text variant="smallStrong">{label}</Text>
      {children}
      {note ? (
        <Text
          variant="small"
          color={error ? 'danger' : 'secondaryText'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** The bordered box of a text, date or select control. */
export function useInputBoxStyle({
  isFocused,
  hasError,
}: {
  isFocused: boolean;
  hasError: boolean;
}): ViewStyle {
  const palette = usePalette();
  const borderWidth = isFocused || hasError ? 2 : 1;
  const validBorderColor = isFocused ? palette.infoSolid : palette.controlBorder;

  return {
    minHeight: CONTROL_HEIGHT,
    // The padding absorbs the thicker border, so that the content does not move.
    paddingHorizontal: 14 - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderColor: hasError ? palette.dangerSolid : validBorderColor,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  };
}
