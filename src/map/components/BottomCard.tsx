import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBackToClose } from '@/map/hooks/useBackToClose';
import { GlassSurface } from '@/ui/GlassSurface';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, radius, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const MAX_HEIGHT_RATIO = 0.5;

type BottomCardProps = { onClose: () => void; children: ReactNode };

/** A card over the map. It scrolls when its content would cover most of the map. */
export function BottomCard({ onClose, children }: BottomCardProps): ReactNode {
  const { height } = useWindowDimensions();
  useBackToClose(onClose);
  return (
    <GlassSurface testID="map-card" aria-live="polite" style={styles.card} onAccessibilityEscape={onClose}>
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight: height * MAX_HEIGHT_RATIO }}>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </GlassSurface>
  );
}

export function BottomCardHeader({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <Touchable aria-label="Close" style={styles.closeButton} onPress={onClose}>
        <Icon symbol={icons.close} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderCurve: 'continuous', overflow: 'hidden' },
  content: { padding: spacing.lg, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  title: { flex: 1 },
  closeButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
