import type { ReactNode } from 'react';

import { updateUnits } from '@/preferences/actions';
import { useUnits } from '@/preferences/store';
import { ListRow } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { SegmentedControl } from '@/ui/SegmentedControl';

const TEMPERATURE_OPTIONS = [
  { value: 'fahrenheit', label: '°F' },
  { value: 'celsius', label: '°C' },
] as const;

const LENGTH_OPTIONS = [
  { value: 'feet', label: 'ft' },
  { value: 'meters', label: 'm' },
] as const;

export function UnitsSection(): ReactNode {
  const units = useUnits();
  const speedAndDistance =
    units.lengthUnit === 'feet' ? 'mph and distances in miles' : 'km/h and distances in kilometers';
  return (
    <ListSection title="Units" footer={`Wind shows in ${speedAndDistance}.`}>
      <ListRow
        title="Temperature"
        accessory={
          <SegmentedControl
            label="Temperature unit"
            options={TEMPERATURE_OPTIONS}
            value={units.temperatureUnit}
            onChange={(temperatureUnit) => updateUnits({ temperatureUnit })}
          />
        }
      />
      <ListRow
        title="Height"
        accessory={
          <SegmentedControl
            label="Height unit"
            options={LENGTH_OPTIONS}
            value={units.lengthUnit}
            onChange={(lengthUnit) => updateUnits({ lengthUnit })}
          />
        }
      />
    </ListSection>
  );
}
