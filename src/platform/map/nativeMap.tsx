import Constants from 'expo-constants';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import type { MapViewProps } from './types';

/** Evaluates the map's libraries when the map first renders, so that they do not delay the first screen. */
function DeferredMapView(props: MapViewProps): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { NativeMapView }: typeof import('./NativeMapView') = require('./NativeMapView');
  return <NativeMapView {...props} />;
}

/** Returns null on an Android build without a Maps SDK key, where mounting a map would crash the app. */
export function getNativeMapView(): ComponentType<MapViewProps> | null {
  const isKeyMissing = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return isKeyMissing ? null : DeferredMapView;
}
