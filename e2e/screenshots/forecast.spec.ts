import type { Page } from '@playwright/test';

import { JONES_BEACH_ID, OAK_STREET_BEACH_ID } from '../support/beaches';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import {
  failWaveProviders,
  LONGEST_NAME_BEACH_ID,
  openPlanningScreen,
  overrideForecast,
} from '../support/planning';
import { captureScreen } from '../support/screenshots';

const OLD_ORCHARD_BEACH_ID = 'me417497';
const FORECAST_URL = `/beaches/${JONES_BEACH_ID}/forecast`;

async function captureBothViews(page: Page, suffix: string) {
  await captureScreen(page, `forecast${suffix}`, { maxHeight: 2400 });
  await page.getByRole('radio', { name: 'Your week' }).click();
  await captureScreen(page, `your-week${suffix}`, { maxHeight: 2400 });
}

test('forecast', async ({ page }) => {
  await openPlanningScreen(page, 'forecast');
  await captureBothViews(page, '');
});

test('forecast with a day expanded', async ({ page }) => {
  await openPlanningScreen(page, 'forecast');
  await page.getByRole('button', { name: /^Today/ }).click();
  await captureScreen(page, 'forecast-hours', { maxHeight: 1400 });
});

test('forecast with failed waves and a failed tide day', async ({ page, server }) => {
  await failWaveProviders(server);
  await server.api.put(`/dev/providers/beaches/${JONES_BEACH_ID}/failed-tide-days/2027-07-20`);
  await openPlanningScreen(page, 'forecast');
  await captureBothViews(page, '-partly-failed');
});

test('forecast on the Great Lakes', async ({ page }) => {
  await openPlanningScreen(page, 'forecast', OAK_STREET_BEACH_ID);
  await captureBothViews(page, '-great-lakes');
});

test('forecast in a Maine winter', async ({ page, setTime }) => {
  await setTime('2027-01-13T15:20-05:00');
  await openPlanningScreen(page, 'forecast', OLD_ORCHARD_BEACH_ID);
  await captureBothViews(page, '-winter');
});

test('your week without a stretch', async ({ page, server }) => {
  await overrideForecast(server, [{ waveHeightFt: 5.2 }]);
  await openPlanningScreen(page, 'forecast');
  await page.getByRole('radio', { name: 'Your week' }).click();
  await captureScreen(page, 'your-week-empty');
});

test('your week across the end of daylight saving', async ({ page, setTime }) => {
  await setTime('2027-11-06T09:00-04:00');
  await openPlanningScreen(page, 'forecast');
  await page.getByRole('radio', { name: 'Your week' }).click();
  await captureScreen(page, 'your-week-clock-change', { maxHeight: 1400 });
});

test('forecast loading', async ({ page, server }) => {
  await page.route(`${server.url}${FORECAST_URL}`, () => {});
  await page.goto(FORECAST_URL);
  await expect(page.getByLabel('Loading the forecast')).toBeVisible();
  await captureBothViews(page, '-loading');
});

test('forecast failed', async ({ page, server }) => {
  await page.route(`${server.url}${FORECAST_URL}`, (route) => route.fulfill({ status: 500 }));
  await page.goto(FORECAST_URL);
  await expect(page.getByText('Couldn’t load the forecast')).toBeVisible();
  await captureScreen(page, 'forecast-failed');
});

test('forecast offline and stale', async ({ page, setTime }) => {
  await openPlanningScreen(page, 'forecast');
  await setAirplaneMode(page, true);
  await setTime('2027-07-18T14:00-04:00');
  await expect(page.getByText('Stale forecast')).toBeVisible();
  await captureBothViews(page, '-offline-stale');
});

test('forecast offline without a stored copy', async ({ page }) => {
  await setAirplaneMode(page, true);
  await page.goto(FORECAST_URL);
  await expect(page.getByText('no copy of the forecast')).toBeVisible();
  await captureScreen(page, 'forecast-offline-empty');
});

test('forecast with the longest name', async ({ page }) => {
  await openPlanningScreen(page, 'forecast', LONGEST_NAME_BEACH_ID);
  await captureScreen(page, 'forecast-long-name', { maxHeight: 900 });
});
