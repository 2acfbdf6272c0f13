import type { ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { type AnimatedRef, useReducedMotion } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams, type SortableGridProps } from 'react-native-sortables';

import { moveSavedBeach } from '@/preferences/actions';
import { playSelectionHaptic } from '@/ui/haptics';

type ReorderableListProps = Pick<
  SortableGridProps<string>,
  'renderItem' | 'rowGap' | 'customHandle' | 'dragActivationDelay' | 'onDragStart' | 'onActiveItemDropped'
> & {
  /** The saved ids in order, or a leading part of them. */
  beachIds: string[];
  /** The surrounding scroll view, which scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
};

function storeOrder({ key, data, fromIndex, toIndex }: SortableGridDragEndParams<string>): void {
  if (fromIndex !== toIndex) moveSavedBeach(key, data[toIndex - 1] ?? null);
}

export function ReorderableList({ beachIds, scrollRef, ...props }: ReorderableListProps): ReactNode {
  return (
    <Sortable.Grid
      data={beachIds}
      scrollableRef={scrollRef}
      overDrag="vertical"
      enableActiveItemSnap={false}
      activeItemScale={useReducedMotion() ? 1 : 1.03}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onOrderChange={playSelectionHaptic}
      onDragEnd={storeOrder}
      {...props}
    />
  );
}
