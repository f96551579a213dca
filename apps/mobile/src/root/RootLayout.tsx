import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { renderWithErrorBoundary } from '@/components/states/ScreenErrorBoundary';
import { fontAssets } from '@/design-system';
import { AppThemeProvider } from '@/design-system/AppThemeProvider';
import { useLanguageSync } from '@/i18n/useLanguageSync';
import { useSessionStore } from '@/session/stores';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;
  useLanguageSync();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <Stack
            screenOptions={{ headerShown: false, animation: 'fade' }}
            screenLayout={renderWithErrorBoundary}
          >
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
