import { Tabs } from 'expo-router/js-tabs';

import { renderWithErrorBoundary } from '@/components/states/ScreenErrorBoundary';

/** Keeps each tab's state. `MainLayout` draws the tab bar. */
export function TabsLayout() {
  return (
    <Tabs
      tabBar={() => null}
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithErrorBoundary}
    />
  );
}
