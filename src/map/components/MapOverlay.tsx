import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '@/api/connection';
import { Banner } from '@/ui/Banner';
import { icons } from '@/ui/icons';
import { spacing } from '@/ui/theme';

import { MapCredit } from './MapCredit';

type MapOverlayProps = { notice: ReactNode; controls: ReactNode; card: ReactNode };

/** Lays out what floats over the map, inside the safe area. Touches between its parts reach the map. */
export function MapOverlay({ notice, controls, card }: MapOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  // On Android the screen ends above the tab bar, while the inset still reports the system bar below it.
  const bottomInset = Platform.OS === 'android' ? 0 : insets.bottom;
  const edges = { top: insets.top + spacing.lg, bottom: bottomInset + spacing.md };
  return (
    <View style={[styles.overlay, edges]}>
      <View style={styles.top}>
        <View style={styles.status}>
          {isOffline && <Banner icon={icons.offline} title="Map unavailable offline" />}
        </View>
        <View style={styles.column}>{controls}</View>
      </View>
      <View style={styles.column}>
        <MapCredit />
        {notice}
        {card}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  top: { flexDirection: 'row', gap: spacing.md, pointerEvents: 'box-none' },
  status: { flex: 1, pointerEvents: 'box-none' },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
});
