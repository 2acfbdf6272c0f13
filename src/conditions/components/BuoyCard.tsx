import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { useConditions } from '@/conditions/queries';
import { useUnits } from '@/preferences/store';
import { InlineFailure } from '@/readings/LoadFailure';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { Provenance } from '@/readings/Provenance';
import { useNow } from '@/time/clock';
import { countDaysAhead } from '@/time/localTime';
import type { IconSymbol } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import {
  convertCelsiusToFahrenheit,
  measureDistance,
  measureHeight,
  measureTemperature,
  METERS_PER_FOOT,
} from '@/units/measurements';

import { LabeledValue } from './LabeledValue';
import { ReadingCard } from './ReadingCard';

const SUBJECT = 'the buoy reports';
const BUOY_ICON: IconSymbol = { ios: 'lifepreserver', android: 'support' };

type BuoyReportProps = { buoy: Schemas['BuoyReport']; isBeforeToday: boolean };

function BuoyReport({ buoy, isBeforeToday }: BuoyReportProps): ReactNode {
  const units = useUnits();
  const waterTempF = buoy.waterTempC === null ? null : convertCelsiusToFahrenheit(buoy.waterTempC);
  const waveHeightFt = buoy.waveHeightM === null ? null : buoy.waveHeightM / METERS_PER_FOOT;
  return (
    <>
      <Text variant="heading">{buoy.name}</Text>
      {isBeforeToday && <Text color="notice">This report is from before today.</Text>}
      <Row>
        <LabeledValue label="Distance">
          <MeasuredValue size="value" measurement={measureDistance(buoy.distanceMi, units)} />
        </LabeledValue>
        <LabeledValue label="Water">
          <MeasuredValue size="value" measurement={measureTemperature(waterTempF, units)} />
        </LabeledValue>
        <LabeledValue label="Waves">
          <MeasuredValue size="value" measurement={measureHeight(waveHeightFt, units)} />
        </LabeledValue>
      </Row>
      <Provenance kind="observed" source={`${buoy.source} ${buoy.buoyId}`} observedAt={buoy.time} />
    </>
  );
}

export function BuoyCard({ beach }: { beach: Beach }): ReactNode {
  const query = useConditions(beach.id);
  const now = useNow();
  const isBeforeToday = (time: number): boolean => countDaysAhead(time, now, beach.timeZone) < 0;
  return (
    <ReadingCard icon={BUOY_ICON} title="Nearest buoy" subject={SUBJECT} query={query} contentHeight={116}>
      {({ buoy, buoyStatus }) => {
        if (buoy) return <BuoyReport buoy={buoy} isBeforeToday={isBeforeToday(Date.parse(buoy.time))} />;
        // A reply from an earlier day says nothing about today's reports.
        if (buoyStatus === 'failed' || isBeforeToday(query.dataUpdatedAt)) {
          return <InlineFailure subject={SUBJECT} query={query} />;
        }
        return (
          <>
            <Text variant="heading">No buoy reported today</Text>
            {beach.kind === 'great_lake' && (
              <Text color="textSecondary">
                Most Great Lakes buoys are out of the water from fall to spring.
              </Text>
            )}
          </>
        );
      }}
    </ReadingCard>
  );
}
