import { expect, setAirplaneMode, test } from '../support/fixtures';
import {
  BEACH_LABEL,
  CLUSTER_LABEL,
  JONES_BEACH_CAMERA,
  openMap,
  pressCentralMarker,
  WAIKIKI_CAMERA,
} from '../support/map';
import { captureScreen } from '../support/screenshots';

const CAMERAS = {
  country: undefined,
  'long-island': { latitude: 40.5, longitude: -73.2, zoom: 7.4 },
  oahu: { latitude: 21.45, longitude: -157.97, zoom: 9.4 },
  'lake-michigan': { latitude: 43.6, longitude: -86.9, zoom: 7.1 },
  'florida-keys': { latitude: 24.85, longitude: -81.05, zoom: 8.2 },
};

for (const [name, camera] of Object.entries(CAMERAS)) {
  test(`map of ${name}`, async ({ page }) => {
    await openMap(page, camera);
    await captureScreen(page, `map-${name}`);
  });
}

test('map with a beach card', async ({ page }) => {
  await openMap(page, JONES_BEACH_CAMERA);
  await pressCentralMarker(page, BEACH_LABEL);
  await expect(page.getByTestId('map-card')).toContainText('°F');
  await captureScreen(page, 'map-card', { maxHeight: 0 });
});

test('map with overlapping beaches', async ({ page }) => {
  await openMap(page, WAIKIKI_CAMERA);
  await pressCentralMarker(page, CLUSTER_LABEL);
  await captureScreen(page, 'map-chooser', { maxHeight: 0 });
});

test('map with region shortcuts', async ({ page }) => {
  await openMap(page);
  await page.getByRole('button', { name: 'Go to a region' }).click();
  await captureScreen(page, 'map-regions', { maxHeight: 0 });
});

test('map offline, without a cached temperature', async ({ page }) => {
  await openMap(page, { latitude: 41.9, longitude: -87.62, zoom: 12.4 });
  await setAirplaneMode(page, true);
  await pressCentralMarker(page, BEACH_LABEL);
  await expect(page.getByText('loads when you’re back online')).toBeVisible();
  await captureScreen(page, 'map-offline', { maxHeight: 0 });
});

test('map with location off', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openMap(page, { latitude: 34, longitude: -118.5, zoom: 10 });
  await page.getByRole('button', { name: 'Near me' }).click();
  await expect(page.getByText('Location off')).toBeVisible();
  await captureScreen(page, 'map-location-off');
});
