import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { type ColorRole, spacing } from '@/ui/theme';

type AlertHeaderProps = { title: string; color: ColorRole; isExpanded: boolean };

export function AlertHeader({ title, color, isExpanded }: AlertHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Icon symbol={icons.warning} color={color} />
      <Text variant="heading" color={color} style={styles.title}>
        {title}
      </Text>
      <Icon symbol={isExpanded ? icons.chevronUp : icons.chevronDown} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
