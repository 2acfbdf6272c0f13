import * as Location from 'expo-location';

import { nativeLocation } from '@/platform/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

test.each([true, false])('permission resolves to the system’s answer, %s', async (granted) => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted } as never);

  expect(await nativeLocation.requestPermission()).toBe(granted);
});

test('a fix is reduced to its coordinates', async () => {
  const coords = { latitude: 20.68, longitude: -156.44, altitude: 3, speed: 1 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords } as never);

  expect(await nativeLocation.getPosition()).toEqual({ latitude: 20.68, longitude: -156.44 });
});
