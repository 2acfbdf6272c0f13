import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { getSkyGradient, getSkyPhase } from '@/beach/sky';
import { type Beach, formatBeachLocation } from '@/catalog/beaches';
import { useNow } from '@/time/clock';
import { formatClockTime } from '@/time/localTime';
import { getSunAltitudeDeg } from '@/time/sun';
import { preventLineBreaks } from '@/ui/preventLineBreaks';
import { Text } from '@/ui/Text';
import { spacing, useColors, useIsDarkScheme } from '@/ui/theme';

const SHORE_HEIGHT = 44;
/** Longer names use the smaller title size. */
const MAX_LARGE_NAME_LENGTH = 24;
/** Positions as percentages of the header, with radii in points. */
const STARS = [
  [22, 14, 1],
  [34, 30, 1.3],
  [47, 18, 0.9],
  [58, 34, 1.1],
  [66, 12, 1.4],
  [78, 48, 1],
  [88, 62, 1.3],
  [95, 44, 0.9],
];

/** The beach's name under its own sky, which follows the sun there. `topInset` clears the navigation bar. */
export function SkyHeader({ beach, topInset }: { beach: Beach; topInset: number }): ReactNode {
  const colors = useColors();
  const isDarkScheme = useIsDarkScheme();
  const now = useNow();
  const skyId = useId();
  const glowId = useId();
  const phase = getSkyPhase(now, beach);
  const [topColor, horizonColor] = getSkyGradient(phase, isDarkScheme);
  const glowColor = phase === 'day' ? '#DFF4FF' : '#FFD9A0';
  const sunYPercent = 85 - Math.max(getSunAltitudeDeg(now, beach), 0) * 0.6;

  return (
    <View style={{ backgroundColor: topColor }}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={horizonColor} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset="0" stopColor={glowColor} stopOpacity={0.34} />
            <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${skyId})`} />
        {phase === 'night' ? (
          STARS.map(([x, y, radius]) => (
            <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors.onArtwork} opacity={0.7} />
          ))
        ) : (
          <Circle cx="96%" cy={`${sunYPercent}%`} r={120} fill={`url(#${glowId})`} />
        )}
      </Svg>
      {/* On phones the sky's percentage height excludes its parent's padding, so the inset is a margin. */}
      <View style={[styles.titles, { marginTop: topInset }]}>
        <Text
          role="heading"
          variant={beach.name.length > MAX_LARGE_NAME_LENGTH ? 'value' : 'title'}
          color="onArtwork"
        >
          {beach.name}
        </Text>
        <Text color="onArtwork">
          {formatBeachLocation(beach)} · {preventLineBreaks(formatClockTime(now, beach.timeZone))}
        </Text>
      </View>
      <Svg
        aria-hidden
        width="100%"
        height={SHORE_HEIGHT}
        viewBox="0 0 390 44"
        preserveAspectRatio="none"
        style={styles.shore}
      >
        <Path
          d="M0 10 Q50 2 100 9 T200 9 T300 8 T390 9 V44 H0Z"
          fill={isDarkScheme ? '#14506B' : '#7CCBE0'}
        />
        <Path d="M0 21 Q55 28 110 21 T220 20 T320 22 T390 19 V44 H0Z" fill={colors.sea} />
        <Path d="M0 35 Q60 28 120 34 T240 35 T330 33 T390 36 V45 H0Z" fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  // The overlap hides the seam that fractional pixels leave under the last wave.
  shore: { position: 'relative', marginBottom: -1 },
});
