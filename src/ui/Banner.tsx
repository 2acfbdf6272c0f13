import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from './Badge';
import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { Row } from './Row';
import { Text } from './Text';
import { radius, spacing, useColors } from './theme';

type BannerProps = { icon: IconSymbol; title: string; message?: string; tone?: Tone; action?: ReactNode };

/** A status message in the flow of a screen. TalkBack announces it when it appears. */
export function Banner({ icon, title, message, tone = 'notice', action }: BannerProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon symbol={icon} color={foreground} />
      <Row style={styles.content}>
        <View style={styles.text}>
          <Text variant="label" color={foreground}>
            {title}
          </Text>
          {message && <Text variant="caption">{message}</Text>}
        </View>
        {action}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  content: { flex: 1, columnGap: spacing.md },
  // Large text moves the action to a line of its own.
  text: { flex: 1, minWidth: '70%' },
});
