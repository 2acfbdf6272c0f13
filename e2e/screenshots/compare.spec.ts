import type { Page } from '@playwright/test';

import { getAllBeaches } from '../../src/catalog/beaches';
import { JONES_BEACH_ID, OAK_STREET_BEACH_ID, WAIKIKI_BEACH_ID } from '../support/beaches';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import { failWaveProviders } from '../support/planning';
import { LONG_BEACH_ID, setFitRanges, storeSavedBeaches } from '../support/savedBeaches';
import { captureScreen } from '../support/screenshots';

const BEACH_IDS = [LONG_BEACH_ID, JONES_BEACH_ID, OAK_STREET_BEACH_ID, WAIKIKI_BEACH_ID];
const TWO_BEACH_URL = `/compare?beachIds=${LONG_BEACH_ID},${WAIKIKI_BEACH_ID}`;

async function selectDay(page: Page, dayName: string) {
  await page.getByRole('radio', { name: dayName }).click();
  await expect(page.getByText('Air, daytime high')).toBeVisible();
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
}

test('choosing, then three and four beaches', async ({ page, server }) => {
  await setFitRanges(server, LONG_BEACH_ID, [['2027-07-17T13:00Z', '2027-07-17T17:00Z']]);
  await setFitRanges(server, JONES_BEACH_ID, [['2027-07-18T13:00Z', '2027-07-18T16:00Z']]);
  await setFitRanges(server, OAK_STREET_BEACH_ID, []);
  await server.api.post(`/dev/providers/beaches/${JONES_BEACH_ID}/alerts`, { data: { durationHours: 30 } });
  await storeSavedBeaches(page, BEACH_IDS);
  await page.goto('/compare');
  await page.getByRole('checkbox', { name: /Waikiki/ }).click();
  await captureScreen(page, 'compare-choose');

  await page.getByRole('button', { name: 'Compare 3 beaches' }).click();
  await expect(page.getByText('until 1 PM', { exact: true })).toBeVisible();
  await captureScreen(page, 'compare');

  await page.goto(`/compare?beachIds=${BEACH_IDS.join(',')}`);
  await expect(page.getByRole('group', { name: /HST/ }).first()).toBeVisible();
  await captureScreen(page, 'compare-four');

  await selectDay(page, 'Tue');
  await captureScreen(page, 'compare-four-day');
});

test('two beaches on a later day', async ({ page }) => {
  await page.goto(`/compare?beachIds=${LONG_BEACH_ID},${JONES_BEACH_ID}`);
  await selectDay(page, 'Sun');
  await captureScreen(page, 'compare-day');
});

test('too few saved beaches', async ({ page }) => {
  await storeSavedBeaches(page, [JONES_BEACH_ID]);
  await page.goto('/compare');
  await expect(page.getByText('Save two beaches to compare')).toBeVisible();
  await captureScreen(page, 'compare-empty');
});

test('loading', async ({ page }) => {
  await page.route('**/beach-summaries?*', () => {});
  await page.goto(TWO_BEACH_URL);
  await expect(page.getByText('Next tide')).toBeVisible();
  await captureScreen(page, 'compare-loading');
});

test('partly failed', async ({ page, server }) => {
  await failWaveProviders(server);
  await page.goto(TWO_BEACH_URL);
  await expect(page.getByText('Couldn’t load some values.')).toBeVisible();
  await captureScreen(page, 'compare-partly-failed');
});

test('failed', async ({ page }) => {
  await page.route('**/beach-summaries?*', (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto(TWO_BEACH_URL);
  await expect(page.getByText('Couldn’t load the comparison')).toBeVisible();
  await captureScreen(page, 'compare-failed');
});

test('offline with stale values', async ({ page, setTime }) => {
  await page.goto(TWO_BEACH_URL);
  await expect(page.getByText(/^Predicted/).first()).toBeVisible();
  await setAirplaneMode(page, true);
  await setTime('2027-07-18T21:00:00Z');
  await expect(page.getByText(/stale/).first()).toBeVisible();
  await captureScreen(page, 'compare-offline-stale');
});

test('offline without stored values', async ({ page }) => {
  await setAirplaneMode(page, true);
  await page.goto(TWO_BEACH_URL);
  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
  await captureScreen(page, 'compare-offline-empty');
});

test('the four longest names', async ({ page }) => {
  const beaches = [...getAllBeaches()]
    .sort((first, second) => second.name.length - first.name.length)
    .slice(0, 4);
  await page.goto(`/compare?beachIds=${beaches.map(({ id }) => id).join(',')}`);
  await expect(page.getByText(/Modeled/).first()).toBeVisible();
  await captureScreen(page, 'compare-long-names');
});
