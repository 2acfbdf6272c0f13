import {
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { type Camera, clampZoom, projectCoordinate, unprojectPoint } from '@/platform/map/camera';
import type { MapViewProps } from '@/platform/map/types';

import { BrowserMarkers } from './BrowserMarkers';
import { BrowserTiles } from './BrowserTiles';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;
const MAX_TAP_DISTANCE = 4;
const SURFACE_STYLE = { position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' } as const;

type Drag = { startX: number; startY: number; startCamera: Camera };

function panCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  const { x, y } = projectCoordinate(camera, camera.zoom);
  const { latitude, longitude } = unprojectPoint({ x: x + deltaX, y: y + deltaY }, camera.zoom);
  return { latitude, longitude: ((longitude + 540) % 360) - 180, zoom: camera.zoom };
}

/** Stands in for the native map with the same tiles and pins. Drag to pan; scroll or double-click to zoom. */
export function BrowserMapView({
  ref,
  camera: initialCamera,
  onCameraChange,
  onBackgroundPress,
  ...markerProps
}: MapViewProps): ReactNode {
  const size = useWindowDimensions();
  const [camera, setCamera] = useState(initialCamera);
  const dragRef = useRef<Drag>(null);

  function commitCamera(nextCamera: Camera): void {
    setCamera(nextCamera);
    onCameraChange(nextCamera);
  }

  useImperativeHandle(ref, () => ({ animateCamera: commitCamera }));

  function zoomAtPointer({ clientX, clientY }: MouseEvent, zoomDelta: number): void {
    const offsetX = clientX - size.width / 2;
    const offsetY = clientY - size.height / 2;
    const centeredCamera = panCamera(camera, offsetX, offsetY);
    commitCamera(
      panCamera({ ...centeredCamera, zoom: clampZoom(camera.zoom + zoomDelta) }, -offsetX, -offsetY),
    );
  }

  function startDrag({ clientX, clientY, currentTarget, pointerId }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId);
    dragRef.current = { startX: clientX, startY: clientY, startCamera: camera };
  }

  function continueDrag({ clientX, clientY }: PointerEvent): void {
    const drag = dragRef.current;
    if (drag) setCamera(panCamera(drag.startCamera, drag.startX - clientX, drag.startY - clientY));
  }

  function endDrag({ clientX, clientY }: PointerEvent): void {
    const drag = dragRef.current;
    dragRef.current = null;
    if (!drag) return;
    if (Math.hypot(drag.startX - clientX, drag.startY - clientY) <= MAX_TAP_DISTANCE) onBackgroundPress();
    else onCameraChange(camera);
  }

  return (
    <div
      data-testid="map"
      style={{ ...SURFACE_STYLE, overflow: 'clip' }}
      onWheel={(event) => zoomAtPointer(event, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)}
    >
      <div
        style={SURFACE_STYLE}
        onPointerDown={startDrag}
        onPointerMove={continueDrag}
        onPointerUp={endDrag}
        onDoubleClick={(event) => zoomAtPointer(event, 1)}
      >
        <BrowserTiles camera={camera} size={size} />
      </div>
      <BrowserMarkers {...markerProps} camera={camera} size={size} />
    </div>
  );
}
