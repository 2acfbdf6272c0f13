import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { GlassSurface } from '@/ui/GlassSurface';
import { IconButton } from '@/ui/IconButton';
import { icons, type IconSymbol } from '@/ui/icons';
import { MIN_TARGET_SIZE, radius, useColors } from '@/ui/theme';

const GLOBE_ICON: IconSymbol = { ios: 'globe.americas', android: 'public' };

type MapControlsProps = { isLocating: boolean; onNearMePress: () => void; onRegionsPress: () => void };

export function MapControls({ isLocating, onNearMePress, onRegionsPress }: MapControlsProps): ReactNode {
  const colors = useColors();
  return (
    <>
      {isLocating ? (
        <GlassSurface style={styles.progress}>
          <ActivityIndicator accessible aria-label="Finding your location" color={colors.text} />
        </GlassSurface>
      ) : (
        <IconButton icon={icons.nearMe} label="Near me" onPress={onNearMePress} />
      )}
      <IconButton icon={GLOBE_ICON} label="Go to a region" onPress={onRegionsPress} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { height: MIN_TARGET_SIZE, borderRadius: radius.pill, justifyContent: 'center' },
});
