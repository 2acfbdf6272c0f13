import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { icons, type IconSymbol } from './icons';
import { Text } from './Text';
import { type ColorRole, spacing } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> & {
  title: string;
  subtitle?: string;
  icon?: IconSymbol;
  titleColor?: ColorRole;
  /** The trailing element. A row with `onPress` defaults to a chevron; pass null for none. */
  accessory?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  titleColor,
  onPress,
  accessory = onPress && <Icon symbol={icons.chevronRight} size={18} />,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon symbol={icon} size={22} color={titleColor ?? 'accent'} />}
      <View style={styles.text}>
        <Text variant="unit" color={titleColor}>
          {title}
        </Text>
        {subtitle && <Text color="textSecondary">{subtitle}</Text>}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
