import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { updateUnits } from '@/preferences/actions';
import { useUnits } from '@/preferences/store';
import { ListSection } from '@/ui/ListSection';
import { Row } from '@/ui/Row';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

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
      <Row style={styles.row}>
        <Text variant="unit" style={styles.label}>
          Temperature
        </Text>
        <SegmentedControl
          label="Temperature unit"
          options={TEMPERATURE_OPTIONS}
          value={units.temperatureUnit}
          onChange={(temperatureUnit) => updateUnits({ temperatureUnit })}
        />
      </Row>
      <Row style={styles.row}>
        <Text variant="unit" style={styles.label}>
          Height
        </Text>
        <SegmentedControl
          label="Height unit"
          options={LENGTH_OPTIONS}
          value={units.lengthUnit}
          onChange={(lengthUnit) => updateUnits({ lengthUnit })}
        />
      </Row>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  // A control that wraps under large text stays at the trailing edge.
  row: { justifyContent: 'flex-end', paddingVertical: spacing.sm },
  label: { flexGrow: 1 },
});
