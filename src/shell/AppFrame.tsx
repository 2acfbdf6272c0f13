import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useColors, useIsDarkScheme } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';

/** The themed window around every screen, with the status bar and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { accent, background, card, text } = useColors();
  const baseTheme = useIsDarkScheme() ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, primary: accent, background, card, text } };
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style="auto" />
      <ThemeProvider value={theme}>{children}</ThemeProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
