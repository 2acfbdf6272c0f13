import { spacing } from '@/ui/theme';

import { FIT_STRIP_SIZES } from './FitStrip';

/** Bars and axis labels line up with the square cells of the large fit strip. */
export const BAR_WIDTH = FIT_STRIP_SIZES.large.height;
export const BAR_GAP = FIT_STRIP_SIZES.large.gap;
export const COLUMN_WIDTH = BAR_WIDTH + BAR_GAP;
/** Holds two lines of a row's label at MAX_CHART_TEXT_SCALE. */
export const PLOT_HEIGHT = 46;
export const ROW_GAP = spacing.sm;
/** The room around the rows for the outline of the selected hour. */
export const CHART_PADDING = spacing.xs;
/** Columns have a fixed width, so labels grow only a little. The hour's detail repeats them at full size. */
export const MAX_CHART_TEXT_SCALE = 1.25;

/** The left edge of the column at `index`, including half the gap before its bar. */
export function getColumnLeft(index: number): number {
  return CHART_PADDING - BAR_GAP / 2 + index * COLUMN_WIDTH;
}

export function getColumnIndex(x: number, columnCount: number): number {
  const index = Math.floor((x - getColumnLeft(0)) / COLUMN_WIDTH);
  return Math.min(Math.max(index, 0), columnCount - 1);
}
