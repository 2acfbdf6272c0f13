import type { Ref } from 'react';

import type { Camera, Coordinate } from './camera';

export type MapPin = { id: string; name: string; coordinate: Coordinate };

export type MapViewHandle = { animateCamera: (camera: Camera) => void };

export type MapViewProps = {
  ref: Ref<MapViewHandle>;
  /** The last known camera. The view opens there, and ignores later changes; use `animateCamera` to move it. */
  camera: Camera;
  /** A new array rebuilds the cluster index. */
  pins: readonly MapPin[];
  selectedPin: MapPin | null;
  /** Called when a gesture or an animation ends. */
  onCameraChange: (camera: Camera) => void;
  onPinPress: (pin: MapPin) => void;
  onClusterPress: (pins: MapPin[]) => void;
  onBackgroundPress: () => void;
};
