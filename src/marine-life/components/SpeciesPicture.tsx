import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MarineSighting } from '@/marine-life/sightings';
import silhouettes from '@/marine-life/silhouettes.json';
import { radius, useColors } from '@/ui/theme';

const FADE_DURATION_MS = 200;

/** The photo covers a drawing of the species' group, which remains when no photo is licensed or loads. */
export function SpeciesPicture({ sighting, size }: { sighting: MarineSighting; size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M0 0h100v100H0z" fill={colors.accentBackground} />
        <Path d="M0 62q25-10 50 0t50 0v38H0z" fill={colors.sea} />
        <Path d="M0 90q30-8 56-2t44-2v14H0z" fill={colors.sand} />
        <Path
          d={silhouettes[sighting.group]}
          transform="translate(18 14)"
          fill={colors.accent}
          fillRule="evenodd"
        />
      </Svg>
      {sighting.photoUrl !== null && (
        <Image
          testID="species-photo"
          accessibilityLabel=""
          source={sighting.photoUrl}
          recyclingKey={sighting.photoUrl}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.inset, borderCurve: 'continuous', overflow: 'hidden' },
});
