import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WindowWarning } from '@/notices/windowWarnings';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';

export function WarningLine({ label, tone }: WindowWarning): ReactNode {
  return (
    <View style={styles.line}>
      <Icon symbol={icons.warning} size={16} color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
