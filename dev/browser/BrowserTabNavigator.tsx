import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { Tab } from '@/platform/services';
import { GlassSurface } from '@/ui/GlassSurface';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const BAR_HEIGHT = 62;
const BAR_MARGIN = spacing.lg;
/** As on iOS, the safe area of a tab includes the floating bar. */
const TAB_INSETS = { top: 0, left: 0, right: 0, bottom: BAR_HEIGHT + BAR_MARGIN };

function TabBar({ tabs, state, navigation }: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const colors = useColors();
  return (
    <GlassSurface role="tablist" testID="tab-bar" style={styles.bar}>
      {tabs.map(({ routeName, title, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && { backgroundColor: colors.accentBackground }]}
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon symbol={icon} size={24} color={color} />
            <Text variant="captionStrong" color={color} style={styles.label}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </GlassSurface>
  );
}

/** Stands in for the native tab bar. */
export function BrowserTabNavigator({ tabs }: { tabs: Tab[] }): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={TAB_INSETS}>{children}</SafeAreaInsetsContext>
      )}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: BAR_MARGIN,
    right: BAR_MARGIN,
    bottom: BAR_MARGIN,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  label: { fontSize: 11, lineHeight: 15 },
});
