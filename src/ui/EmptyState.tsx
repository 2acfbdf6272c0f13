import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { SeaIllustration } from './SeaIllustration';
import { Text } from './Text';
import { radius, spacing, useColors } from './theme';

type EmptyStateProps = {
  title: string;
  message: string;
  /** Replaces the illustration, for states that report a problem. */
  icon?: IconSymbol;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        {icon ? (
          <View style={[styles.iconCircle, { backgroundColor: colors.accentBackground }]}>
            <Icon symbol={icon} size={40} color="accent" />
          </View>
        ) : (
          <SeaIllustration size={176} />
        )}
        <Text role="heading" variant="subtitle" style={[styles.centered, styles.title]}>
          {title}
        </Text>
        <Text color="textSecondary" style={[styles.centered, styles.message]}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  iconCircle: {
    width: 88,
    height: 88,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centered: { textAlign: 'center' },
  title: { marginTop: spacing.md },
  message: { maxWidth: 300 },
});
