import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderWithErrorBoundary } from '@/components/states/ScreenErrorBoundary';
import { useReturnToInterruptedForm } from '@/features/photos/hooks/useFormSnapshot';
import { FirstPropertyScreen } from '@/features/properties/screens/FirstPropertyScreen';
import { PropertyPickerScreen } from '@/features/properties/screens/PropertyPickerScreen';
import { TabBar } from '@/features/shell/components/TabBar';
import { useScope } from '@/session/scope';

/** The tabs and the module lists. The tab bar is outside the stack, so it stays on all of them. */
export function MainLayout() {
  const { properties, hasSelection } = useScope();
  const insets = useSafeAreaInsets();
  const insetsAboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  useReturnToInterruptedForm();

  if (properties.length === 0) {
    return <FirstPropertyScreen />;
  }
  if (!hasSelection) {
    return <PropertyPickerScreen isInitial />;
  }
  return (
    <>
      <SafeAreaInsetsContext value={insetsAboveTabBar}>
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderWithErrorBoundary} />
      </SafeAreaInsetsContext>
      <TabBar />
    </>
  );
}
