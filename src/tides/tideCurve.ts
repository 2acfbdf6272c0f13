import type { Schemas } from '@/api/types';

export type TideTurn = { time: number; heightFt: number; isHigh: boolean };

/** The tide between two consecutive turns. */
export type TideSegment = { from: TideTurn; to: TideTurn };

export type TideState = TideSegment & { heightFt: number; isRising: boolean };

function parseTurn({ time, heightFt, type }: Schemas['TideEvent']): TideTurn {
  return { time: Date.parse(time), heightFt, isHigh: type === 'H' };
}

/** The segments in time order. None spans a failed day, whose turns are unknown. */
export function listTideSegments({ previousEvent, days, nextEvent }: Schemas['Tides']): TideSegment[] {
  const events = [
    previousEvent,
    ...days.flatMap((day) => (day.status === 'loaded' ? day.events : [null])),
    nextEvent,
  ];
  return events.flatMap((event, index) => {
    const followingEvent = events[index + 1];
    return event && followingEvent ? [{ from: parseTurn(event), to: parseTurn(followingEvent) }] : [];
  });
}

/** The tide at `time`, by cosine interpolation between turns; null where no segment covers it. */
export function getTideState(segments: TideSegment[], time: number): TideState | null {
  const segment = segments.find(({ from, to }) => from.time <= time && time < to.time);
  if (!segment) return null;
  const { from, to } = segment;
  const progress = (1 - Math.cos((Math.PI * (time - from.time)) / (to.time - from.time))) / 2;
  return {
    from,
    to,
    heightFt: from.heightFt + (to.heightFt - from.heightFt) * progress,
    isRising: to.isHigh,
  };
}
