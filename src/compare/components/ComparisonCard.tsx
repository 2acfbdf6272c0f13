import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import type { Cell } from '@/compare/cells';
import { CARD_PADDING, COLUMN_GAP, type TableLayout } from '@/compare/layout';
import { formatDistinctName } from '@/compare/names';
import { groupNotes } from '@/compare/notes';
import { WarningLine } from '@/planner/components/WarningLine';
import { Provenance } from '@/readings/Provenance';
import { useNow } from '@/time/clock';
import { formatAge } from '@/time/durations';
import { Card, CardHeader } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import type { IconSymbol } from '@/ui/icons';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { CellSkeleton, CellView, formatCell } from './CellView';

/** `cell` is null while the beach loads. */
type Column = { beach: Beach; cell: Cell | null };

/** The warnings and sources of a row. They run the card's width, because a column is too narrow for them. */
function Notes({ columns }: { columns: Column[] }): ReactNode {
  const now = useNow();
  const beaches = columns.map(({ beach }) => beach);
  const namedCells = columns.map(({ beach, cell }) => ({ name: formatDistinctName(beach, beaches), cell }));
  const warnings = groupNotes(
    namedCells.map(({ name, cell }) => ({ name, items: cell?.warnings ?? [] })),
    ({ label }) => label,
  );
  const sources = groupNotes(
    namedCells.flatMap(({ name, cell }) => (cell?.origins.length ? [{ name, items: cell.origins }] : [])),
    ({ kind, source, observedAt }) => [kind, source, formatAge(Date.parse(observedAt), now)].join(),
  );
  const isLoading = columns.every(({ cell }) => !cell);
  if (sources.length === 0 && warnings.length === 0 && !isLoading) return null;
  return (
    <>
      <Divider />
      {warnings.map(({ key, item, subject = 'All beaches' }) => (
        <WarningLine key={key} tone={item.tone} label={`${subject}: ${item.label}`} />
      ))}
      <View style={styles.sources}>
        {isLoading && <Skeleton height={10} width="60%" />}
        {sources.map(({ key, item, subject }) => (
          <Provenance key={key} layout="line" subject={subject} {...item} />
        ))}
      </View>
    </>
  );
}

type ComparisonCardProps = {
  icon: IconSymbol;
  title: string;
  columns: Column[];
  layout: TableLayout;
  /** The usual number of lines under a value, which a loading cell reserves. */
  detailCount: number;
};

export function ComparisonCard({
  icon,
  title,
  columns,
  layout,
  detailCount,
}: ComparisonCardProps): ReactNode {
  const isStacked = layout === 'stacked';
  return (
    <Card style={styles.card}>
      <CardHeader icon={icon} title={title} />
      <View style={isStacked ? styles.stack : styles.columns}>
        {columns.map(({ beach, cell }) => (
          <View
            key={beach.id}
            accessible
            role="group"
            aria-label={`${beach.name}: ${cell ? formatCell(cell) : 'loading'}`}
            style={!isStacked && styles.column}
          >
            {isStacked && <Text variant="captionStrong">{beach.name}</Text>}
            {cell ? (
              <CellView cell={cell} isNarrow={layout === 'narrow'} />
            ) : (
              <CellSkeleton detailCount={detailCount} />
            )}
          </View>
        ))}
      </View>
      <Notes columns={columns} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingVertical: 14 },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { flex: 1 },
  stack: { gap: spacing.md },
  sources: { gap: 2, minHeight: 18, justifyContent: 'center' },
});
