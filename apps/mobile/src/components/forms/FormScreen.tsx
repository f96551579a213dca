import { useState, type PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/design-system';

import { Column } from '../layout/Flex';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { ScreenLayout } from '../layout/ScreenLayout';
import { FormFooter, type FormFooterProps } from './FormFooter';
import { useDiscardPrompt } from './useDiscardPrompt';

/** The footer's padding, plus the part of a field and its error that lies below the caret. */
const CARET_CLEARANCE = 80;

export function FormScreen({
  children,
  ...props
}: PropsWithChildren<FormFooterProps & ScreenHeaderProps>) {
  const [footerHeight, setFooterHeight] = useState(0);
  useDiscardPrompt(props.form);

  // The footer sits on the keyboard, and grows with a banner or with the font scale.
  const footer = (
    <Column gap="sm" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <FormFooter {...props} />
    </Column>
  );

  return (
    <ScreenLayout {...props} footer={footer}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.lg, padding: spacing.lg }}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenLayout>
  );
}
