import type { Beach } from '@/catalog/beaches';
import type { Outlook } from '@/planner/outlook';
import { WAVE_LABEL } from '@/readings/ReadingsFooter';
import { icons, type IconSymbol } from '@/ui/icons';

import { type Cell, type CellContext, UNKNOWN_CELL } from './cell';
import {
  createTideCell,
  createWaterCell,
  createWaveCell,
  createWindCell,
  createWindowCell,
} from './currentCells';
import {
  createDayAirCell,
  createDayWaveCell,
  createDayWindCell,
  createDayWindowCell,
  type DayOutlook,
} from './dayCells';

type RowHeading = {
  title: string;
  icon: IconSymbol;
  /** The usual number of lines under a value, which a loading cell reserves. */
  detailCount: number;
};

type RowDefinition<Data> = RowHeading & { createCell: (data: Data, context: CellContext) => Cell };

/** `cell` is null while the beach loads. */
export type Column = { beach: Beach; cell: Cell | null };
export type ComparisonRow = RowHeading & { columns: Column[] };

export const CURRENT_ROWS: RowDefinition<Outlook>[] = [
  { title: 'Water', icon: icons.thermometer, createCell: createWaterCell, detailCount: 0 },
  { title: WAVE_LABEL, icon: icons.waves, createCell: createWaveCell, detailCount: 1 },
  { title: 'Wind', icon: icons.wind, createCell: createWindCell, detailCount: 2 },
  { title: 'Next tide', icon: icons.tide, createCell: createTideCell, detailCount: 2 },
  { title: 'Window that fits your limits', icon: icons.clock, createCell: createWindowCell, detailCount: 1 },
];

export const DAY_ROWS: RowDefinition<DayOutlook>[] = [
  {
    title: 'Daylight that fits your limits',
    icon: icons.clock,
    createCell: createDayWindowCell,
    detailCount: 1,
  },
  { title: WAVE_LABEL, icon: icons.waves, createCell: createDayWaveCell, detailCount: 0 },
  { title: 'Wind', icon: icons.wind, createCell: createDayWindCell, detailCount: 1 },
  { title: 'Air, daytime high', icon: icons.sun, createCell: createDayAirCell, detailCount: 1 },
];

export function buildRows<Data>(
  definitions: RowDefinition<Data>[],
  entries: { beach: Beach; data: Data | undefined; isLoading: boolean }[],
  context: CellContext,
): ComparisonRow[] {
  return definitions.map(({ createCell, ...heading }) => ({
    ...heading,
    columns: entries.map(({ beach, data, isLoading }) => {
      if (data) return { beach, cell: createCell(data, context) };
      return { beach, cell: isLoading ? null : UNKNOWN_CELL };
    }),
  }));
}
