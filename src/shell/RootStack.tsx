import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/navigation/goBack';
import { useServices } from '@/platform/services';
import { IconButton } from '@/ui/IconButton';
import { icons } from '@/ui/icons';
import { radius, useColors } from '@/ui/theme';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [0.92],
  sheetCornerRadius: radius.card,
  sheetGrabberVisible: true,
};

function renderBackButton(): ReactNode {
  return <IconButton icon={icons.back} label="Back" onPress={goBack} />;
}

/** Every route in src/app/(sheets) opens as a form sheet; the others are pushed. */
export function RootStack(): ReactNode {
  const colors = useColors();
  const { stackOptions } = useServices();
  const pageOptions: NativeStackNavigationOptions = {
    title: '',
    contentStyle: { backgroundColor: colors.background },
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.text,
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // With glass, the system's own back button is already round and legible over artwork.
    headerLeft: isLiquidGlassAvailable() ? undefined : renderBackButton,
    headerBackVisible: isLiquidGlassAvailable(),
    // From iOS 26 a swipe anywhere goes back, which would compete with scrubbing charts and sliders.
    fullScreenGestureEnabled: false,
    ...stackOptions,
  };
  return (
    <Stack
      screenOptions={({ route }) =>
        route.name.startsWith('(sheets)/') ? { ...pageOptions, ...SHEET_OPTIONS } : pageOptions
      }
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
