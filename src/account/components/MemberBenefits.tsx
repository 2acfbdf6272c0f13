import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { accountIcons } from '@/account/icons';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

const BENEFITS = [
  { icon: accountIcons.sync, text: 'Your beaches on every device' },
  { icon: icons.bell, text: 'A morning alert when a window fits' },
  { icon: accountIcons.visibility, text: 'Your own visibility reports' },
];

/** What signing in adds. */
export function MemberBenefits(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} style={styles.benefit}>
          <View style={[styles.iconCircle, { backgroundColor: colors.accentBackground }]}>
            <Icon symbol={icon} size={18} color="accent" />
          </View>
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: { padding: spacing.sm, borderRadius: radius.pill },
  text: { flex: 1 },
});
