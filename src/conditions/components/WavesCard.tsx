import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useConditions } from '@/conditions/queries';
import { findReading, getReadingValue, type Reading } from '@/conditions/readings';
import { useUnits } from '@/preferences/store';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { WAVE_LABEL } from '@/readings/ReadingsFooter';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { formatCompassPoint } from '@/units/compass';
import { measureHeight } from '@/units/measurements';

import { ReadingCard } from './ReadingCard';
import { ReadingSources } from './ReadingSources';
import { WaveTrend } from './WaveTrend';

const SUBJECT = 'the waves';
const METRICS: Reading['metric'][] = ['wave_height', 'wave_period', 'swell_dir'];

function describePeriodAndDirection(readings: Reading[]): string {
  const period = getReadingValue(readings, 'wave_period');
  const direction = getReadingValue(readings, 'swell_dir');
  if (period === null && direction === null) return 'Period and direction not known';
  const directionSubject = findReading(readings, 'swell_dir')?.directionType === 'swell' ? 'swell' : 'waves';
  return [
    period === null ? 'Period not known' : `${Math.round(period)} s period`,
    direction === null
      ? 'direction not known'
      : `${directionSubject}\u00A0from\u00A0${formatCompassPoint(direction)}`,
  ].join(' · ');
}

export function WavesCard({ beach }: { beach: Beach }): ReactNode {
  const query = useConditions(beach.id);
  const units = useUnits();
  return (
    <ReadingCard icon={icons.waves} title={WAVE_LABEL} subject={SUBJECT} query={query} contentHeight={136}>
      {({ readings }) => (
        <>
          <Row isSpread>
            <MeasuredValue measurement={measureHeight(getReadingValue(readings, 'wave_height'), units)} />
            <WaveTrend beachId={beach.id} />
          </Row>
          {METRICS.some((metric) => getReadingValue(readings, metric) !== null) && (
            <>
              <Text>{describePeriodAndDirection(readings)}</Text>
              <Text variant="caption" color="textSecondary">
                Describes open water. Sheltered beaches can differ.
              </Text>
            </>
          )}
          <ReadingSources metrics={METRICS} subject={SUBJECT} query={query} />
        </>
      )}
    </ReadingCard>
  );
}
