import type { Region } from 'react-native-maps';

export type Coordinate = { latitude: number; longitude: number };
/** `zoom` is the Web Mercator zoom level: the world is `TILE_WIDTH * 2 ** zoom` points wide. */
export type Camera = Coordinate & { zoom: number };
export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** Points. */
export const TILE_WIDTH = 256;
export const MIN_ZOOM = 2.5;
/** Just above a whole level, so that rounding never drops the closest view to coarser clusters. */
export const MAX_ZOOM = 13.1;

const EQUATOR_LENGTH_M = 40_075_017;
const MAPKIT_FIELD_OF_VIEW_DEG = 30;
/** The tab bar can shorten the map, which a region of full window height would then overflow. */
const REGION_HEIGHT_RATIO = 0.75;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** Returns points from the world's top left corner. */
export function projectCoordinate({ latitude, longitude }: Coordinate, zoom: number): Point {
  const worldWidth = TILE_WIDTH * 2 ** zoom;
  return {
    x: ((longitude + 180) / 360) * worldWidth,
    y: ((1 - Math.asinh(Math.tan(toRadians(latitude))) / Math.PI) / 2) * worldWidth,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldWidth = TILE_WIDTH * 2 ** zoom;
  return {
    latitude: (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldWidth))) * 180) / Math.PI,
    longitude: (x / worldWidth) * 360 - 180,
  };
}

/** Returns the closest camera that shows all `coordinates` inside a centered area of `size`. */
export function fitCamera(coordinates: readonly Coordinate[], size: Size): Camera {
  const points = coordinates.map((coordinate) => projectCoordinate(coordinate, 0));
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(size.width / (right - left), size.height / (bottom - top));
  return {
    ...unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: clampZoom(Math.log2(scale)),
  };
}

export function convertCameraToRegion({ latitude, longitude, zoom }: Camera, size: Size): Region {
  const degreesPerPoint = 360 / (TILE_WIDTH * 2 ** zoom);
  return {
    latitude,
    longitude,
    latitudeDelta: degreesPerPoint * size.height * REGION_HEIGHT_RATIO * Math.cos(toRadians(latitude)),
    longitudeDelta: degreesPerPoint * size.width,
  };
}

export function convertRegionToCamera({ latitude, longitude, longitudeDelta }: Region, size: Size): Camera {
  // Android reports a negative span for a region that crosses the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const zoom = Math.log2((360 * size.width) / (TILE_WIDTH * longitudeSpan));
  return { latitude, longitude, zoom: clampZoom(zoom) };
}

/** MapKit limits zoom by the camera's distance from the ground, which for one zoom level varies with latitude. */
export function getCameraDistanceMeters(latitude: number, zoom: number, size: Size): number {
  const metersPerPoint = (EQUATOR_LENGTH_M * Math.cos(toRadians(latitude))) / (TILE_WIDTH * 2 ** zoom);
  return (metersPerPoint * size.height) / 2 / Math.tan(toRadians(MAPKIT_FIELD_OF_VIEW_DEG / 2));
}
