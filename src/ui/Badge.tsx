import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { Text } from './Text';
import { type ColorRole, radius, spacing, useColors } from './theme';

export const TONES = {
  neutral: { background: 'inset', foreground: 'textSecondary' },
  accent: { background: 'accentBackground', foreground: 'accent' },
  notice: { background: 'noticeBackground', foreground: 'notice' },
  severe: { background: 'severeBackground', foreground: 'severe' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONES;

type BadgeProps = { label: string; tone?: Tone; icon?: IconSymbol };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon symbol={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.inset,
  },
  label: { flexShrink: 1 },
});
