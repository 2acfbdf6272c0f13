import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { icons } from '@/ui/icons';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { DisplayState } from '../hooks/useDisplayStates';
import { type RetryableQuery, RetryButton } from './RetryButton';

/** Two tiles share a row on a 320 pt screen, and stack once the text is enlarged. */
const MIN_TILE_WIDTH = 130;

type NoticeTileProps = { title: string; children: ReactNode; onPress?: () => void };

export function NoticeTile({ title, children, onPress }: NoticeTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const layout = { flexGrow: 1, flexBasis: MIN_TILE_WIDTH * fontScale };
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
  if (!onPress) return <View style={layout}>{card}</View>;
  return (
    <Touchable style={layout} onPress={onPress}>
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
          <Skeleton height={20} width="55%" />
          <Skeleton height={14} width="45%" />
          <Skeleton height={14} width="80%" />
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
  card: { flexGrow: 1, gap: 2, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  skeletons: { gap: 5, paddingVertical: 2 },
});
