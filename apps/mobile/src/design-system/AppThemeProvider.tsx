import { createTheme, ThemeProvider } from '@rneui/themed';
import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './colors';

declare module '@rneui/themed' {
  export interface Theme {
    palette: Palette;
  }
}

function createThemes(mode: 'light' | 'dark', palette: Palette, navigationTheme: Theme) {
  const colors = { primary: palette.primary, background: palette.background };
  return {
    controls: createTheme({ mode, palette, lightColors: colors, darkColors: colors }),
    navigation: { ...navigationTheme, colors: { ...navigationTheme.colors, ...colors } },
  };
}

const lightThemes = createThemes('light', lightPalette, DefaultTheme);
const darkThemes = createThemes('dark', darkPalette, DarkTheme);

export function AppThemeProvider({ children }: PropsWithChildren) {
  const themes = useColorScheme() === 'dark' ? darkThemes : lightThemes;
  const backgroundColor = themes.navigation.colors.background;

  // The native root view shows during screen transitions and behind the keyboard.
  useEffect(() => void SystemUI.setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  return (
    <ThemeProvider theme={themes.controls}>
      <NavigationThemeProvider value={themes.navigation}>
        <StatusBar style="auto" />
        {children}
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}
