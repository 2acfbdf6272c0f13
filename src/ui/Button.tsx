import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { Text } from './Text';
import { type ColorRole, MIN_TARGET_SIZE, radius, spacing, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const APPEARANCES = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentBackground', foreground: 'accent' },
  raised: { background: 'card', foreground: 'accent' },
  destructive: { background: 'severeBackground', foreground: 'severe' },
  disabled: { background: 'inset', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconSymbol;
  variant?: Exclude<keyof typeof APPEARANCES, 'disabled'>;
  size?: 'large' | 'small';
  isBusy?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = APPEARANCES[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon symbol={icon} color={foreground} />}
      <Text variant={size === 'large' ? 'heading' : 'label'} color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  large: { minHeight: 50 },
  small: { minHeight: MIN_TARGET_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
});
