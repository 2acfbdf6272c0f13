import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import type { IconSymbol } from '@/ui/icons';
import { MIN_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type PlainIconButtonProps = {
  icon: IconSymbol;
  label: string;
  /** Without it, the button is disabled. */
  onPress: (() => void) | undefined;
};

/** An icon button without a surface, for use inside a card. */
export function PlainIconButton({ icon, label, onPress }: PlainIconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} disabled={!onPress} onPress={onPress}>
      <Icon symbol={icon} size={20} color={onPress ? 'accent' : 'noFit'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
