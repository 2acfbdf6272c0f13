import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useForecast } from '@/conditions/queries';
import { listUpcomingHours } from '@/conditions/upcomingHours';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { useNow } from '@/time/clock';
import { formatClockTime } from '@/time/localTime';
import { Text } from '@/ui/Text';

const LOOKAHEAD_HOUR_COUNT = 12;

/** `thunder` covers only the hour of its reply, so the forecast adds the storms that follow. */
export function ThunderValue({ beach, thunder }: { beach: Beach; thunder: number | null }): ReactNode {
  const now = useNow();
  const hours = listUpcomingHours(useForecast(beach.id).data, now, LOOKAHEAD_HOUR_COUNT);
  const stormHour = hours.find((hour) => hour.thunder);
  const stormTime = thunder ? now : stormHour && Date.parse(stormHour.time);

  if (stormTime !== undefined) {
    return (
      <Text variant="heading" color="notice">
        {stormTime <= now ? 'Expected' : `From ${formatClockTime(stormTime, beach.timeZone)}`}
      </Text>
    );
  }
  if (thunder === null) return <MeasuredValue measurement={null} size="value" />;
  return <Text variant="heading">Not this hour</Text>;
}
