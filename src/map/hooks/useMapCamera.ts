import { type RefObject, useEffect, useRef, useState } from 'react';

import { persistCamera, storeCamera, storedCameraState } from '@/map/cameraStore';
import type { Camera } from '@/platform/map/camera';
import type { MapViewHandle } from '@/platform/map/types';

type MapCamera = {
  mapRef: RefObject<MapViewHandle | null>;
  camera: Camera;
  /** False until the stored camera has been read. */
  isRestored: boolean;
  recordCamera: (camera: Camera) => void;
  moveCamera: (camera: Camera) => void;
  /** Stores no camera until the next launch. */
  disablePersistence: () => void;
};

/** The map's camera, restored from the last visit or else `defaultCamera`. */
export function useMapCamera(defaultCamera: Camera): MapCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const isPersistenceEnabledRef = useRef(true);
  const [camera, setCamera] = useState<Camera | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // Unreadable storage costs only the restored view.
    const persistence = persistCamera().catch(() => undefined);
    void persistence.then(() => {
      setCamera(storedCameraState.camera);
      setIsRestored(true);
    });
    return () => void persistence.then((stopWriting) => stopWriting?.());
  }, []);

  return {
    mapRef,
    camera: camera ?? defaultCamera,
    isRestored,
    recordCamera(nextCamera) {
      setCamera(nextCamera);
      if (isPersistenceEnabledRef.current) storeCamera(nextCamera);
    },
    moveCamera(target) {
      // While its tiles are being prepared the view cannot animate, and later opens at this camera.
      setCamera(target);
      mapRef.current?.animateCamera(target);
    },
    disablePersistence() {
      isPersistenceEnabledRef.current = false;
    },
  };
}
