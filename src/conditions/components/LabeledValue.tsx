import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';

/** One of several values that share a card's Row. */
export function LabeledValue({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible style={styles.column}>
      <View style={styles.value}>{children}</View>
      <Text color="textSecondary">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: '100%' },
  value: { minHeight: 34, justifyContent: 'center' },
});
