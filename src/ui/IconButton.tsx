import { isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import type { IconSymbol } from './icons';
import { type ColorRole, MIN_TARGET_SIZE, radius } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconSymbol;
  label: string;
  color?: ColorRole;
  /** Set inside a navigation header, where a system with glass draws the button's surface itself. */
  isInHeader?: boolean;
};

/** A round, floating button. */
export function IconButton({
  icon,
  label,
  color = 'text',
  isInHeader,
  ...props
}: IconButtonProps): ReactNode {
  const Surface = isInHeader && isLiquidGlassAvailable() ? View : GlassSurface;
  return (
    <Touchable aria-label={label} {...props}>
      <Surface style={styles.circle}>
        <Icon symbol={icon} size={22} color={color} />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
