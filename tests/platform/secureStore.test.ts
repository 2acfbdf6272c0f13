import * as SecureStore from 'expo-secure-store';

import { nativeSecureStore } from '@/platform/secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: 'this-device-only' };

test('an item is written for this device only', async () => {
  await nativeSecureStore.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', OPTIONS);
});

test.each(['value', null])('reading resolves to the stored %p', async (value) => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(value);

  await expect(nativeSecureStore.getItem('key')).resolves.toBe(value);
  expect(SecureStore.getItemAsync).toHaveBeenLastCalledWith('key', OPTIONS);
});

test('an item is deleted with the options that wrote it', async () => {
  await nativeSecureStore.deleteItem('key');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', OPTIONS);
});

test('a failed write rejects', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keychain unavailable'));

  await expect(nativeSecureStore.setItem('key', 'value')).rejects.toThrow('Keychain unavailable');
});
