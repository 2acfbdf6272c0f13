import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Beach } from '@/catalog/beaches';
import { useConditions } from '@/conditions/queries';
import { findReading } from '@/conditions/readings';
import { useUnits } from '@/preferences/store';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { SourceProvenance } from '@/readings/SourceProvenance';
import { Card, CardHeader } from '@/ui/Card';
import { icons } from '@/ui/icons';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { measureTemperature } from '@/units/measurements';

/** Stands in for the days' water temperatures where no model forecasts them, as on the Great Lakes. */
export function CurrentWater({ beach }: { beach: Beach }): ReactNode {
  const units = useUnits();
  const { data: conditions, isPending } = useConditions(beach.id);
  const reading = findReading(conditions?.readings, 'water_temp');
  return (
    <Card testID="current-water">
      <CardHeader
        icon={icons.thermometer}
        title="Water, latest"
        accessory={
          isPending ? (
            <Skeleton height={28} width={52} />
          ) : (
            <MeasuredValue measurement={measureTemperature(reading?.value ?? null, units)} size="subtitle" />
          )
        }
      />
      <View>
        <SourceProvenance of={reading} layout="line" />
        <Text variant="caption" color="textSecondary">
          No water temperature forecast is available.
        </Text>
      </View>
    </Card>
  );
}
