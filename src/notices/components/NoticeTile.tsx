import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DisplayState } from '@/notices/hooks/useDisplayStates';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { type RetryableQuery, RetryButton } from './RetryButton';

type NoticeTileProps = { title: string; children: ReactNode; onPress?: () => void };

export function NoticeTile({ title, children, onPress }: NoticeTileProps): ReactNode {
  const card = (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {onPress && <Icon symbol={icons.chevronRight} size={16} />}
      </View>
      {children}
    </Card>
  );
  if (!onPress) return <View style={styles.tile}>{card}</View>;
  return (
    <Touchable style={styles.tile} onPress={onPress}>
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
        <View style={styles.skeletons}>
          <Skeleton height={20} width={80} />
          <Skeleton height={14} width={56} />
          <Skeleton height={14} width={100} />
        </View>
      </NoticeTile>
    );
  }
  const isChecked = state === 'current';
  return (
    <NoticeTile title={title}>
      <Text variant="heading" color={isChecked ? 'text' : 'notice'}>
        {isChecked ? 'None issued' : 'Couldn’t check'}
      </Text>
      {isChecked ? (
        <Text variant="caption" color="textSecondary">
          {noneCaption}
        </Text>
      ) : (
        <RetryButton subject={title} query={query} />
      )}
    </NoticeTile>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a row while their text fits unwrapped, and stack otherwise.
  tile: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  card: { flexGrow: 1, gap: 2, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  skeletons: { gap: 5, paddingVertical: 2 },
});
