import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors } from '@/ui/theme';

/** White text keeps a contrast of 4.5 on both stops. */
const DEEP_COLOR = '#064F70';
const SHALLOW_COLOR = '#087090';

export const SWELL_HEIGHT = 30;
const SWELL_PATHS = [
  'M0 9C50 0 90 2 140 8S240 14 290 6S345 2 360 4V30H0Z',
  'M0 18C40 24 90 22 140 17S230 10 280 16S340 22 360 19V30H0Z',
];

/** Fills its parent with deep water, and two swells along the bottom edge. */
export function SeaBackdrop(): ReactNode {
  const gradientId = useId();
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: DEEP_COLOR }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={DEEP_COLOR} />
            <Stop offset="1" stopColor={SHALLOW_COLOR} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg
        width="100%"
        height={SWELL_HEIGHT}
        viewBox="0 0 360 30"
        preserveAspectRatio="none"
        style={styles.swells}
      >
        {SWELL_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.onArtwork} opacity={0.13} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ swells: { position: 'absolute', bottom: 0 } });
