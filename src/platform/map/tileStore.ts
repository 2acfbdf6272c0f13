import { proxy, useSnapshot } from 'valtio';

import { extractTiles } from './extractTiles';
import type { ColorScheme } from './tileArchive';

export type TileStatus =
  | { kind: 'idle' | 'failed' }
  | { kind: 'extracting'; progress: number }
  | { kind: 'ready'; directoryUri: string };

export const tileState = proxy<Record<ColorScheme, TileStatus>>({
  light: { kind: 'idle' },
  dark: { kind: 'idle' },
});

/** Does nothing while an extraction for `colorScheme` runs, or after one has succeeded. */
export async function prepareTiles(colorScheme: ColorScheme): Promise<void> {
  const { kind } = tileState[colorScheme];
  if (kind === 'extracting' || kind === 'ready') return;

  function setProgress(progress: number): void {
    tileState[colorScheme] = { kind: 'extracting', progress };
  }

  setProgress(0);
  try {
    tileState[colorScheme] = { kind: 'ready', directoryUri: await extractTiles(colorScheme, setProgress) };
  } catch {
    tileState[colorScheme] = { kind: 'failed' };
  }
}

export function useTileStatus(colorScheme: ColorScheme): TileStatus {
  return useSnapshot(tileState)[colorScheme];
}
