import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, radius, useColors } from '@/ui/theme';

/** Every symbol is centered in a square of this size, which is also its touch target. */
export const SYMBOL_SIZE = MIN_TARGET_SIZE + 4;

const BEACH_DIAMETER = 20;
const CLUSTER_BASE_DIAMETER = 26;
const CLUSTER_DIAMETER_PER_DIGIT = 5.5;

export function formatClusterLabel(pinCount: number): string {
  return `${pinCount} beaches`;
}

function Disc({ diameter, color, children }: { diameter: number; color: string; children?: ReactNode }) {
  const colors = useColors();
  const appearance = { width: diameter, height: diameter, backgroundColor: color, borderColor: colors.card };
  // Android draws a marker into a bitmap of its root view's size, so that view must not be flattened.
  return (
    <View collapsable={false} style={[styles.centered, styles.frame]}>
      <View style={[styles.centered, styles.disc, appearance]}>{children}</View>
    </View>
  );
}

export function BeachSymbol(): ReactNode {
  const colors = useColors();
  return <Disc diameter={BEACH_DIAMETER} color={colors.accent} />;
}

export function SelectedBeachSymbol(): ReactNode {
  const colors = useColors();
  return (
    <View collapsable={false} style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.accent }]} />
      <Disc diameter={BEACH_DIAMETER + 4} color={colors.text} />
    </View>
  );
}

export function ClusterSymbol({ pinCount }: { pinCount: number }): ReactNode {
  const colors = useColors();
  const diameter = CLUSTER_BASE_DIAMETER + CLUSTER_DIAMETER_PER_DIGIT * String(pinCount).length;
  return (
    <Disc diameter={diameter} color={colors.accent}>
      <Text variant="captionStrong" color="onAccent" allowFontScaling={false} style={{ fontSize: 14 }}>
        {pinCount}
      </Text>
    </Disc>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
  disc: { borderRadius: radius.pill, borderWidth: 2.5 },
  halo: { borderRadius: radius.pill, opacity: 0.28 },
});
