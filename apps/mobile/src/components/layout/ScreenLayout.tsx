import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system';

import { Button } from '../controls/Button';
import { RejectionBanner } from '../states/RejectionBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenLayoutProps extends ScreenHeaderProps, PropsWithChildren {
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The floating create button. */
  createAction?: { label: string; onPress(): void };
}

export function ScreenLayout({
  footer,
  createAction,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <RejectionBanner />
      <View style={styles.content}>{children}</View>
      {createAction && (
        <View style={[styles.floatingButton, { bottom: insets.bottom + spacing.lg }]}>
          <Button icon="add" {...createAction} />
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: spacing.md,
    boxShadow: `0 6px 16px ${palette.shadow}`,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
