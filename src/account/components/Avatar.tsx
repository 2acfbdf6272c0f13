import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { accountIcons } from '@/account/icons';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { radius, useColors } from '@/ui/theme';

/** The first letter of `firstName` in a circle of diameter `size`. It is decorative. */
export function Avatar({ firstName, size }: { firstName: string | null; size: number }): ReactNode {
  const colors = useColors();
  const initial = firstName?.match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors.accent }]}>
      {initial ? (
        <Text
          variant="heading"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon symbol={accountIcons.person} size={size / 2} color="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
