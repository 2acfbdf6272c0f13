/// <reference path="./zipAsset.d.ts" />
import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';

import archiveAssetId from '@/assets/map/tiles.zip';

export type ColorScheme = 'light' | 'dark';

export type TileArchive = {
  /** Each is `layer/zoom/x/y`. */
  paths: string[];
  readPng: (path: string, colorScheme: ColorScheme) => Uint8Array<ArrayBuffer>;
};

const HEADER_PREFIX = 'headers/';

export function getArchiveAsset(): Asset {
  return Asset.fromModule(archiveAssetId);
}

/** The archive holds each tile's pixels once. A color scheme's PNG header, which has the palette, completes it. */
export function parseTileArchive(bytes: Uint8Array): TileArchive {
  const entries = unzipSync(bytes);

  function getEntry(path: string): Uint8Array {
    const entry = entries[path];
    if (!entry) throw new Error(`The tile archive has no entry "${path}".`);
    return entry;
  }

  return {
    paths: Object.keys(entries).filter((path) => !path.startsWith(HEADER_PREFIX)),
    readPng(path, colorScheme) {
      const header = getEntry(HEADER_PREFIX + colorScheme);
      const body = getEntry(path);
      const png = new Uint8Array(header.length + body.length);
      png.set(header);
      png.set(body, header.length);
      return png;
    },
  };
}
