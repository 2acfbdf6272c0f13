import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCell } from '@/compare/cell';
import { CARD_PADDING, COLUMN_GAP, type TableLayout } from '@/compare/layout';
import { formatDistinctName } from '@/compare/names';
import { compareOrigins, listWarningNotes } from '@/compare/notes';
import type { ComparisonRow } from '@/compare/rows';
import { WarningLine } from '@/planner/components/WarningLine';
import { formatOrigin, Provenance, ReadingAge } from '@/readings/Provenance';
import { useNow } from '@/time/clock';
import { Card, CardHeader } from '@/ui/Card';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { CellSkeleton, CellView } from './CellView';

/** Kind, source and age go under each value, except for what all share, which goes once under the row. */
export function ComparisonCard({ row, layout }: { row: ComparisonRow; layout: TableLayout }): ReactNode {
  const { icon, title, columns, detailCount } = row;
  const isStacked = layout === 'stacked';
  const beaches = columns.map(({ beach }) => beach);
  const origins = columns.flatMap(({ cell }) => cell?.origin ?? []);
  const sharedPart = compareOrigins(origins, useNow());
  return (
    <Card style={styles.card}>
      <CardHeader icon={icon} title={title} />
      <View style={isStacked ? styles.stack : styles.columns}>
        {columns.map(({ beach, cell }) => {
          const name = formatDistinctName(beach, beaches);
          return (
            <View
              key={beach.id}
              testID={`cell-${beach.id}`}
              style={[styles.cell, !isStacked && styles.column]}
            >
              <View accessible role="group" aria-label={`${name}: ${cell ? formatCell(cell) : 'loading'}`}>
                {isStacked && <Text variant="captionStrong">{name}</Text>}
                {cell ? (
                  <CellView cell={cell} isNarrow={layout === 'narrow'} />
                ) : (
                  <CellSkeleton detailCount={detailCount} />
                )}
              </View>
              {cell?.origin && sharedPart === 'source' && <ReadingAge canWrap {...cell.origin} />}
              {cell?.origin && sharedPart === 'nothing' && (
                <Provenance layout={isStacked ? 'line' : 'column'} {...cell.origin} />
              )}
            </View>
          );
        })}
      </View>
      {listWarningNotes(columns).map((note) => (
        <WarningLine key={note.subject} {...note} />
      ))}
      {origins[0] && sharedPart === 'all' && <Provenance layout="line" {...origins[0]} />}
      {origins[0] && sharedPart === 'source' && (
        <Text variant="caption" color="textSecondary">
          {formatOrigin(origins[0])}
        </Text>
      )}
      {columns.every(({ cell }) => !cell) && <Skeleton height={18} width="60%" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: 14 },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1 },
  cell: { gap: 2 },
  stack: { gap: spacing.md },
});
