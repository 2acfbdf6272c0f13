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

/** The kind, source and age of a reading. The age advances, and turns stale, while it is on screen. */
export function Provenance({
  kind,
  source,
  observedAt,
  subject,
  layout = 'card',
}: ProvenanceProps): ReactNode {
  const now = useNow();
  const observedTime = Date.parse(observedAt);
  const separator = layout === 'column' ? '\n' : ' · ';
  const parts = layout === 'card' ? [source] : [KIND_LABELS[kind], source];
  // No-break spaces keep the age on one line.
  const age = formatAge(observedTime, now).replaceAll(' ', '\u00A0');

  const text = (
    <Text variant="caption" color="textSecondary" style={layout === 'card' && styles.cardText}>
      {subject && `${subject}: `}
      {parts.join(separator) + separator}
      {isStale(kind, observedTime, now) ? (
        <Text variant="captionStrong" color="notice">
          {age}, stale
        </Text>
      ) : (
        age
      )}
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
