import type { ScaledSize } from 'react-native';

import {
  type Camera,
  clampZoom,
  type Coordinate,
  fitCamera,
  MAX_ZOOM,
  projectCoordinate,
  type Size,
  unprojectPoint,
} from '@/platform/map/camera';

/** Room for a marker at the sides, and for the controls and the tab bar above and below. */
const HORIZONTAL_PADDING = 32;
const VERTICAL_PADDING = 130;
/** Each platform stops slightly short of, or past, the requested limit. */
const MAX_ZOOM_TOLERANCE = 0.4;
/** At the default text size, the card covers the window from about this fraction of its height down. */
const CARD_TOP_RATIO = 0.55;
/** A marker at this fraction of the window's height is above the tallest card. */
const ABOVE_CARD_RATIO = 0.25;

export function frameCoordinates(coordinates: readonly Coordinate[], windowSize: Size): Camera {
  const width = windowSize.width - 2 * HORIZONTAL_PADDING;
  const height = Math.max(windowSize.height - 2 * VERTICAL_PADDING, windowSize.height / 2);
  return fitCamera(coordinates, { width, height });
}

/** Zooms in by at least one level, so that every tap on a cluster makes progress. Null at the closest zoom. */
export function frameCluster(
  members: readonly Coordinate[],
  camera: Camera,
  windowSize: Size,
): Camera | null {
  if (camera.zoom >= MAX_ZOOM - MAX_ZOOM_TOLERANCE) return null;
  const target = frameCoordinates(members, windowSize);
  return { ...target, zoom: clampZoom(Math.max(target.zoom, camera.zoom + 1)) };
}

export function isUnderCard(coordinate: Coordinate, camera: Camera, windowSize: ScaledSize): boolean {
  const offsetY = projectCoordinate(coordinate, camera.zoom).y - projectCoordinate(camera, camera.zoom).y;
  return 0.5 + offsetY / windowSize.height > CARD_TOP_RATIO / windowSize.fontScale;
}

/** Returns `camera` panned so that `coordinate` is above the card. */
export function panAboveCard(coordinate: Coordinate, { zoom }: Camera, windowSize: Size): Camera {
  const { x, y } = projectCoordinate(coordinate, zoom);
  return { ...unprojectPoint({ x, y: y + (0.5 - ABOVE_CARD_RATIO) * windowSize.height }, zoom), zoom };
}
