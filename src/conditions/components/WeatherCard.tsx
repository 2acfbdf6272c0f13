import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useConditions } from '@/conditions/queries';
import { getReadingValue } from '@/conditions/readings';
import { useUnits } from '@/preferences/store';
import { MeasuredValue } from '@/readings/MeasuredValue';
import type { IconSymbol } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { measurePercentage, measureTemperature } from '@/units/measurements';

import { LabeledValue } from './LabeledValue';
import { ReadingCard } from './ReadingCard';
import { ReadingSources } from './ReadingSources';
import { ThunderValue } from './ThunderValue';

const SUBJECT = 'the weather';
const WEATHER_ICON: IconSymbol = { ios: 'cloud.sun', android: 'partly_cloudy_day' };

export function WeatherCard({ beach }: { beach: Beach }): ReactNode {
  const query = useConditions(beach.id);
  const units = useUnits();
  return (
    <ReadingCard icon={WEATHER_ICON} title="Weather" subject={SUBJECT} query={query} contentHeight={86}>
      {({ readings }) => (
        <>
          <Row>
            <LabeledValue label="Air">
              <MeasuredValue
                size="value"
                measurement={measureTemperature(getReadingValue(readings, 'air_temp'), units)}
              />
            </LabeledValue>
            <LabeledValue label="Rain">
              <MeasuredValue
                size="value"
                measurement={measurePercentage(getReadingValue(readings, 'rain_chance'))}
              />
            </LabeledValue>
            <LabeledValue label="Thunderstorms">
              <ThunderValue beach={beach} />
            </LabeledValue>
          </Row>
          <ReadingSources metrics={['air_temp', 'rain_chance', 'thunder']} subject={SUBJECT} query={query} />
        </>
      )}
    </ReadingCard>
  );
}
