import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { Text } from './Text';
import { type ColorRole, radius, spacing, useColors } from './theme';

export function Card({
  background = 'card',
  style,
  ...props
}: ViewProps & { background?: ColorRole }): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors[background] }, style]} {...props} />;
}

type CardHeaderProps = { icon: IconSymbol; title: string; accessory?: ReactNode };

export function CardHeader({ icon, title, accessory }: CardHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Icon symbol={icon} size={18} />
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
