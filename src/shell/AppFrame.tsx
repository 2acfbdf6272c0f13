import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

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
      {Platform.OS === 'ios' ? (
        // iOS presents sheets above the root view. A modal overlay would hide the app from VoiceOver.
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
          <ToastHost />
        </FullWindowOverlay>
      ) : (
        <ToastHost />
      )}
    </GestureHandlerRootView>
  );
}
