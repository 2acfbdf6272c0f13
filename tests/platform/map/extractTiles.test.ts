import { Directory, File } from 'expo-file-system';

import { extractTiles } from '@/platform/map/extractTiles';

import { clearCacheDirectory, installArchive, TILE_COUNT } from './installArchive';

function ignoreProgress() {}

function interruptMidway(fraction: number) {
  if (fraction > 0) throw new Error('Interrupted.');
}

function readLastTile(directoryUri: string) {
  return new File(directoryUri, `coast/8/${TILE_COUNT - 1}/0`).textSync();
}

beforeEach(clearCacheDirectory);

test.each(['light', 'dark'] as const)(
  'a %s tile is that header followed by the tile body',
  async (scheme) => {
    installArchive();

    const directoryUri = await extractTiles(scheme, ignoreProgress);

    expect(readLastTile(directoryUri)).toBe(`${scheme} tile 119`);
  },
);

test('extracted tiles are reused without reading the archive', async () => {
  const { downloadAsync } = installArchive();
  const directoryUri = await extractTiles('light', ignoreProgress);

  expect(await extractTiles('light', ignoreProgress)).toBe(directoryUri);
  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

test('an interrupted extraction is completed by the next one', async () => {
  installArchive();
  await expect(extractTiles('light', interruptMidway)).rejects.toThrow('Interrupted.');

  expect(readLastTile(await extractTiles('light', ignoreProgress))).toBe('light tile 119');
});

test('tiles are extracted again after the system trims the cache', async () => {
  installArchive();
  const directoryUri = await extractTiles('light', ignoreProgress);
  new File(directoryUri, 'sentinel').delete();
  new Directory(directoryUri, 'coast/8/119').delete();

  expect(readLastTile(await extractTiles('light', ignoreProgress))).toBe('light tile 119');
});

test('a new archive deletes the tiles of the previous one', async () => {
  installArchive('first');
  const previousUri = await extractTiles('dark', ignoreProgress);
  installArchive('second');

  await extractTiles('light', ignoreProgress);

  expect(new Directory(previousUri).exists).toBe(false);
});

test('other tasks run between batches', async () => {
  installArchive();
  const events: string[] = [];

  await extractTiles('light', () => {
    events.push('batch');
    setTimeout(() => events.push('task'));
  });

  expect(events).toEqual(['batch', 'task', 'batch', 'task', 'batch', 'task']);
});
