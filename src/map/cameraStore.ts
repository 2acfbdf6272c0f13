import * as v from 'valibot';
import { proxy } from 'valtio';

import type { Camera } from '@/platform/map/camera';
import { persistStore } from '@/storage/persistStore';

const storedCameraSchema = v.object({
  camera: v.nullable(v.object({ latitude: v.number(), longitude: v.number(), zoom: v.number() })),
});

export const storedCameraState = proxy<{ camera: Camera | null }>({ camera: null });

/** Loads the stored camera and keeps it stored. Resolves to the function that stops writing. */
export function persistCamera(): Promise<() => void> {
  return persistStore(storedCameraState, {
    key: 'seaward.mapCamera',
    version: 1,
    schema: storedCameraSchema,
  });
}

export function storeCamera(camera: Camera): void {
  storedCameraState.camera = camera;
}
