import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { formatCompassPoint } from '@/units/compass';

const SIZE = 84;

type WindDialProps = { shoreNormalDeg: number; windFromDeg: number | null };

/** A north-up plan of the beach, with an arrow that points where the wind is going. */
export function WindDial({ shoreNormalDeg, windFromDeg }: WindDialProps): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`The beach faces ${formatCompassPoint(shoreNormalDeg)}`}
      style={styles.dial}
    >
      <Text variant="captionStrong" color="textSecondary" allowFontScaling={false}>
        N
      </Text>
      {/* Unrotated, the sea lies to the north and the wind comes from the north. */}
      <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
        <Circle r={50} fill={colors.sand} />
        <G transform={`rotate(${shoreNormalDeg})`}>
          <Path d="M-50 0 A50 50 0 0 1 50 0Z" fill={colors.sea} />
        </G>
        {windFromDeg !== null && (
          <G transform={`rotate(${windFromDeg})`}>
            <Path
              d="M0 -32 V32 M-12 19 L0 32 L12 19"
              fill="none"
              stroke={colors.text}
              strokeWidth={4.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: 'center', marginTop: -24 } });
