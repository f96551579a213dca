import { makeStyles } from '@rneui/themed';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { messageDurationsMs, radius, spacing } from '@/design-system';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { hideToast, useToastStore } from './toastStore';

/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = 140;

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(
        hideToast,
        messageDurationsMs[toast.isError ? 'errorToast' : 'successToast'],
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <Animated.View
      role="status"
      entering={FadeIn}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Icon
        name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
        color={toast.isError ? 'dangerSolid' : 'successSolid'}
      />
      <Text color="background" fill>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.text,
    boxShadow: `0 6px 16px ${palette.shadow}`,
    pointerEvents: 'none',
  },
}));
