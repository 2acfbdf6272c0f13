import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextVariant } from './Text';
import { type ColorRole, MIN_TARGET_SIZE, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type TextButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: TextVariant;
  color?: ColorRole;
};

/** An inline action. Its target is full size, while negative margins keep it one text line tall. */
export function TextButton({
  label,
  variant = 'label',
  color = 'accent',
  style,
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant={variant} color={props.disabled ? 'textSecondary' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
});
