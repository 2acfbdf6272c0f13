import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { useConditions } from '@/conditions/queries';
import { getReadingValue, type Reading, WIND_RELATION_LABELS } from '@/conditions/readings';
import { useUnits } from '@/preferences/store';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { Badge } from '@/ui/Badge';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { formatCompassPoint } from '@/units/compass';
import { formatMeasurement, measureSpeed, type Units } from '@/units/measurements';

import { ReadingCard } from './ReadingCard';
import { ReadingSources } from './ReadingSources';
import { WindDial } from './WindDial';

const SUBJECT = 'the wind';

function describeGustAndDirection(readings: Reading[], units: Units): string {
  const gust = measureSpeed(getReadingValue(readings, 'wind_gust'), units);
  const direction = getReadingValue(readings, 'wind_dir');
  if (gust === null && direction === null) return 'Gusts and direction not known';
  return [
    gust === null ? 'Gusts not known' : `Gusts ${formatMeasurement(gust)}`,
    direction === null ? 'direction not known' : `from\u00A0${formatCompassPoint(direction)}`,
  ].join(' · ');
}

export function WindCard({ beach }: { beach: Beach }): ReactNode {
  const query = useConditions(beach.id);
  const units = useUnits();
  return (
    <ReadingCard icon={icons.wind} title="Wind" subject={SUBJECT} query={query} contentHeight={110}>
      {({ readings, windRelation }) => (
        <>
          <View style={styles.body}>
            <View style={styles.values}>
              <Row>
                <MeasuredValue measurement={measureSpeed(getReadingValue(readings, 'wind_speed'), units)} />
                {windRelation && <Badge label={WIND_RELATION_LABELS[windRelation]} tone="accent" />}
              </Row>
              <Text>{describeGustAndDirection(readings, units)}</Text>
            </View>
            <WindDial
              shoreNormalDeg={beach.shoreNormalDeg}
              windFromDeg={getReadingValue(readings, 'wind_dir')}
            />
          </View>
          <ReadingSources metrics={['wind_speed', 'wind_gust', 'wind_dir']} subject={SUBJECT} query={query} />
        </>
      )}
    </ReadingCard>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  values: { flex: 1, gap: spacing.sm },
});
