import { type ReactNode, useState } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { findBeach } from '@/catalog/beaches';
import { OfflineBanner } from '@/readings/OfflineBanner';
import { ReadingsFooter, WAVE_LABEL } from '@/readings/ReadingsFooter';
import { useGestureResetKey } from '@/saved-beaches/hooks/useGestureResetKey';
import { removeWithUndo } from '@/saved-beaches/listActions';
import { useSummaries, useSummaryRefresh } from '@/summaries/hooks/useSummaries';
import { RefreshFailure } from '@/summaries/RefreshFailure';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { BeachCard, LONG_PRESS_DELAY_MS } from './BeachCard';
import { NextWindowCard } from './NextWindowCard';
import { ReorderableList } from './ReorderableList';
import { SwipeToRemove } from './SwipeToRemove';
import { UnlistedBeachCard } from './UnlistedBeachCard';

/** The sortable list mounts every row that it is given, so it is given this many more as its end nears. */
const PAGE_ROW_COUNT = 8;
/** The drag starts just after the row has registered the long press that cancels its tap. */
const DRAG_DELAY_MS = LONG_PRESS_DELAY_MS + 50;

function renderRow({ item: beachId }: { item: string }): ReactNode {
  const beach = findBeach(beachId);
  return (
    <SwipeToRemove onRemove={() => removeWithUndo(beachId)}>
      {(isSliding) =>
        beach ? <BeachCard beach={beach} isDisabled={isSliding} /> : <UnlistedBeachCard beachId={beachId} />
      }
    </SwipeToRemove>
  );
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y < 2 * layoutMeasurement.height;
}

export function SavedList({ beachIds }: { beachIds: string[] }): ReactNode {
  const scrollRef = useAnimatedRef<ScrollView>();
  const gestureResetKey = useGestureResetKey();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const [isDragging, setIsDragging] = useState(false);
  const beaches = beachIds.flatMap((beachId) => findBeach(beachId) ?? []);
  const listedIds = beaches.map(({ id }) => id);
  const states = useSummaries(listedIds);
  const refresh = useSummaryRefresh(listedIds);

  return (
    <Screen
      ref={scrollRef}
      testID="saved-list"
      onRefresh={refresh.refetch}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        const hasMoreRows = rowCount < beachIds.length;
        if (hasMoreRows && !isDragging && isNearEnd(nativeEvent)) setRowCount(rowCount + PAGE_ROW_COUNT);
      }}
    >
      <OfflineBanner />
      {states.some(({ summary, isError }) => summary && isError) && <RefreshFailure refresh={refresh} />}
      {beaches.length > 0 && <NextWindowCard beaches={beaches} states={states} />}
      <ReorderableList
        key={gestureResetKey}
        beachIds={beachIds.slice(0, rowCount)}
        scrollRef={scrollRef}
        renderItem={renderRow}
        rowGap={spacing.md}
        dragActivationDelay={DRAG_DELAY_MS}
        onDragStart={() => setIsDragging(true)}
        onActiveItemDropped={() => setIsDragging(false)}
      />
      <ReadingsFooter>
        <Text variant="captionStrong" color="textSecondary">
          {WAVE_LABEL}
        </Text>
        <Text variant="caption" color="textSecondary">
          Each strip is the next 24 hours. Blue hours fit your limits; faded ones are after dark.
        </Text>
      </ReadingsFooter>
    </Screen>
  );
}
