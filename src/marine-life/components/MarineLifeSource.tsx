import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MarineLife } from '@/marine-life/sightings';
import { useUnits } from '@/preferences/store';
import { useNow } from '@/time/clock';
import { formatAge } from '@/time/durations';
import { Badge } from '@/ui/Badge';
import { preventLineBreaks } from '@/ui/preventLineBreaks';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { formatMeasurement, measureDistance } from '@/units/measurements';

/** Unlike a reading, a month's reports do not turn stale within hours, so this is not a `Provenance`. */
export function MarineLifeSource({ marineLife }: { marineLife: MarineLife }): ReactNode {
  const now = useNow();
  const searchRadius = formatMeasurement(measureDistance(marineLife.radiusMi, useUnits()));
  const age = preventLineBreaks(formatAge(Date.parse(marineLife.fetchedAt), now));
  return (
    <Row>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {marineLife.source}, within {searchRadius} · {age}
      </Text>
      <Badge label="Observed" tone="accent" />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, minWidth: '55%' } });
