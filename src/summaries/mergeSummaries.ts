import { mergeReadings, mergeSeries } from '@/conditions/mergeReplies';
import { mergeNotices } from '@/notices/mergeNotices';
import { fillFailedDays } from '@/tides/mergeTides';

import type { BeachSummary } from './summary';

/** Takes each part from `received`, unless its source gave no answer. A kept part keeps its original age. */
export function mergeSummaries(
  cached: BeachSummary | null,
  received: BeachSummary | null,
): BeachSummary | null {
  if (!cached || !received) return received ?? cached;
  return {
    ...mergeSeries(cached, mergeReadings(cached, received)),
    tides: fillFailedDays(received.tides, cached.tides),
    notices: mergeNotices(cached.notices, received.notices),
  };
}
