import { expect, setAirplaneMode, test } from './support/fixtures';
import {
  BEACH_LABEL,
  CLUSTER_LABEL,
  JONES_BEACH_CAMERA,
  openMap,
  pressCentralMarker,
  WAIKIKI_CAMERA,
} from './support/map';
import { expectAccessible } from './support/screenshots';

test('the country view leads through clusters and a pin to a beach', async ({ page }) => {
  await openMap(page);
  const beachPins = page.getByTestId('map').getByRole('button', { name: BEACH_LABEL });
  const card = page.getByTestId('map-card');

  for (let pressCount = 0; pressCount < 3; pressCount += 1) await pressCentralMarker(page, CLUSTER_LABEL);
  await expect(beachPins).not.toHaveCount(0);
  await pressCentralMarker(page, BEACH_LABEL);
  await card.getByRole('button', { name: /°F/ }).click();

  await expect(page).toHaveURL(/\/beaches\/\w+$/);
  await expect(page.getByText('Offshore waves — not breaking surf')).toBeVisible();
});

test('beaches that overlap at the closest zoom can each be chosen', async ({ page }) => {
  await openMap(page, WAIKIKI_CAMERA);
  const card = page.getByTestId('map-card');

  await pressCentralMarker(page, CLUSTER_LABEL);
  await expect(card.getByRole('heading')).toHaveText(/beaches here/);
  await card.getByRole('button').last().click();

  await expect(card).toContainText('°F');
});

test('a dragged camera is restored after a restart', async ({ page }) => {
  await openMap(page);
  const cluster = page.getByRole('button', { name: CLUSTER_LABEL }).first();
  const initialBox = await cluster.boundingBox();

  await page.mouse.move(195, 150);
  await page.mouse.down();
  await page.mouse.move(195, 200);
  await page.mouse.up();
  await page.reload();

  await expect.poll(async () => (await cluster.boundingBox())?.y).toBeCloseTo(initialBox!.y + 50, 0);
});

test('offline, the tiles show and the card has its cached temperature', async ({ page }) => {
  await openMap(page, JONES_BEACH_CAMERA);
  await pressCentralMarker(page, BEACH_LABEL);
  await expect(page.getByTestId('map-card')).toContainText('°F');

  await setAirplaneMode(page, true);
  await page.reload();
  await expect(page.getByTestId('map-tile').first()).toBeVisible();
  await pressCentralMarker(page, BEACH_LABEL);

  await expect(page.getByText('Map unavailable offline')).toBeVisible();
  await expect(page.getByTestId('map-card')).toContainText('°F');
});

test('a position far from any beach has tiles at the closest zoom', async ({ page }) => {
  await openMap(page, { latitude: -25, longitude: 134, zoom: 13 });

  // A window of 390 by 844 points spans at least 2 by 4 tiles of 256 points.
  expect(await page.getByTestId('map-tile').count()).toBeGreaterThanOrEqual(8);
});

test('the map and its card are accessible', async ({ page }) => {
  await openMap(page, JONES_BEACH_CAMERA);
  await pressCentralMarker(page, BEACH_LABEL);
  await expect(page.getByTestId('map-card')).toContainText('°F');

  await expectAccessible(page);
});
