import { type ReactNode, useEffect, useState } from 'react';

import { type Camera, projectCoordinate, type Size, TILE_WIDTH } from '@/platform/map/camera';
import {
  type ColorScheme,
  getArchiveAsset,
  parseTileArchive,
  type TileArchive,
} from '@/platform/map/tileArchive';
import { TILE_LAYERS } from '@/platform/map/tileLayers';
import { useIsDarkScheme } from '@/ui/theme';

/** How many levels react-native-maps searches for the ancestor of a missing tile on Android. */
const FALLBACK_LEVEL_COUNT = 3;

type Tile = { zoom: number; x: number; y: number };
type TileImage = { url: string; levelCount: number };
type TileFinder = (tile: Tile, colorScheme: ColorScheme) => TileImage | undefined;

/** The finder returns what the native layers show for a tile: the top layer's image, or an ancestor's. */
function createTileFinder({ paths, readPng }: TileArchive): TileFinder {
  const storedPaths = new Set(paths);
  const objectUrls = new Map<string, string>();

  function getObjectUrl(path: string, colorScheme: ColorScheme): string {
    const key = `${colorScheme}/${path}`;
    const url = objectUrls.get(key) ?? URL.createObjectURL(new Blob([readPng(path, colorScheme)]));
    objectUrls.set(key, url);
    return url;
  }

  return ({ zoom, x, y }, colorScheme) => {
    for (const { name, maxZoom } of TILE_LAYERS.toReversed()) {
      const minLevelCount = Math.max(0, zoom - maxZoom);
      const maxLevelCount = Math.max(minLevelCount, FALLBACK_LEVEL_COUNT);
      for (let levelCount = minLevelCount; levelCount <= maxLevelCount; levelCount += 1) {
        const path = `${name}/${zoom - levelCount}/${x >> levelCount}/${y >> levelCount}`;
        if (storedPaths.has(path)) return { url: getObjectUrl(path, colorScheme), levelCount };
      }
    }
    return undefined;
  };
}

async function loadTileFinder(): Promise<TileFinder> {
  const response = await fetch(getArchiveAsset().uri);
  return createTileFinder(parseTileArchive(new Uint8Array(await response.arrayBuffer())));
}

export function BrowserTiles({ camera, size }: { camera: Camera; size: Size }): ReactNode {
  const colorScheme = useIsDarkScheme() ? 'dark' : 'light';
  const [findTileImage, setFindTileImage] = useState<TileFinder>();

  useEffect(() => {
    void loadTileFinder().then((finder) => setFindTileImage(() => finder));
  }, []);
  if (!findTileImage) return null;

  const zoom = Math.round(camera.zoom);
  const tileCount = 2 ** zoom;
  const tileWidth = TILE_WIDTH * 2 ** (camera.zoom - zoom);
  const center = projectCoordinate(camera, camera.zoom);
  const originX = center.x - size.width / 2;
  const originY = center.y - size.height / 2;

  const tiles: ReactNode[] = [];
  for (let column = Math.floor(originX / tileWidth); column * tileWidth < originX + size.width; column += 1) {
    for (let y = Math.floor(originY / tileWidth); y * tileWidth < originY + size.height; y += 1) {
      const x = (column + tileCount) % tileCount;
      const image = findTileImage({ zoom, x, y }, colorScheme);
      if (!image) continue;
      const scale = 2 ** image.levelCount;
      // Edges on whole pixels leave no seam between tiles.
      const left = Math.round(column * tileWidth - originX);
      const top = Math.round(y * tileWidth - originY);
      const width = Math.round((column + 1) * tileWidth - originX) - left;
      const height = Math.round((y + 1) * tileWidth - originY) - top;
      const position = `${-(x % scale) * width}px ${-(y % scale) * height}px`;
      const background = `url(${image.url}) ${position} / ${scale * width}px ${scale * height}px no-repeat`;
      const style = { position: 'absolute', left, top, width, height, background } as const;
      tiles.push(<div key={`${zoom}/${column}/${y}`} data-testid="map-tile" style={style} />);
    }
  }
  return tiles;
}
