import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useColors } from '@/ui/theme';

import type { Tab } from './services';

export function NativeTabNavigator({ tabs }: { tabs: Tab[] }): ReactNode {
  const colors = useColors();
  return (
    <NativeTabs
      tintColor={colors.accent}
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      indicatorColor={colors.accentBackground}
      backgroundColor={Platform.select({ android: colors.card })}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ routeName, title, icon }) => (
        // On iOS each screen pads itself by the safe area, which includes the tab bar. On Android the
        // navigator ends the screen above the tab bar.
        <NativeTabs.Trigger
          key={routeName}
          name={routeName}
          disableAutomaticContentInsets={Platform.OS === 'ios'}
        >
          <NativeTabs.Trigger.Icon sf={icon.ios} md={icon.android} />
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
