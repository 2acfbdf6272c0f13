import { type ReactNode, useState } from 'react';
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

type SwipeToRemoveProps = { onRemove: () => void; children: (isSliding: boolean) => ReactNode };

/** Calls `onRemove` after a swipe to the left. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  const [isSliding, setIsSliding] = useState(false);
  return (
    <Swipeable
      containerStyle={styles.container}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={() => <RemoveBackdrop />}
      onSwipeableOpenStartDrag={() => setIsSliding(true)}
      onSwipeableClose={() => setIsSliding(false)}
      onSwipeableOpen={onRemove}
    >
      {children(isSliding)}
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
