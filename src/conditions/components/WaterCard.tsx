import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useConditions } from '@/conditions/queries';
import { findReading, getReadingValue } from '@/conditions/readings';
import { useUnits } from '@/preferences/store';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { icons } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { measureTemperature } from '@/units/measurements';

import { ReadingCard } from './ReadingCard';
import { ReadingSources } from './ReadingSources';

const SUBJECT = 'the water temperature';

export function WaterCard({ beach }: { beach: Beach }): ReactNode {
  const query = useConditions(beach.id);
  const units = useUnits();
  const reading = findReading(query.data?.readings, 'water_temp');
  const notes = [
    reading?.isSatelliteEstimate && 'A daily satellite estimate, so it’s usually a day or two old.',
    beach.kind === 'great_lake' && 'There is no water temperature forecast for the Great Lakes.',
  ].filter(Boolean);

  return (
    <ReadingCard icon={icons.thermometer} title="Water" subject={SUBJECT} query={query} contentHeight={82}>
      {({ readings }) => (
        <>
          <MeasuredValue measurement={measureTemperature(getReadingValue(readings, 'water_temp'), units)} />
          {notes.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {notes.join(' ')}
            </Text>
          )}
          <ReadingSources metrics={['water_temp']} subject={SUBJECT} query={query} />
        </>
      )}
    </ReadingCard>
  );
}
