import type { Beach } from '@/catalog/beaches';
import type { Coordinate } from '@/platform/map/camera';
import type { MapPin } from '@/platform/map/types';

export function createPin({ id, name, lat, lon }: Beach): MapPin {
  return { id, name, coordinate: { latitude: lat, longitude: lon } };
}

export function getCoordinates(pins: readonly MapPin[]): Coordinate[] {
  return pins.map(({ coordinate }) => coordinate);
}
