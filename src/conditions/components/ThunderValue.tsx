import type { ReactNode } from 'react';

import type { Beach } from '@/catalog/beaches';
import { useConditions, useForecast } from '@/conditions/queries';
import { getReadingValue } from '@/conditions/readings';
import { listUpcomingHours } from '@/conditions/upcomingHours';
import { MeasuredValue } from '@/readings/MeasuredValue';
import { useNow } from '@/time/clock';
import { formatClockTime, getHourStart } from '@/time/localTime';
import { Text } from '@/ui/Text';

const LOOKAHEAD_HOUR_COUNT = 12;

/** The thunder reading covers only the hour of its reply, so the forecast supplies the hours after that. */
export function ThunderValue({ beach }: { beach: Beach }): ReactNode {
  const now = useNow();
  const conditions = useConditions(beach.id);
  const isReplyCurrent = conditions.dataUpdatedAt >= getHourStart(now);
  const thunder = isReplyCurrent ? getReadingValue(conditions.data?.readings, 'thunder') : null;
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
  if (thunder === null && hours[0]?.thunder !== false)
    return <MeasuredValue measurement={null} size="value" />;
  return <Text variant="heading">Not this hour</Text>;
}
