import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { proxy } from 'valtio';

import { CACHE_KEY_PREFIX } from '@/storage/cacheStorage';
import { persistStore } from '@/storage/persistStore';

const FORMAT = { key: 'store', version: 2, schema: v.object({ names: v.array(v.string()) }) };

function createState() {
  return proxy({ names: [] as string[] });
}

function flushWrites() {
  return new Promise((resolve) => setImmediate(resolve));
}

test('a change is there after the next load', async () => {
  const state = createState();
  await persistStore(state, FORMAT);
  state.names.push('Wailea');
  await flushWrites();

  const reloadedState = createState();
  await persistStore(reloadedState, FORMAT);

  expect(reloadedState.names).toEqual(['Wailea']);
});

test('a change made during the load does not overwrite stored data', async () => {
  const storedText = JSON.stringify({ version: 2, data: { names: ['Wailea'] } });
  await AsyncStorage.setItem('store', storedText);
  const state = createState();

  const loading = persistStore(state, FORMAT);
  state.names = [];
  await loading;
  await flushWrites();

  expect(await AsyncStorage.getItem('store')).toBe(storedText);
});

test('an older version is migrated', async () => {
  await AsyncStorage.setItem('store', JSON.stringify({ version: 1, data: 'Wailea' }));
  const state = createState();

  await persistStore(state, { ...FORMAT, migrations: { 1: (name) => ({ names: [name] }) } });

  expect(state.names).toEqual(['Wailea']);
});

test.each(['{"version":2,"da', '{"version":3,"data":{"names":[]}}'])(
  'unreadable text %s is kept',
  async (storedText) => {
    await AsyncStorage.setItem('store', storedText);

    await persistStore(createState(), FORMAT);

    expect(await AsyncStorage.getItem('store.unreadable')).toBe(storedText);
  },
);

test('a failed read rejects instead of starting empty', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(persistStore(createState(), FORMAT)).rejects.toThrow('disk I/O error');
});

test('full storage drops the cache to keep user data', async () => {
  await AsyncStorage.setItem(`${CACHE_KEY_PREFIX}.entry`, 'reply');
  const state = createState();
  await persistStore(state, FORMAT);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  state.names.push('Wailea');
  await flushWrites();

  expect(await AsyncStorage.getAllKeys()).toEqual(['store']);
});

test('a retried write does not undo a later change', async () => {
  const state = createState();
  await persistStore(state, FORMAT);
  jest.mocked(AsyncStorage.setItem).mockImplementationOnce(async () => {
    state.names.push('Kapalua');
    throw new Error('database or disk is full');
  });

  state.names.push('Wailea');
  await flushWrites();

  expect(await AsyncStorage.getItem('store')).toContain('Kapalua');
});
