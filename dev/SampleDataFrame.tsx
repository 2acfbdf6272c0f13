import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

/** Marks every screen while the server answers from stand-in providers. */
export function SampleDataFrame({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.frame}>
      {children}
      <View testID="sample-data-mark" style={[styles.mark, { backgroundColor: colors.noticeBackground }]}>
        <Text variant="captionStrong" color="notice" allowFontScaling={false} style={styles.label}>
          Sample data
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  mark: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: radius.inset,
    borderBottomRightRadius: radius.inset,
    pointerEvents: 'none',
  },
  label: { fontSize: 10, lineHeight: 13 },
});
