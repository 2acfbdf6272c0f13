import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import type { Beach } from '@/catalog/beaches';
import { useUnits } from '@/preferences/store';
import { Provenance } from '@/readings/Provenance';
import { Text } from '@/ui/Text';
import { formatMeasurement, measureDistance } from '@/units/measurements';

/** The footer line that names the tide station, or says that an ocean beach has none. */
export function TideSource({
  beach,
  tides,
}: {
  beach: Beach;
  tides: Schemas['Tides'] | undefined;
}): ReactNode {
  const units = useUnits();
  if (!tides || beach.kind !== 'ocean') return null;
  const { station } = tides;
  if (!station) {
    return (
      <Text variant="caption" color="textSecondary">
        No tide station close enough
      </Text>
    );
  }
  if (!station.fetchedAt) return null;
  const distance = formatMeasurement(measureDistance(station.distanceMi, units));
  return (
    <Provenance
      layout="line"
      subject={`Tides above ${station.datum}`}
      kind="predicted"
      source={`${station.source}, ${station.name}, ${distance} away`}
      observedAt={station.fetchedAt}
    />
  );
}
