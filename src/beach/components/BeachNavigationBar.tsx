import { Stack, useIsFocused } from 'expo-router';
import { useHeaderHeight } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { type Beach, formatBeachLocation } from '@/catalog/beaches';
import { HeaderTitle } from '@/navigation/HeaderTitle';
import { spacing, useColors } from '@/ui/theme';

import { SaveButton } from './SaveButton';
import { ShareButton } from './ShareButton';

const FADE = { transitionProperty: 'opacity', transitionDuration: '150ms' } as const;

/**
 * The native header: clear over the sky, and opaque with the beach's name once that has scrolled away,
 * when Share makes room for the name.
 */
export function BeachNavigationBar({ beach, isOpaque }: { beach: Beach; isOpaque: boolean }): ReactNode {
  const colors = useColors();
  const height = useHeaderHeight();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <Animated.View
        style={[
          styles.backdrop,
          FADE,
          { height, backgroundColor: colors.background, opacity: isOpaque ? 1 : 0 },
        ]}
      />
      <Stack.Screen
        options={{
          headerTransparent: true,
          headerStyle: { backgroundColor: 'transparent' },
          headerTitle: () =>
            isOpaque && <HeaderTitle title={beach.name} subtitle={formatBeachLocation(beach)} />,
          headerRight: () => (
            <View style={styles.actions}>
              {!isOpaque && <ShareButton beach={beach} />}
              <SaveButton beach={beach} />
            </View>
          ),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
