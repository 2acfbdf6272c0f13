import type { Page } from '@playwright/test';

import { signIn } from '../support/account';
import { JONES_BEACH_ID, OAK_STREET_BEACH_ID, openBeach, WAIKIKI_BEACH_ID } from '../support/beaches';
import type { DevServer } from '../support/devServer';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import { answerPermissionPrompt, enableAlert, openAlertSheet } from '../support/morningAlerts';
import { failWaveProviders, LONGEST_NAME_BEACH_ID } from '../support/planning';
import { setFitRanges, storeSavedBeaches } from '../support/savedBeaches';
import { captureScreen } from '../support/screenshots';

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `morning-alert-${name}`);
}

async function setTomorrowsWindow(server: DevServer) {
  await setFitRanges(server, JONES_BEACH_ID, [['2027-07-18T07:00:00-04:00', '2027-07-18T12:00:00-04:00']]);
}

test('a visitor', async ({ page, server }) => {
  await setTomorrowsWindow(server);
  await openAlertSheet(page, JONES_BEACH_ID);
  await captureWhenShown(page, 'Alerts need an account', 'visitor');
});

test('the previews without a window', async ({ page, server }) => {
  await signIn(page, server);
  await captureWhenShown(page, 'Find a beach', 'settings-empty');

  await setFitRanges(server, LONGEST_NAME_BEACH_ID, []);
  await openAlertSheet(page, LONGEST_NAME_BEACH_ID);
  await captureWhenShown(page, 'No window', 'no-window-not-saved');

  await failWaveProviders(server);
  await openAlertSheet(page, JONES_BEACH_ID);
  await captureWhenShown(page, 'Not known yet', 'unknown');
});

test('a stale forecast', async ({ page, server }) => {
  await server.api.put('/dev/providers/model-age', { data: { hours: 25 } });
  await server.api.put('/dev/providers/faults/nws-gridpoints', { data: { mode: '500' } });
  await signIn(page, server);
  await openAlertSheet(page, JONES_BEACH_ID);
  await captureWhenShown(page, 'Forecast is stale', 'stale');
});

test('a forecast that is loading, then fails', async ({ page, server }) => {
  await signIn(page, server);
  await page.route('**/beach-summaries*', () => {});
  await page.goto(`/morning-alert/${JONES_BEACH_ID}`);
  await captureWhenShown(page, 'Alert me', 'loading');

  await page.route('**/beach-summaries*', (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await captureWhenShown(page, 'Couldn’t load the forecast', 'failed');
});

test.describe('with saved beaches', () => {
  test.beforeEach(async ({ page, server }) => {
    await setTomorrowsWindow(server);
    await storeSavedBeaches(page, [
      JONES_BEACH_ID,
      WAIKIKI_BEACH_ID,
      OAK_STREET_BEACH_ID,
      LONGEST_NAME_BEACH_ID,
    ]);
    await signIn(page, server);
    await openAlertSheet(page, JONES_BEACH_ID);
  });

  test('an enabled alert', async ({ page }) => {
    await enableAlert(page);
    await captureWhenShown(page, /^Fits 7 AM/, 'enabled');

    await page.goto('/settings');
    await page.getByRole('switch', { name: /^Morning alert for Waik/ }).click();
    await captureWhenShown(page, '6:00 AM HST', 'settings');

    await openAlertSheet(page, WAIKIKI_BEACH_ID);
    await captureWhenShown(page, 'on this phone’s clock', 'other-zone');

    await openBeach(page, JONES_BEACH_ID);
    await captureWhenShown(page, 'On · 6:00 AM EDT', 'beach');
  });

  test('a denied permission', async ({ page }) => {
    answerPermissionPrompt(page, 'dismiss');
    await page.getByRole('switch', { name: 'Alert me' }).click();
    await captureWhenShown(page, 'Notifications are off', 'denied');

    await page.goto('/settings');
    await captureWhenShown(page, 'Notifications are off', 'settings-denied');
  });

  test('a failed registration', async ({ page }) => {
    await page.route('**/me/push-tokens', (route) => route.fulfill({ status: 500, json: {} }));
    answerPermissionPrompt(page, 'accept');
    await page.getByRole('switch', { name: 'Alert me' }).click();
    await captureWhenShown(page, 'Couldn’t set up this phone', 'registration-failed');
  });

  test('a server without a gateway', async ({ page }) => {
    await page.route('**/morning-alerts', (route) => route.fulfill({ json: { isAvailable: false } }));
    await page.reload();
    await captureWhenShown(page, 'Morning alerts are unavailable', 'unavailable');
  });

  test('offline', async ({ page }) => {
    await setAirplaneMode(page, true);
    answerPermissionPrompt(page, 'accept');
    await page.getByRole('switch', { name: 'Alert me' }).click();
    await captureWhenShown(page, 'Takes effect once', 'offline');
  });
});
