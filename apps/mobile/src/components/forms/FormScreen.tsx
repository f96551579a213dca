import type { PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/design-system';

import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { ScreenLayout } from '../layout/ScreenLayout';
import { FormFooter, type FormFooterProps } from './FormFooter';
import { useDiscardPrompt } from './useDiscardPrompt';

/** Keeps the focused field and its error above the footer, which sits on the keyboard. */
const FOOTER_CLEARANCE = 120;

export function FormScreen({
  children,
  ...props
}: PropsWithChildren<FormFooterProps & ScreenHeaderProps>) {
  useDiscardPrompt(props.form);

  return (
    <ScreenLayout {...props} footer={<FormFooter {...props} />}>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.lg, padding: spacing.lg }}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenLayout>
  );
}
