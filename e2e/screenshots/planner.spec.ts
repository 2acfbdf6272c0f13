import { JONES_BEACH_ID } from '../support/beaches';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import {
  CALM_HOURS,
  dragLimitTo,
  failWaveProviders,
  LONGEST_NAME_BEACH_ID,
  openPlanningScreen,
  overrideForecast,
} from '../support/planning';
import { captureScreen } from '../support/screenshots';

const PLAN_URL = `/beaches/${JONES_BEACH_ID}/plan`;
const FORECAST_REQUEST = '**/forecast';

test('plan', async ({ page }) => {
  await openPlanningScreen(page, 'plan');
  await captureScreen(page, 'plan');
});

test('plan with warnings and custom limits', async ({ page, server }) => {
  await overrideForecast(server, [
    { end: '2027-07-17T13:00-04:00', ...CALM_HOURS, thunder: true },
    {
      start: '2027-07-17T13:00-04:00',
      end: '2027-07-17T18:00-04:00',
      waveHeightFt: 3.6,
      windMph: 14,
      gustMph: 21,
    },
  ]);
  await server.api.post(`/dev/providers/beaches/${JONES_BEACH_ID}/alerts`, {
    data: { event: 'Rip Current Statement' },
  });
  await openPlanningScreen(page, 'plan');
  await dragLimitTo(page, 'Max wind', '10 mph');
  await page.mouse.up();
  await page.getByTestId('hour-chart').click({ position: { x: 171, y: 100 } });
  await captureScreen(page, 'plan-warnings');
});

test('plan without a window', async ({ page, server }) => {
  await overrideForecast(server, [{ waveHeightFt: 5.2 }]);
  await openPlanningScreen(page, 'plan');
  await captureScreen(page, 'plan-no-window');
});

test('plan loading', async ({ page }) => {
  await page.route(FORECAST_REQUEST, () => {});
  await page.goto(PLAN_URL);
  await expect(page.getByLabel('Loading the forecast')).toBeVisible();
  await captureScreen(page, 'plan-loading');
});

test('plan with failed waves', async ({ page, server }) => {
  await failWaveProviders(server);
  await openPlanningScreen(page, 'plan');
  await captureScreen(page, 'plan-partly-failed');
});

test('plan failed', async ({ page }) => {
  await page.route(FORECAST_REQUEST, (route) => route.fulfill({ status: 500 }));
  await page.goto(PLAN_URL);
  await expect(page.getByText('Couldn’t load the forecast')).toBeVisible();
  await captureScreen(page, 'plan-failed');
});

test('plan offline with a stale forecast', async ({ page, setTime }) => {
  await openPlanningScreen(page, 'plan');
  await setAirplaneMode(page, true);
  await setTime('2027-07-18T14:00-04:00');
  await expect(page.getByText('Stale forecast')).toBeVisible();
  await captureScreen(page, 'plan-offline-stale');
});

test('plan offline without a stored forecast', async ({ page }) => {
  await setAirplaneMode(page, true);
  await page.goto(PLAN_URL);
  await expect(page.getByText('no copy of the forecast')).toBeVisible();
  await captureScreen(page, 'plan-offline-empty');
});

test('plan with the longest name', async ({ page }) => {
  await openPlanningScreen(page, 'plan', LONGEST_NAME_BEACH_ID);
  await captureScreen(page, 'plan-long-name');
});

test('limits sheet', async ({ page }) => {
  await page.goto('/limits');
  await page.getByRole('radio', { name: 'Paddle' }).click();
  await captureScreen(page, 'limits');
});
