import { spacing } from '@/ui/theme';

/** `stacked` lists the beaches inside each card, for text too large for columns. */
export type TableLayout = 'wide' | 'narrow' | 'stacked';

export const COLUMN_GAP = 6;
export const CARD_PADDING = spacing.md;

/** The longest run of text that a column must hold on one line, in the caption style. */
export const WIDEST_CELL_TEXT = 'Observed';
/** The larger type of the wide layout needs this multiple of that width. */
const WIDE_LAYOUT_FACTOR = 1.6;

export function selectTableLayout(screenWidth: number, columnCount: number, textWidth: number): TableLayout {
  const contentWidth = screenWidth - 2 * (spacing.lg + CARD_PADDING);
  const columnWidth = (contentWidth - (columnCount - 1) * COLUMN_GAP) / columnCount;
  if (columnWidth < textWidth) return 'stacked';
  return columnWidth < WIDE_LAYOUT_FACTOR * textWidth ? 'narrow' : 'wide';
}
