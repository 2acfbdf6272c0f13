import { JONES_BEACH_ID } from '../support/beaches';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const SCREEN_URL = `/beaches/${JONES_BEACH_ID}/marine-life`;
const CONTROLS_URL = `/dev/providers/beaches/${JONES_BEACH_ID}`;

test('marine life', async ({ page }) => {
  await page.goto(SCREEN_URL);
  await expect(page.getByText('Harbor Seal')).toBeVisible();
  await captureScreen(page, 'marine-life');
});

test('marine life without reports', async ({ page, server }) => {
  await server.api.put(`${CONTROLS_URL}/marine-life`, { data: { thisMonthCount: 0, pastYearsCount: 0 } });
  await page.goto(SCREEN_URL);
  await expect(page.getByText('No reports this month')).toBeVisible();
  await captureScreen(page, 'marine-life-empty');
});

test('marine life failed', async ({ page, server }) => {
  await server.api.put('/dev/providers/faults/inaturalist', { data: { mode: '500' } });
  await page.goto(SCREEN_URL);
  await expect(page.getByText('Couldn’t load the species list')).toBeVisible();
  await captureScreen(page, 'marine-life-failed');
});

test('marine life loading', async ({ page }) => {
  await page.route(
    (url) => url.pathname.endsWith('/marine-life') && url.origin !== process.env.PREVIEW_URL,
    () => {},
  );
  await page.goto(SCREEN_URL);
  await expect(page.getByTestId('skeleton').first()).toBeVisible();
  await captureScreen(page, 'marine-life-loading');
});

test('marine life offline in the next month', async ({ page, setTime }) => {
  await page.goto(SCREEN_URL);
  await expect(page.getByText('Harbor Seal')).toBeVisible();
  await setAirplaneMode(page, true);
  await setTime('2027-08-02T16:00:00Z');
  await page.reload();
  await expect(page.getByText('Reported in July 2027')).toBeVisible();
  await captureScreen(page, 'marine-life-offline', { maxHeight: 0 });
});

test('marine life offline without a cache', async ({ page }) => {
  await setAirplaneMode(page, true);
  await page.goto(SCREEN_URL);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'marine-life-offline-empty');
});
