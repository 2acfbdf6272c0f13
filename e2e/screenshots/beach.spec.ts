import { readFileSync } from 'node:fs';

import {
  getCard,
  JONES_BEACH_ID,
  OAK_STREET_BEACH_ID,
  openBeach,
  WAIKIKI_BEACH_ID,
} from '../support/beaches';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const beaches: { id: string; name: string; kind: string; tideStationId: string | null }[] = JSON.parse(
  readFileSync('server/seaward/catalog/beaches.json', 'utf8'),
);

test('ocean beach', async ({ page }) => {
  await openBeach(page, JONES_BEACH_ID);
  await captureScreen(page, 'beach');
});

test('scrolled, with the name in the header', async ({ page }) => {
  await openBeach(page, JONES_BEACH_ID);
  await getCard(page, 'Wind').evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'beach-scrolled', { maxHeight: 0 });
});

test('Great Lakes beach at dusk', async ({ page, setTime }) => {
  await setTime('2027-07-18T01:15:00Z');
  await openBeach(page, OAK_STREET_BEACH_ID);
  await captureScreen(page, 'beach-great-lakes');
});

test('beach in another time zone, at night', async ({ page }) => {
  await openBeach(page, WAIKIKI_BEACH_ID);
  await captureScreen(page, 'beach-night');
});

test('longest name', async ({ page }) => {
  const [beach] = beaches.toSorted((first, second) => second.name.length - first.name.length);
  await openBeach(page, beach!.id);
  await captureScreen(page, 'beach-longest-name', { maxHeight: 0 });
});

test('no tide station', async ({ page }) => {
  const beach = beaches.find(({ kind, tideStationId }) => kind === 'ocean' && tideStationId === null);
  await openBeach(page, beach!.id);
  await captureScreen(page, 'beach-no-tide-station');
});

test('loading', async ({ page, server }) => {
  await page.route(`${server.url}/beaches/**`, () => {});
  await page.goto(`/beaches/${JONES_BEACH_ID}`);
  await expect(getCard(page, 'Water')).toBeVisible();
  await captureScreen(page, 'beach-loading');
});

test('partly failed', async ({ page, server }) => {
  for (const provider of ['open-meteo-marine', 'nws-gridpoints', 'coops', 'ndbc']) {
    await server.api.put(`/dev/providers/faults/${provider}`, { data: { mode: '500' } });
  }
  await openBeach(page, JONES_BEACH_ID);
  await captureScreen(page, 'beach-partly-failed');
});

test('failed', async ({ page, server }) => {
  await page.route(`${server.url}/beaches/**`, (route) => route.fulfill({ status: 500 }));
  await openBeach(page, JONES_BEACH_ID);
  await captureScreen(page, 'beach-failed');
});

test('offline a day later, with stale values', async ({ page, setTime }) => {
  await openBeach(page, JONES_BEACH_ID);
  await setAirplaneMode(page, true);
  await setTime('2027-07-18T16:00:00Z');
  await openBeach(page, JONES_BEACH_ID);
  await captureScreen(page, 'beach-offline-stale');
});

test('offline without a cache', async ({ page }) => {
  await setAirplaneMode(page, true);
  await openBeach(page, JONES_BEACH_ID);
  await captureScreen(page, 'beach-offline-empty');
});

test('unknown beach', async ({ page }) => {
  await page.goto('/beaches/nosuchbeach');
  await expect(page.getByText('Beach not found')).toBeVisible();
  await captureScreen(page, 'not-found-beach');
});
