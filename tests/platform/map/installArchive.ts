import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';

export const TILE_COUNT = 120;

/** Makes a small archive the bundled asset. Tile `coast/8/N/0` has the body `tile N`. */
export function installArchive(hash = 'first') {
  const entries: Record<string, Uint8Array> = {
    'headers/light': strToU8('light '),
    'headers/dark': strToU8('dark '),
  };
  for (let x = 0; x < TILE_COUNT; x += 1) entries[`coast/8/${x}/0`] = strToU8(`tile ${x}`);
  const file = new File(Paths.document, 'tiles.zip');
  file.write(zipSync(entries, { level: 0 }));

  const downloadAsync = jest.fn(async () => ({ localUri: file.uri }));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ hash, downloadAsync } as unknown as Asset);
  return { downloadAsync };
}

export function clearCacheDirectory() {
  for (const entry of Paths.cache.list()) entry.delete();
}
