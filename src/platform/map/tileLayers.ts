export type TileLayer = { name: string; maxZoom: number };

/** Pixels. */
export const TILE_IMAGE_SIZE = 512;

/**
 * Bottom to top, as tools/tiles/coverage.py renders them. `world` is complete, and the map magnifies its
 * last level as far as needed. `coast` is sparse, and a missing tile falls back to a close ancestor only.
 */
export const TILE_LAYERS: TileLayer[] = [
  { name: 'world', maxZoom: 5 },
  { name: 'coast', maxZoom: 12 },
];
