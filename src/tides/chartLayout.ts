import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { TimeRange } from '@/time/localTime';

import { getTideState, type TideSegment, type TideTurn } from './tideCurve';

export const PLOT_HEIGHT = 132;
export const LABEL_WIDTH = 64;
/** Room above the highest turn for its label, and below the lowest for the fill. */
const TOP_PADDING = 30;
const BOTTOM_PADDING = 16;
const HISTORY_MS = 7 * millisecondsInHour;
const DURATION_MS = 24 * millisecondsInHour;
const SAMPLE_INTERVAL_MS = 10 * millisecondsInMinute;

export type TideChartLayout = {
  range: TimeRange;
  /** The turns whose labels fit inside the chart and beside each other. */
  labeledTurns: TideTurn[];
  linePath: string;
  areaPath: string;
  getX: (time: number) => number;
  getY: (heightFt: number) => number;
};

/** 24 hours around `now`, starting no earlier than the predictions do. */
export function getChartRange(segments: TideSegment[], now: number): TimeRange {
  const start = Math.max(now - HISTORY_MS, segments[0]?.from.time ?? now);
  return { start, end: start + DURATION_MS };
}

/** Lays `range` out over `width` points. Hours without predictions stay blank. */
export function createChartLayout(segments: TideSegment[], range: TimeRange, width: number): TideChartLayout {
  const visibleSegments = segments.filter(({ from, to }) => to.time > range.start && from.time < range.end);
  const heights = visibleSegments.flatMap(({ from, to }) => [from.heightFt, to.heightFt]);
  const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];
  const getX = (time: number): number => ((time - range.start) / (range.end - range.start)) * width;
  const getY = (heightFt: number): number =>
    TOP_PADDING +
    ((highest - heightFt) / (highest - lowest || 1)) * (PLOT_HEIGHT - TOP_PADDING - BOTTOM_PADDING);

  const runs: [number, number][][] = [[]];
  for (let time = range.start; time <= range.end; time += SAMPLE_INTERVAL_MS) {
    const state = getTideState(visibleSegments, time);
    if (state) runs.at(-1)?.push([getX(time), getY(state.heightFt)]);
    else runs.push([]);
  }
  const curves = runs.filter((points) => points.length > 1);

  const labeledTurns: TideTurn[] = [];
  let minLabelX = LABEL_WIDTH / 2;
  for (const { to } of visibleSegments) {
    const x = getX(to.time);
    if (x < minLabelX || x > width - LABEL_WIDTH / 2) continue;
    labeledTurns.push(to);
    minLabelX = x + LABEL_WIDTH;
  }

  return {
    range,
    labeledTurns,
    linePath: curves.map((points) => `M${points.join('L')}`).join(''),
    areaPath: curves.map((points) => `M${points.join('L')}V${PLOT_HEIGHT}H${points[0]?.[0]}Z`).join(''),
    getX,
    getY,
  };
}
