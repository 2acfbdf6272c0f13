import { Directory, File, Paths } from 'expo-file-system';

import { type ColorScheme, getArchiveAsset, parseTileArchive } from './tileArchive';

/** Writes are synchronous, so the JavaScript thread is released after each batch. */
const BATCH_SIZE = 50;
const SENTINEL_NAME = 'sentinel';

type ProgressListener = (fraction: number) => void;

function deleteOtherVersions(rootDirectory: Directory, version: string): void {
  for (const entry of rootDirectory.list()) {
    if (entry.name !== version) entry.delete();
  }
}

async function writeTiles(
  directory: Directory,
  colorScheme: ColorScheme,
  onProgress: ProgressListener,
): Promise<void> {
  const { localUri } = await getArchiveAsset().downloadAsync();
  if (!localUri) throw new Error('The tile archive asset has no localUri.');
  const { paths, readPng } = parseTileArchive(await new File(localUri).bytes());

  const createdPaths = new Set<string>();
  for (const [index, path] of paths.entries()) {
    if (index % BATCH_SIZE === 0) {
      onProgress(index / paths.length);
      await new Promise((resolve) => setTimeout(resolve));
    }
    const parentPath = path.slice(0, path.lastIndexOf('/'));
    if (!createdPaths.has(parentPath)) {
      new Directory(directory, parentPath).create({ intermediates: true });
      createdPaths.add(parentPath);
    }
    new File(directory, path).write(readPng(path, colorScheme));
  }
}

/**
 * Extracts the tiles of `colorScheme` into the cache directory, unless they are there, and resolves to
 * their directory's URI. The directory gets its name only when complete, so an interrupted run is redone.
 */
export async function extractTiles(colorScheme: ColorScheme, onProgress: ProgressListener): Promise<string> {
  const version = String(getArchiveAsset().hash);
  const rootDirectory = new Directory(Paths.cache, 'map-tiles');
  const tileDirectory = new Directory(rootDirectory, version, colorScheme);
  if (new File(tileDirectory, SENTINEL_NAME).exists) return tileDirectory.uri;

  const stagingDirectory = new Directory(rootDirectory, version, `${colorScheme}.partial`);
  for (const directory of [tileDirectory, stagingDirectory]) {
    if (directory.exists) directory.delete();
  }
  stagingDirectory.create({ intermediates: true });
  deleteOtherVersions(rootDirectory, version);

  // Android trims a cache file by file, oldest first. As the oldest file, the sentinel goes before any tile.
  new File(stagingDirectory, SENTINEL_NAME).create();
  await writeTiles(stagingDirectory, colorScheme, onProgress);
  stagingDirectory.rename(colorScheme);
  return tileDirectory.uri;
}
