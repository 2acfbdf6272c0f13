import type { ReactNode } from 'react';

import { Text } from '@/ui/Text';
import { type Measurement, UNKNOWN_TEXT } from '@/units/measurements';

const STYLES = {
  lead: { unit: 'unit', unknown: 'subtitle' },
  value: { unit: 'unit', unknown: 'body' },
  subtitle: { unit: 'caption', unknown: 'body' },
  heading: { unit: 'caption', unknown: 'body' },
} as const;

type MeasuredValueProps = { measurement: Measurement | null; size?: keyof typeof STYLES };

/** A large number with its smaller unit, or "Not known". */
export function MeasuredValue({ measurement, size = 'lead' }: MeasuredValueProps): ReactNode {
  if (!measurement) {
    return (
      <Text variant={STYLES[size].unknown} color="textSecondary">
        {UNKNOWN_TEXT}
      </Text>
    );
  }
  return (
    <Text variant={size}>
      {measurement.value}
      <Text variant={STYLES[size].unit} color="textSecondary" style={{ letterSpacing: 0 }}>
        {'\u00A0'}
        {measurement.unit}
      </Text>
    </Text>
  );
}
