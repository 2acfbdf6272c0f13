import AsyncStorage from '@react-native-async-storage/async-storage';

export const CACHE_KEY_PREFIX = 'seaward.cache';

/** Android allows AsyncStorage 6 MB in all. The rest is left for user data and database overhead. */
const MAX_CACHE_BYTES = 3_500_000;

export type CacheStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

async function getCacheKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX));
}

export async function clearCacheStorage(): Promise<void> {
  await AsyncStorage.multiRemove(await getCacheKeys());
}

async function loadEntrySizes(): Promise<Map<string, number>> {
  const entries = await AsyncStorage.multiGet(await getCacheKeys());
  return new Map(entries.map(([key, value]) => [key, value?.length ?? 0]));
}

/**
 * Device storage for ASCII cache entries, bounded to `maxBytes`. It evicts the least recently written
 * entries, and those for which `isPinned` holds only when no other is left.
 */
export function createCacheStorage(
  isPinned: (key: string) => boolean,
  maxBytes = MAX_CACHE_BYTES,
): CacheStorage {
  /** Size by key, in write order. Loaded on the first write, so that start-up only reads what it shows. */
  let entrySizes: Promise<Map<string, number>> | undefined;

  function selectEvictions(sizes: Map<string, number>): string[] {
    let excessBytes = [...sizes.values()].reduce((total, size) => total + size, 0) - maxBytes;
    if (excessBytes <= 0) return [];
    const candidates = [...sizes].sort(
      ([first], [second]) => Number(isPinned(first)) - Number(isPinned(second)),
    );
    const evictedKeys: string[] = [];
    for (const [key, size] of candidates) {
      if (excessBytes <= 0) break;
      evictedKeys.push(key);
      excessBytes -= size;
    }
    return evictedKeys;
  }

  async function writeEntry(key: string, value: string): Promise<void> {
    const sizes = await (entrySizes ??= loadEntrySizes());
    sizes.delete(key);
    sizes.set(key, value.length);
    const evictedKeys = selectEvictions(sizes);
    evictedKeys.forEach((evictedKey) => sizes.delete(evictedKey));
    if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
    if (sizes.has(key)) await AsyncStorage.setItem(key, value);
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    // A failed write only costs offline coverage. The sizes are measured again on the next one.
    setItem: (key, value) =>
      writeEntry(key, value).catch(() => {
        entrySizes = undefined;
      }),
    async removeItem(key) {
      (await entrySizes)?.delete(key);
      await AsyncStorage.removeItem(key);
    },
  };
}
