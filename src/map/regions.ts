import type { Coordinate } from '@/platform/map/camera';

export type MapRegion = { name: string; corners: Coordinate[] };

function createRegion(name: string, [west, south, east, north]: [number, number, number, number]): MapRegion {
  return {
    name,
    corners: [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ],
  };
}

export const MAINLAND = createRegion('Mainland', [-123.5, 24.5, -69, 49]);

export const REGIONS = [
  MAINLAND,
  createRegion('Hawaii', [-160.2, 18.9, -154.8, 22.3]),
  createRegion('Alaska', [-178, 51.5, -131, 66]),
  createRegion('Puerto Rico', [-67.3, 17.9, -65.2, 18.55]),
  createRegion('U.S. Virgin Islands', [-65.1, 17.65, -64.55, 18.4]),
  createRegion('Guam', [144.6, 13.23, 144.97, 13.66]),
  createRegion('Northern Mariana Islands', [145.1, 14.1, 145.85, 15.3]),
  createRegion('American Samoa', [-170.85, -14.4, -169.4, -14.15]),
];
