import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/ui/Icon';
import type { IconSymbol } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

const TRASH_ICON: IconSymbol = { ios: 'trash', android: 'delete' };
/** A shorter swipe springs back. */
const REMOVE_THRESHOLD = 120;

function RemoveBackdrop(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.severeBackground }]}>
      <Icon symbol={TRASH_ICON} size={24} color="severe" />
      <Text variant="label" color="severe">
        Remove
      </Text>
    </View>
  );
}

export function SwipeToRemove({
  onRemove,
  children,
}: {
  onRemove: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Swipeable
      containerStyle={styles.container}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={() => <RemoveBackdrop />}
      onSwipeableOpen={onRemove}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card, borderCurve: 'continuous' },
  backdrop: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
