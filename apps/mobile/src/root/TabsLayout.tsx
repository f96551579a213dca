import { Tabs } from 'expo-router/js-tabs';

/** Keeps each tab's state. `MainLayout` draws the tab bar. */
export function TabsLayout() {
  return <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />;
}
