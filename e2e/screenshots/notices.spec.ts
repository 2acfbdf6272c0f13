import { JONES_BEACH_ID } from '../support/beaches';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const BEACH_URL = `/beaches/${JONES_BEACH_ID}`;
const CONTROLS_URL = `/dev/providers/beaches/${JONES_BEACH_ID}`;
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
