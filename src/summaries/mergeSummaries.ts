import { findReading } from '@/conditions/readings';
import { fillFailedDays } from '@/tides/mergeTides';

import { type BeachSummary, isForecastUnanswered, isUnanswered } from './summary';

function mergeReadings(
  cached: BeachSummary,
  received: BeachSummary,
): Pick<BeachSummary, 'readings' | 'windRelation'> {
  const readings = received.readings.map((reading) => {
    const cachedReading = findReading(cached.readings, reading.metric);
    return isUnanswered(reading) && cachedReading?.status === 'available' ? cachedReading : reading;
  });
  const windDirection = findReading(received.readings, 'wind_dir');
  const { windRelation } = windDirection && isUnanswered(windDirection) ? cached : received;
  return { readings, windRelation };
}

/** The received checks always stand, so that a failed check never reads as an all-clear. */
function mergeNotices(
  cached: BeachSummary['notices'],
  received: BeachSummary['notices'],
): BeachSummary['notices'] {
  const checksByType = { alert: received.checks.alert, rip_current: received.checks.ripCurrent };
  const notices = (['alert', 'rip_current'] as const).flatMap((type) => {
    const { status, checkedAt } = checksByType[type];
    const source = status === 'failed' && checkedAt === null ? cached : received;
    return source.notices.filter((notice) => notice.type === type);
  });
  return { ...received, notices };
}

/** Takes each part from `received`, unless its source gave no answer. A kept part keeps its original age. */
export function mergeSummaries(
  cached: BeachSummary | null,
  received: BeachSummary | null,
): BeachSummary | null {
  if (!cached || !received) return received ?? cached;
  const { hours, series } =
    isForecastUnanswered(received) && !isForecastUnanswered(cached) ? cached : received;
  return {
    ...mergeReadings(cached, received),
    hours,
    series,
    tides: fillFailedDays(received.tides, cached.tides),
    notices: mergeNotices(cached.notices, received.notices),
  };
}
