import type { Page } from '@playwright/test';

import { getCard, JONES_BEACH_ID } from './support/beaches';
import { expect, setAirplaneMode, test } from './support/fixtures';
import { getSavedRow, setFitRanges, storeSavedBeaches } from './support/savedBeaches';

const STORED_RESOURCES = ['conditions', 'forecast', 'notices', 'summary', 'tides'];

function listStoredResources(page: Page) {
  return page.evaluate(
    (beachId) =>
      Object.keys(localStorage)
        .flatMap((key) => key.match(`"${beachId}","(.+)"`)?.[1] ?? [])
        .sort(),
    JONES_BEACH_ID,
  );
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Opens the app on Saved only, so whatever else is stored comes from the background prefetch. */
async function prefetchSavedBeach(page: Page) {
  await storeSavedBeaches(page, [JONES_BEACH_ID]);
  await page.goto('/');
  await expect.poll(() => listStoredResources(page)).toEqual(STORED_RESOURCES);
}

test.describe('with a window until 1 PM and an alert', () => {
  test.beforeEach(async ({ page, server }) => {
    await setFitRanges(server, JONES_BEACH_ID, [['2027-07-17T13:00Z', '2027-07-17T17:00Z']]);
    await server.api.post(`/dev/providers/beaches/${JONES_BEACH_ID}/alerts`, {
      data: { event: 'High Surf Advisory', durationHours: 3 },
    });
    await prefetchSavedBeach(page);
  });

  test('acceptance 12: in airplane mode a saved beach shows cached values with the Offline banner', async ({
    page,
  }) => {
    await setAirplaneMode(page, true);

    await getSavedRow(page, JONES_BEACH_ID).click();

    await expect(getCard(page, 'Offshore waves — not breaking surf')).toContainText(/1\.6\sft/);
    await expect(getCard(page, 'Water')).toContainText(/\d+\s°F/);
    await expect(getVisibleText(page, 'Offline')).toBeVisible();
  });

  test('a cold start in airplane mode opens Beach, Plan and Forecast, which were never opened before', async ({
    page,
  }) => {
    await setAirplaneMode(page, true);
    await page.reload();
    await expect(getSavedRow(page, JONES_BEACH_ID)).toContainText('Fits now until 1 PM');

    await getSavedRow(page, JONES_BEACH_ID).click();
    await expect(getCard(page, 'Tide')).toContainText(/Rising|Falling/);
    await expect(getVisibleText(page, 'High Surf Advisory')).toBeVisible();

    await page.getByRole('button', { name: 'Plan', exact: true }).click();
    await expect(getVisibleText(page, 'Plan window')).toBeVisible();
    await expect(getVisibleText(page, 'Now until 1 PM')).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Forecast', exact: true }).click();
    await expect(getVisibleText(page, /1\.6–4\.1/)).toBeVisible();
    await expect(getVisibleText(page, 'Offline')).toBeVisible();
  });

  test('offline, a past window and an ended alert drop out and values turn stale', async ({
    page,
    setTime,
  }) => {
    const row = getSavedRow(page, JONES_BEACH_ID);
    await expect(row).toContainText('High Surf Advisory');
    await setAirplaneMode(page, true);

    await setTime('2027-07-18T15:00:00Z');

    await expect(row).toContainText('No window in the next 22 h');
    await expect(row).toContainText(/Waves1\.6\sft\d+\sh\sago,\sstale/);
    await expect(row).not.toContainText(/High Surf Advisory|alert/);
  });

  test('a cold start with an unreachable server counts as offline', async ({ page, server, setTime }) => {
    await page.route(`${server.url}/**`, (route) => route.abort());
    await setTime('2027-07-17T14:00:00Z');

    await page.reload();

    await expect(getVisibleText(page, 'Offline')).toBeVisible();
    await expect(getSavedRow(page, JONES_BEACH_ID)).toContainText(/1\.6\sft/);
  });

  test('Plan shows the window of Saved when its own requests are dropped', async ({ page, server }) => {
    await page.evaluate(() => {
      const planKeys = Object.keys(localStorage).filter((key) => /"(forecast|notices)"/.test(key));
      planKeys.forEach((key) => localStorage.removeItem(key));
    });
    await page.route(`${server.url}/beaches/**`, (route) => route.abort());
    await page.reload();

    await page
      .getByRole('button', { name: /Now until 1 PM/ })
      .first()
      .click();

    await expect(page.getByRole('heading', { name: 'Now until 1 PM' })).toBeVisible();
    await expect(getVisibleText(page, 'High Surf Advisory')).toBeVisible();
  });

  test('values refresh when the network returns', async ({ page, server, setTime }) => {
    await setAirplaneMode(page, true);
    await setFitRanges(server, JONES_BEACH_ID, []);
    await setTime('2027-07-17T13:43:00Z');

    await setAirplaneMode(page, false);

    await expect(getSavedRow(page, JONES_BEACH_ID)).toContainText(/4\.1\sft/);
    await expect(page.getByText('Offline', { exact: true })).toBeHidden();
  });

  test('a corrupt cache costs no saved beach', async ({ page }) => {
    await setAirplaneMode(page, true);
    await page.evaluate(() => {
      const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('seaward.cache'));
      cacheKeys.forEach((key) => localStorage.setItem(key, 'corrupt'));
    });

    await page.reload();

    await expect(getSavedRow(page, JONES_BEACH_ID)).toContainText('Loads when you’re back online.');
  });
});

test('the stored screens of one beach fit into the 3.5 MB cache 100 times', async ({ page }) => {
  await prefetchSavedBeach(page);

  const byteCount = await page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('seaward.cache'))
      .reduce((total, [, value]) => total + value.length, 0),
  );

  expect(byteCount).toBeLessThan(35_000);
});
