import fc from 'fast-check';

import {
  convertCameraToRegion,
  convertRegionToCamera,
  fitCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  projectCoordinate,
} from '@/platform/map/camera';

const SIZE = { width: 390, height: 844 };
const latitudes = fc.double({ min: 20, max: 50, noNaN: true });
const longitudes = fc.double({ min: -125, max: -66, noNaN: true });

test('a camera survives conversion to a region and back', () => {
  const zooms = fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true });
  fc.assert(
    fc.property(fc.record({ latitude: latitudes, longitude: longitudes, zoom: zooms }), (camera) => {
      const result = convertRegionToCamera(convertCameraToRegion(camera, SIZE), SIZE);

      expect(result).toEqual({ ...camera, zoom: expect.closeTo(camera.zoom) });
    }),
  );
});

test('a region across the antimeridian has the zoom of its true span', () => {
  const region = { latitude: 52, longitude: 179, latitudeDelta: 10 };

  expect(convertRegionToCamera({ ...region, longitudeDelta: -350 }, SIZE)).toEqual(
    convertRegionToCamera({ ...region, longitudeDelta: 10 }, SIZE),
  );
});

test('a fitted camera shows every coordinate', () => {
  const coordinateLists = fc.array(fc.record({ latitude: latitudes, longitude: longitudes }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(coordinateLists, (coordinates) => {
      const camera = fitCamera(coordinates, SIZE);

      const center = projectCoordinate(camera, camera.zoom);
      for (const { x, y } of coordinates.map((coordinate) => projectCoordinate(coordinate, camera.zoom))) {
        expect(Math.abs(x - center.x)).toBeLessThan(SIZE.width / 2 + 0.01);
        expect(Math.abs(y - center.y)).toBeLessThan(SIZE.height / 2 + 0.01);
      }
    }),
  );
});

test('a single coordinate is fitted at the closest zoom', () => {
  expect(fitCamera([{ latitude: 40, longitude: -73 }], SIZE).zoom).toBe(MAX_ZOOM);
});
