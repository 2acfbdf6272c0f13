import { expect, type Page } from '@playwright/test';

import type { Camera } from '../../src/platform/map/camera';

/** Opens the Map tab, at `camera` if one is given, and waits for its tiles. */
export async function openMap(page: Page, camera?: Camera) {
  if (camera) {
    const storedText = JSON.stringify({ version: 1, data: { camera } });
    await page.addInitScript((text) => localStorage.setItem('seaward.mapCamera', text), storedText);
  }
  await page.goto('/map');
  await expect(page.getByTestId('map-tile').first()).toBeVisible();
}

/** Presses the marker that is nearest to the center of the window, among those whose label matches `name`. */
export async function pressCentralMarker(page: Page, name: RegExp) {
  const markers = page.getByTestId('map').getByRole('button', { name });
  const distances = await markers.evaluateAll((elements) =>
    elements.map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return Math.hypot(x + (width - innerWidth) / 2, y + (height - innerHeight) / 2);
    }),
  );
  await markers.nth(distances.indexOf(Math.min(...distances))).click();
}

export const CLUSTER_LABEL = /^\d+ beaches$/;
export const BEACH_LABEL = /^(?!\d+ beaches$)/;
export const JONES_BEACH_CAMERA = { latitude: 40.6, longitude: -73.51, zoom: 12 };
export const WAIKIKI_CAMERA = { latitude: 21.272, longitude: -157.826, zoom: 13.1 };
