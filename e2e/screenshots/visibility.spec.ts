import type { Page } from '@playwright/test';

import { deleteTestMembers, postReport, signIn } from '../support/account';
import { getCard, JONES_BEACH_ID } from '../support/beaches';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const BEACH_URL = `/beaches/${JONES_BEACH_ID}`;

async function captureCard(page: Page, expectedText: string, name: string) {
  await expect(getCard(page, 'Underwater visibility')).toContainText(expectedText);
  await captureScreen(page, name, { maxHeight: 6000 });
}

test.afterEach(({ server }) => deleteTestMembers(server));

test('visibility card without reports', async ({ page, server }) => {
  await page.goto(BEACH_URL);
  await captureCard(page, 'Unreported', 'visibility-unreported');

  await page.route(`${server.url}${BEACH_URL}/visibility*`, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.reload();
  await captureCard(page, 'Couldn’t load', 'visibility-failed');
});

test('visibility card while loading', async ({ page, server }) => {
  await page.route(`${server.url}${BEACH_URL}/visibility*`, () => {});
  await page.goto(BEACH_URL);
  await captureCard(page, 'Report visibility', 'visibility-loading');
});

test('report form and listed reports', async ({ page, server, setTime }) => {
  await postReport(server, JONES_BEACH_ID, 'Noah', { visibilityFt: 6 });
  await postReport(server, JONES_BEACH_ID, 'Luis', { visibilityFt: 8 });
  await setTime('2027-07-17T14:20:00Z');
  const note = 'Murky in the shore break, then it opens up beyond the sandbar. Lots of bait fish.';
  await postReport(server, JONES_BEACH_ID, 'Maya', { visibilityFt: 12.5, note });
  await setTime('2027-07-17T15:05:00Z');
  await signIn(page, server);
  await page.goto(BEACH_URL);
  await page.getByRole('button', { name: 'Report visibility' }).click();
  await captureScreen(page, 'report-empty');

  await page.getByLabel('Visibility (ft)').fill('120');
  await page.getByLabel('Note (optional)').fill(`${note} `.repeat(4));
  await page.getByRole('button', { name: 'Post report' }).click();
  await captureScreen(page, 'report-invalid');

  await page.getByRole('button', { name: '15 ft' }).click();
  await page.getByLabel('Note (optional)').fill('Best on the east side of the rocks');
  await page.getByRole('button', { name: 'Post report' }).click();
  await captureCard(page, 'Ana (you)', 'visibility-reports');

  await page.getByRole('button', { name: 'Report visibility' }).click();
  await page.getByRole('button', { name: '30 ft' }).click();
  await page.getByRole('button', { name: 'Post report' }).click();
  await expect(page.getByText('Not posted')).toBeVisible();
  await captureScreen(page, 'report-rate-limited');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'report-offline');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureCard(page, 'back online', 'visibility-offline');
});
