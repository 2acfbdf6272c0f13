import { MAX_ZOOM, type Size, TILE_WIDTH } from './camera';

type ClusterOptions = { extent: number; radius: number; minZoom: number; maxZoom: number };

const PHONE_AREA = 390 * 844;
/**
 * react-native-map-clustering clusters for a region twice as wide as the screen, one to two levels below
 * the camera. This radius therefore keeps markers 50 to 100 points apart.
 */
const PHONE_RADIUS = 25;

/** Options for supercluster. The radius grows with the window, so that the marker count does not. */
export function getClusterOptions({ width, height }: Size): ClusterOptions {
  return {
    extent: TILE_WIDTH,
    radius: PHONE_RADIUS * Math.max(1, Math.sqrt((width * height) / PHONE_AREA)),
    minZoom: 2,
    maxZoom: Math.floor(MAX_ZOOM),
  };
}
