import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const BEACH_URL = '/beaches/ny556753';
const CONTROLS_URL = '/dev/providers/beaches/ny556753';
const TOP_OF_SCREEN = { maxHeight: 844 };

test('one alert and a high risk', async ({ page, server }) => {
  await server.api.post(`${CONTROLS_URL}/alerts`, { data: {} });
  const subAreas = { 'East of the inlet': 'High', 'West of the inlet': 'Moderate' };
  await server.api.put(`${CONTROLS_URL}/rip-risk`, { data: { level: 'Low', subAreas } });
  await page.goto(BEACH_URL);
  await expect(page.getByTestId('alert-card')).toBeVisible();
  await captureScreen(page, 'notices-alert', TOP_OF_SCREEN);

  await page.getByRole('button', { name: /Rip Current Statement/ }).click();
  await captureScreen(page, 'notices-alert-expanded', TOP_OF_SCREEN);

  await page.getByRole('button', { name: /Rip current risk/ }).click();
  await expect(page.getByText('East of the inlet')).toBeVisible();
  await captureScreen(page, 'notices-rip-current-sheet');
});

test('five alerts', async ({ page, server }) => {
  for (const data of [
    {
      event: 'Tropical Storm Warning',
      severity: 'Severe',
      description: 'Winds of 45 mph with higher gusts.',
    },
    { event: 'High Surf Advisory', description: 'Breaking waves of 9 to 12 feet.', startsInHours: 20 },
    { event: 'Rip Current Statement', startsInHours: 21 },
    { event: 'Coastal Flood Advisory', severity: 'Minor' },
    { event: 'Small Craft Advisory', severity: 'Minor' },
  ]) {
    await server.api.post(`${CONTROLS_URL}/alerts`, { data });
  }
  await page.goto(BEACH_URL);
  await expect(page.getByText('3 more alerts')).toBeVisible();
  await captureScreen(page, 'notices-five-alerts', TOP_OF_SCREEN);
});

test('none issued', async ({ page, server }) => {
  await server.api.put(`${CONTROLS_URL}/rip-risk`, { data: { level: null } });
  await page.goto(BEACH_URL);
  await expect(page.getByText('None issued')).toBeVisible();
  await captureScreen(page, 'notices-none', TOP_OF_SCREEN);
});

test('could not check', async ({ page, server }) => {
  for (const standIn of ['nws-points', 'epa']) {
    await server.api.put(`/dev/providers/faults/${standIn}`, { data: { mode: '500' } });
  }
  await page.goto(BEACH_URL);
  await expect(page.getByText('Couldn’t check for alerts')).toBeVisible();
  await captureScreen(page, 'notices-failed', TOP_OF_SCREEN);
});

test('marine life card', async ({ page }) => {
  await page.goto('/beaches/hi244505');
  await expect(page.getByText('Green Sea Turtle')).toBeVisible();
  await captureScreen(page, 'marine-life-card');
});

test('marine life', async ({ page }) => {
  await page.goto(`${BEACH_URL}/marine-life`);
  await expect(page.getByText('Harbor Seal')).toBeVisible();
  await captureScreen(page, 'marine-life');
});

test('marine life without reports', async ({ page, server }) => {
  await server.api.put(`${CONTROLS_URL}/marine-life`, { data: { thisMonthCount: 0, pastYearsCount: 0 } });
  await page.goto(`${BEACH_URL}/marine-life`);
  await expect(page.getByText('No reports this month')).toBeVisible();
  await captureScreen(page, 'marine-life-empty');
});

test('marine life failed', async ({ page, server }) => {
  await server.api.put('/dev/providers/faults/inaturalist', { data: { mode: '500' } });
  await page.goto(`${BEACH_URL}/marine-life`);
  await expect(page.getByText('Couldn’t load marine life')).toBeVisible();
  await captureScreen(page, 'marine-life-failed');
});

test('marine life loading', async ({ page }) => {
  await page.route(
    (url) => url.pathname.endsWith('/marine-life') && url.origin !== process.env.PREVIEW_URL,
    () => {},
  );
  await page.goto(`${BEACH_URL}/marine-life`);
  await expect(page.getByTestId('skeleton').first()).toBeVisible();
  await captureScreen(page, 'marine-life-loading');
});
