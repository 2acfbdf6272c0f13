import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getNativeMapView } from '@/platform/map/nativeMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test('a build with a Maps SDK key has a map', () => {
  Constants.expoConfig!.extra = { hasGoogleMapsKey: true };

  expect(getNativeMapView()).not.toBeNull();
});

test('a build without a Maps SDK key has a map on iOS only', () => {
  Constants.expoConfig!.extra = { hasGoogleMapsKey: false };

  expect(getNativeMapView() !== null).toBe(Platform.OS === 'ios');
});
