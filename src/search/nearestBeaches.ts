import { convertDistance, getDistance } from 'geolib';

import { type Beach, getAllBeaches } from '@/catalog/beaches';
import type { LocationService, Position } from '@/platform/services';

const NEAREST_BEACH_COUNT = 20;
export const POSITION_TIMEOUT_MS = 15_000;

export type NearbyBeach = { beach: Beach; distanceMi: number };

export type NearMeResult =
  | { status: 'found'; nearbyBeaches: NearbyBeach[] }
  | { status: 'denied' }
  | { status: 'timedOut' }
  | { status: 'failed' };

export function findNearestBeaches(position: Position): NearbyBeach[] {
  return getAllBeaches()
    .map((beach) => ({
      beach,
      distanceM: getDistance(position, { latitude: beach.lat, longitude: beach.lon }),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, NEAREST_BEACH_COUNT)
    .map(({ beach, distanceM }) => ({ beach, distanceMi: convertDistance(distanceM, 'mi') }));
}

/** Resolves to null after POSITION_TIMEOUT_MS. */
function getPositionWithTimeout(location: LocationService): Promise<Position | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Takes one position fix. The position never leaves this function. */
export async function locateNearestBeaches(location: LocationService): Promise<NearMeResult> {
  try {
    if (!(await location.requestPermission())) return { status: 'denied' };
    const position = await getPositionWithTimeout(location);
    return position
      ? { status: 'found', nearbyBeaches: findNearestBeaches(position) }
      : { status: 'timedOut' };
  } catch {
    return { status: 'failed' };
  }
}
