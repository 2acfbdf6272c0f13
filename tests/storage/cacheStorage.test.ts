import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { CACHE_KEY_PREFIX, createCacheStorage } from '@/storage/cacheStorage';

const MAX_BYTES = 20;

async function writeEntries(entries: [name: string, size: number][]) {
  const storage = createCacheStorage((key) => key.includes('saved'), MAX_BYTES);
  for (const [name, size] of entries) await storage.setItem(`${CACHE_KEY_PREFIX}.${name}`, 'x'.repeat(size));
}

async function getStoredNames() {
  return (await AsyncStorage.getAllKeys()).map((key) => key.replace(`${CACHE_KEY_PREFIX}.`, ''));
}

test('unsaved beaches are evicted before saved ones', async () => {
  await writeEntries([
    ['saved', 10],
    ['first', 10],
    ['second', 10],
  ]);

  expect(await getStoredNames()).toEqual(['saved', 'second']);
});

test('entries of an earlier run count toward the bound', async () => {
  await writeEntries([['first', 15]]);

  await writeEntries([['second', 15]]);

  expect(await getStoredNames()).toEqual(['second']);
});

test('user data is never evicted', async () => {
  await AsyncStorage.setItem('userData', 'x'.repeat(100));

  await writeEntries([
    ['first', 15],
    ['second', 15],
  ]);

  expect(await getStoredNames()).toContain('userData');
});

test('any sequence of writes stays within the bound', async () => {
  const entry = fc.tuple(
    fc.constantFrom('saved1', 'saved2', 'first', 'second'),
    fc.integer({ min: 1, max: 25 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(entry), async (entries) => {
      await writeEntries(entries);
      const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(storedEntries.map(([, value]) => value).join('').length).toBeLessThanOrEqual(MAX_BYTES);
    }),
  );
});
