import { makeStyles } from '@rneui/themed';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/design-system';

import { Portal } from './Portal';
import { SheetContent } from './SheetContent';
import { SheetHeader } from './SheetHeader';
import { useAndroidBack } from './useAndroidBack';

const ENTER_DURATION_MS = 180;

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** An icon button beside the close button. */
  headerAction?: ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

/** A bottom sheet, open while it is mounted and its screen is focused. */
export function Sheet(props: SheetProps) {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({ title, subtitle, headerAction, footer, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);
  useAndroidBack(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable accessible={false} onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <GestureDetector gesture={swipeDown}>
          <View style={styles.header} collapsable={false}>
            <View style={styles.handle} />
            <SheetHeader
              title={title}
              subtitle={subtitle}
              action={headerAction}
              onClose={onClose}
            />
          </View>
        </GestureDetector>
        <SheetContent>{children}</SheetContent>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.surface,
  },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: palette.controlBorder,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
