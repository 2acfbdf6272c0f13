const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** The nearest of the 16 compass points to a bearing from 0 to 360. */
export function formatCompassPoint(degrees: number): string {
  const index = Math.round((degrees / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? '';
}
