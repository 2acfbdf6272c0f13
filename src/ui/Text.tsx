import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorRole, useColors } from './theme';

const variants = StyleSheet.create({
  lead: { fontSize: 44, lineHeight: 50, fontWeight: '600', letterSpacing: -1 },
  title: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  value: { fontSize: 28, lineHeight: 34, fontWeight: '600', letterSpacing: -0.5 },
  subtitle: { fontSize: 22, lineHeight: 28, fontWeight: '600', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  unit: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

export type TextVariant = keyof typeof variants;

/** Display sizes grow less than body text does, as in the systems' own type scales. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = { lead: 1.3, title: 1.3, value: 1.5, subtitle: 1.5 };
const DEFAULT_MAX_SCALE = 2;

export type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorRole };

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? DEFAULT_MAX_SCALE}
      {...props}
      style={[styles.base, variants[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({ base: { fontVariant: ['tabular-nums'] } });
