import type { ReactNode } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { findBeach, formatBeachLocation } from '@/catalog/beaches';
import { ScreenHeader } from '@/navigation/HeaderTitle';
import { MAX_SAVED_BEACH_COUNT } from '@/preferences/model';
import { useUserData } from '@/preferences/store';
import { createRowActionProps, getSavedBeachName, removeWithUndo } from '@/saved-beaches/listActions';
import { Card } from '@/ui/Card';
import { playImpactHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import type { IconSymbol } from '@/ui/icons';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { NoSavedBeaches } from './NoSavedBeaches';
import { ReorderableList } from './ReorderableList';

const REMOVE_ICON: IconSymbol = { ios: 'minus.circle', android: 'do_not_disturb_on' };
const HANDLE_ICON: IconSymbol = { ios: 'line.3.horizontal', android: 'drag_handle' };

function EditRow({ beachId }: { beachId: string }): ReactNode {
  const beach = findBeach(beachId);
  const name = getSavedBeachName(beachId);
  return (
    <Card style={styles.row}>
      <Touchable aria-label={`Remove ${name}`} style={styles.control} onPress={() => removeWithUndo(beachId)}>
        <Icon symbol={REMOVE_ICON} size={24} color="severe" />
      </Touchable>
      <View accessible style={styles.names} {...createRowActionProps(beachId)}>
        <Text variant="heading">{name}</Text>
        {beach && <Text color="textSecondary">{formatBeachLocation(beach)}</Text>}
      </View>
      <Sortable.Handle>
        <View testID={`drag-handle-${beachId}`} style={styles.control}>
          <Icon symbol={HANDLE_ICON} size={24} />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

function renderRow({ item }: { item: string }): ReactNode {
  return <EditRow beachId={item} />;
}

/** The saved list as compact rows with visible controls, for long moves and for removing several beaches. */
export function EditSavedScreen(): ReactNode {
  const scrollRef = useAnimatedRef<ScrollView>();
  const beachIds = useUserData().savedBeaches.map(({ beachId }) => beachId);
  return (
    <Screen ref={scrollRef}>
      <ScreenHeader title="Edit saved" subtitle={`${beachIds.length} of ${MAX_SAVED_BEACH_COUNT} beaches`} />
      {beachIds.length === 0 ? (
        <NoSavedBeaches />
      ) : (
        <>
          <ReorderableList
            customHandle
            beachIds={beachIds}
            scrollRef={scrollRef}
            renderItem={renderRow}
            rowGap={spacing.sm}
            dragActivationDelay={0}
            onDragStart={playImpactHaptic}
          />
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            Drag a handle to reorder. On Saved, you can also hold a beach to move it, or swipe left to remove
            it.
          </Text>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  control: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: { flex: 1, paddingVertical: spacing.xs },
  hint: { paddingHorizontal: spacing.xs },
});
