import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { snapshot, subscribe } from 'valtio';

import { showToast } from '@/ui/toast';

import { clearCacheStorage } from './cacheStorage';

export type StoreFormat<State> = {
  key: string;
  /** The format version that is written. Raise it, and add a migration, when the stored shape changes. */
  version: number;
  schema: v.GenericSchema<unknown, State>;
  /** `migrations[n]` converts data of version n to version n + 1. */
  migrations?: Record<number, (data: unknown) => unknown>;
};

const envelopeSchema = v.object({ version: v.pipe(v.number(), v.integer()), data: v.unknown() });

function parseStoredText<State>(text: string, format: StoreFormat<State>): State {
  let { version, data } = v.parse(envelopeSchema, JSON.parse(text));
  for (; version !== format.version; version += 1) {
    const migrate = format.migrations?.[version];
    if (!migrate) throw new Error(`Store "${format.key}" has no migration from version ${version}.`);
    data = migrate(data);
  }
  return v.parse(format.schema, data);
}

/** The retry calls `getText` again, so that it cannot replace a later write with older text. */
async function writeText(key: string, getText: () => string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, getText());
  } catch {
    // Storage is probably full. Cached replies can be fetched again; user data cannot.
    await clearCacheStorage();
    await AsyncStorage.setItem(key, getText());
  }
}

/**
 * Loads the valtio `state` from device storage, then writes it after every change. Nothing is written
 * before the load has finished, and a failed read rejects. Text that cannot be parsed is kept under
 * another key. Resolves to the function that stops writing.
 */
export async function persistStore<State extends object>(
  state: State,
  format: StoreFormat<State>,
): Promise<() => void> {
  const storedText = await AsyncStorage.getItem(format.key);
  if (storedText !== null) {
    try {
      Object.assign(state, parseStoredText(storedText, format));
    } catch {
      await writeText(`${format.key}.unreadable`, () => storedText);
      showToast('Couldn’t read the beaches and limits saved on this phone.');
    }
  }
  const serializeState = (): string => JSON.stringify({ version: format.version, data: snapshot(state) });
  return subscribe(state, () => {
    writeText(format.key, serializeState).catch(() =>
      showToast('Couldn’t save your change on this phone. Free up some storage and try again.'),
    );
  });
}
