import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '@/time/clock';
import { formatAge } from '@/time/durations';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { isStale, type ReadingKind } from './staleness';

const KIND_LABELS: Record<ReadingKind, string> = {
  observed: 'Observed',
  modeled: 'Modeled',
  predicted: 'Predicted',
};

export type ProvenanceProps = {
  kind: ReadingKind;
  source: string;
  /** ISO 8601 time from which the age counts. */
  observedAt: string;
  /** Names what the line describes, where one line stands for a whole series: "Waves". */
  subject?: string;
  /** `card`: source and age beside a kind badge. `line`: one run of text. `column`: three short lines. */
  layout?: 'card' | 'line' | 'column';
};

/** "Observed, NOAA NDBC": for a layout that shows the age apart, with ReadingAge. */
export function formatOrigin({ kind, source }: Pick<ProvenanceProps, 'kind' | 'source'>): string {
  return `${KIND_LABELS[kind]}, ${source}`;
}

type ReadingAgeProps = Pick<ProvenanceProps, 'kind' | 'observedAt'> & { canWrap?: boolean };

/** The age of a reading. It advances, and turns stale, while it is on screen. */
export function ReadingAge({ kind, observedAt, canWrap }: ReadingAgeProps): ReactNode {
  const now = useNow();
  const observedTime = Date.parse(observedAt);
  const age = formatAge(observedTime, now).replaceAll(' ', canWrap ? ' ' : '\u00A0');
  return isStale(kind, observedTime, now) ? (
    <Text variant="captionStrong" color="notice">
      {age}, stale
    </Text>
  ) : (
    <Text variant="caption" color="textSecondary">
      {age}
    </Text>
  );
}

/** The kind, source and age of a reading. */
export function Provenance({
  kind,
  source,
  observedAt,
  subject,
  layout = 'card',
}: ProvenanceProps): ReactNode {
  const separator = layout === 'column' ? '\n' : ' · ';
  const parts = layout === 'card' ? [source] : [KIND_LABELS[kind], source];
  const text = (
    <Text variant="caption" color="textSecondary" style={layout === 'card' && styles.cardText}>
      {subject && `${subject}: `}
      {parts.join(separator) + separator}
      <ReadingAge kind={kind} observedAt={observedAt} canWrap={layout === 'column'} />
    </Text>
  );
  if (layout !== 'card') return text;
  return (
    <Row>
      {text}
      <Badge label={KIND_LABELS[kind]} tone={kind === 'observed' ? 'accent' : 'neutral'} />
    </Row>
  );
}

const styles = StyleSheet.create({
  cardText: { flex: 1, minWidth: '55%' },
});
