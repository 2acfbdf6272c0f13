import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/ui/theme';

export const SHORE_GLYPH_SIZE = 40;

/** Sand and sea as on a map with north up, turned to the direction that the beach faces. */
export function ShoreGlyph({ shoreNormalDeg }: { shoreNormalDeg: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={SHORE_GLYPH_SIZE} height={SHORE_GLYPH_SIZE} viewBox="-20 -20 40 40">
        <G transform={`rotate(${shoreNormalDeg})`}>
          <Circle r={20} fill={colors.sea} />
          <Path d="M-19.6 4Q-10 -1 0 4T19.6 4A20 20 0 0 1 -19.6 4Z" fill={colors.sand} />
          <Path
            d="M-13 -4Q-7 -6.5 0 -3T13 -2M-8 -11Q-4 -12 0 -10T8 -9"
            fill="none"
            stroke={colors.fit}
            strokeOpacity={0.55}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
