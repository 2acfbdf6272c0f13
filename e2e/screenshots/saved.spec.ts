import { JONES_BEACH_ID, OAK_STREET_BEACH_ID, WAIKIKI_BEACH_ID } from '../support/beaches';
import type { DevServer } from '../support/devServer';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import { failWaveProviders, LONGEST_NAME_BEACH_ID } from '../support/planning';
import { getSavedRow, LONG_BEACH_ID, setFitRanges, storeSavedBeaches } from '../support/savedBeaches';
import { captureScreen } from '../support/screenshots';

const BEACH_IDS = [LONG_BEACH_ID, JONES_BEACH_ID, OAK_STREET_BEACH_ID, WAIKIKI_BEACH_ID];

async function arrangeMixedDay(server: DevServer) {
  const night: [string, string] = ['2027-07-18T01:00Z', '2027-07-18T14:00Z'];
  await setFitRanges(server, LONG_BEACH_ID, [['2027-07-17T13:00Z', '2027-07-17T17:00Z'], night]);
  await setFitRanges(server, JONES_BEACH_ID, [['2027-07-17T19:00Z', '2027-07-17T22:00Z'], night]);
  await setFitRanges(server, OAK_STREET_BEACH_ID, []);
  await server.api.post(`/dev/providers/beaches/${JONES_BEACH_ID}/alerts`, { data: {} });
}

test('empty', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No saved beaches yet')).toBeVisible();
  await captureScreen(page, 'saved-empty');
});

test('loaded, then edited', async ({ page, server }) => {
  await arrangeMixedDay(server);
  await storeSavedBeaches(page, BEACH_IDS);
  await page.goto('/');
  await expect(page.getByTestId('row-sources')).toHaveCount(4);
  await captureScreen(page, 'saved');

  await page.getByRole('button', { name: 'Edit saved beaches' }).click();
  await page.getByRole('button', { name: 'Remove Jones Beach' }).click();
  await captureScreen(page, 'saved-edit');
});

test('loading', async ({ page }) => {
  await page.route('**/beach-summaries?*', () => {});
  await storeSavedBeaches(page, BEACH_IDS.slice(0, 3));
  await page.goto('/');
  await expect(page.getByText('Checking…')).toBeVisible();
  await captureScreen(page, 'saved-loading');
});

test('no window', async ({ page, server }) => {
  await setFitRanges(server, LONG_BEACH_ID, []);
  await storeSavedBeaches(page, [LONG_BEACH_ID]);
  await page.goto('/');
  await expect(page.getByText('None in 48 h')).toBeVisible();
  await captureScreen(page, 'saved-no-window');
});

test('partly failed', async ({ page, server }) => {
  await failWaveProviders(server);
  await storeSavedBeaches(page, [WAIKIKI_BEACH_ID, LONG_BEACH_ID]);
  await page.goto('/');
  await expect(page.getByText('Couldn’t load some values.')).toHaveCount(2);
  await captureScreen(page, 'saved-partly-failed');
});

test('failed', async ({ page }) => {
  await page.route('**/beach-summaries?*', (route) => route.fulfill({ status: 500, json: {} }));
  await storeSavedBeaches(page, BEACH_IDS.slice(0, 2));
  await page.goto('/');
  await expect(page.getByText('Couldn’t load this beach.')).toHaveCount(2);
  await captureScreen(page, 'saved-failed');
});

test('offline with stored values, which then turn stale', async ({ page, server, setTime }) => {
  await arrangeMixedDay(server);
  await storeSavedBeaches(page, [LONG_BEACH_ID, WAIKIKI_BEACH_ID]);
  await page.goto('/');
  await expect(page.getByTestId('row-sources')).toHaveCount(2);
  await setAirplaneMode(page, true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'saved-offline');

  await setTime('2027-07-18T21:00:00Z');
  await expect(getSavedRow(page, WAIKIKI_BEACH_ID)).toContainText('stale');
  await captureScreen(page, 'saved-stale');
});

test('offline without stored values', async ({ page }) => {
  await storeSavedBeaches(page, BEACH_IDS.slice(0, 2));
  await setAirplaneMode(page, true);
  await page.goto('/');
  await expect(page.getByText('Loads when you’re back online.')).toHaveCount(2);
  await captureScreen(page, 'saved-offline-empty');
});

test('the longest name, and a beach that the catalog lacks', async ({ page }) => {
  await storeSavedBeaches(page, [LONGEST_NAME_BEACH_ID, 'zz000000']);
  await page.goto('/');
  await expect(page.getByTestId('row-sources')).toBeVisible();
  await captureScreen(page, 'saved-long-name');
});
