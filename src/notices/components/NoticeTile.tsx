import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DisplayState } from '@/notices/hooks/useDisplayStates';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { type RetryableQuery, RetryButton } from './RetryButton';

/** On a narrower screen each tile takes a whole row, with its value and source on one line. */
const MIN_TWO_COLUMN_WIDTH = 360;

type NoticeTileProps = { title: string; children: ReactNode; onPress?: () => void };

export function NoticeTile({ title, children, onPress }: NoticeTileProps): ReactNode {
  const isFullWidth = useWindowDimensions().width < MIN_TWO_COLUMN_WIDTH;
  const tileStyle = isFullWidth ? styles.fullWidthTile : styles.tile;
  const card = (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {onPress && <Icon symbol={icons.chevronRight} size={16} />}
      </View>
      {isFullWidth ? <Row isSpread>{children}</Row> : children}
    </Card>
  );
  if (!onPress) return <View style={tileStyle}>{card}</View>;
  return (
    <Touchable style={tileStyle} onPress={onPress}>
      {card}
    </Touchable>
  );
}

type EmptyTileProps = { title: string; state: DisplayState; noneCaption: string; query: RetryableQuery };

/** A tile without a value: loading, none issued, or could not check. */
export function EmptyTile({ title, state, noneCaption, query }: EmptyTileProps): ReactNode {
  if (state === 'loading') {
    return (
      <NoticeTile title={title}>
        <View style={styles.skeletonLine}>
          <Skeleton height={18} width={104} />
        </View>
        <View style={styles.skeletonLine}>
          <Skeleton height={14} width={84} />
        </View>
      </NoticeTile>
    );
  }
  if (state === 'current') {
    return (
      <NoticeTile title={title}>
        <Text variant="heading">None issued</Text>
        <Text variant="caption" color="textSecondary">
          {noneCaption}
        </Text>
      </NoticeTile>
    );
  }
  return (
    <NoticeTile title={title}>
      <Text variant="heading" color="notice">
        Couldn’t check
      </Text>
      <RetryButton subject={title} query={query} />
    </NoticeTile>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a row while their text fits unwrapped, and stack otherwise.
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  fullWidthTile: { width: '100%' },
  card: { flexGrow: 1, gap: 2, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  skeletonLine: { paddingVertical: 2 },
});
