import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

/** Marks every screen while the server answers from stand-in providers. */
export function SampleDataFrame({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const markStyle = Platform.OS === 'web' ? styles.strip : styles.floatingPill;
  return (
    <View style={styles.frame}>
      <View testID="sample-data-mark" style={[markStyle, { backgroundColor: colors.inset }]}>
        <Text variant="captionStrong" color="textSecondary" allowFontScaling={false} style={styles.label}>
          Sample data
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // The browser has no status bar, so the mark takes its position there.
  strip: { alignItems: 'center', paddingVertical: 2 },
  floatingPill: {
    position: 'absolute',
    zIndex: 1,
    top: initialWindowMetrics?.insets.top,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  label: { fontSize: 11, lineHeight: 14 },
});
