import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { radius, useColors } from '@/ui/theme';

const WIDTH = 360;
const HEIGHT = 96;
const SURFACE_COLOR = '#1B8DB3';
const DEPTH_COLOR = '#0A4563';
const OUT_OF_SIGHT_OPACITY = 0.12;

const FISH_PATH = 'M-20 0Q-8-14 10-3L20-10Q17 0 20 10L10 3Q-8 14-20 0Z';
const LIGHT_RAYS_PATH = 'M70 0h34L64 96H14ZM170 0h20l-22 96h-36ZM262 0h28l-6 96h-44Z';
const SEABED_PATH = 'M0 84Q60 74 130 85T260 86T360 80V96H0Z';

const FISH = [
  { distanceFt: 3, x: 88, y: 56, scale: 1.35 },
  { distanceFt: 9, x: 150, y: 32, scale: 1.05 },
  { distanceFt: 16, x: 204, y: 56, scale: 0.8 },
  { distanceFt: 30, x: 254, y: 34, scale: 0.6 },
  { distanceFt: 45, x: 300, y: 52, scale: 0.45 },
];

/** A decorative picture in which the fish within `visibilityFt` come into view. */
export function UnderwaterScene({ visibilityFt }: { visibilityFt: number | null }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id="underwater" x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={SURFACE_COLOR} />
            <Stop offset={1} stopColor={DEPTH_COLOR} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill="url(#underwater)" />
        <Path d={LIGHT_RAYS_PATH} fill={colors.onArtwork} opacity={0.06} />
        <Path d={SEABED_PATH} fill={DEPTH_COLOR} opacity={0.7} />
        {FISH.map(({ distanceFt, x, y, scale }) => (
          <G
            key={distanceFt}
            transform={`translate(${x} ${y}) scale(${scale})`}
            opacity={visibilityFt !== null && distanceFt <= visibilityFt ? 1 : OUT_OF_SIGHT_OPACITY}
          >
            <Path d={FISH_PATH} fill={colors.onArtwork} />
            <Circle cx={-12} cy={-1.5} r={1.3} fill={DEPTH_COLOR} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, borderCurve: 'continuous', overflow: 'hidden' },
});
