import { JONES_BEACH_ID, OAK_STREET_BEACH_ID } from './support/beaches';
import { expect, setAirplaneMode, test } from './support/fixtures';
import { expectAccessible } from './support/screenshots';

const BEACH_URL = `/beaches/${JONES_BEACH_ID}`;
const CONTROLS_URL = `/dev/providers/beaches/${JONES_BEACH_ID}`;

test('acceptance 11: an active weather alert shows its text above the readings cards', async ({
  page,
  server,
}) => {
  const description = 'Breaking waves of 9 feet along the whole shore.';
  await server.api.post(`${CONTROLS_URL}/alerts`, { data: { event: 'High Surf Advisory', description } });

  await page.goto(BEACH_URL);

  const alertText = page.getByText(description);
  const firstReading = page.getByText('°F').first();
  await expect(alertText).toBeInViewport();
  await expect(firstReading).toBeVisible();
  expect((await alertText.boundingBox())!.y).toBeLessThan((await firstReading.boundingBox())!.y);
});

test('an expanded alert and the rip current sheet are accessible', async ({ page, server }) => {
  await server.api.post(`${CONTROLS_URL}/alerts`, { data: { severity: 'Severe' } });
  await server.api.put(`${CONTROLS_URL}/rip-risk`, { data: { level: 'High' } });
  await page.goto(BEACH_URL);

  await page.getByRole('button', { name: /Rip Current Statement/ }).click();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Rip current risk/ }).click();
  await expect(page.getByText('In the forecasters’ words')).toBeVisible();
  await expectAccessible(page);
});

for (const [standIn, failureText] of [
  ['nws-alerts', 'Couldn’t check for alerts'],
  ['nws-products', 'Couldn’t check'],
  ['epa', 'Couldn’t check'],
  ['inaturalist', 'Couldn’t load marine life.'],
] as const) {
  test(`when ${standIn} fails, that part says so and the readings load`, async ({ page, server }) => {
    await server.api.put(`/dev/providers/faults/${standIn}`, { data: { mode: 'html' } });

    await page.goto(BEACH_URL);

    await expect(page.getByText(failureText, { exact: true })).toBeVisible();
    await expect(page.getByText('°F').first()).toBeVisible();
  });
}

test('in airplane mode an ended alert is gone and no all-clear replaces it', async ({
  page,
  server,
  setTime,
}) => {
  await server.api.post(`${CONTROLS_URL}/alerts`, { data: { durationHours: 1 } });
  await page.goto(BEACH_URL);
  await expect(page.getByTestId('alert-card')).toBeVisible();

  await setAirplaneMode(page, true);
  await setTime('2027-07-17T16:00:00Z');
  await page.reload();

  await expect(page.getByText(/Last checked 2 h ago/)).toBeVisible();
  await expect(page.getByTestId('alert-card')).toBeHidden();
  await expect(page.getByText('No active alerts')).toBeHidden();
});

test('marine life lists regional species with credited photos', async ({ page }) => {
  await page.goto(`/beaches/${OAK_STREET_BEACH_ID}`);

  await page.getByRole('button', { name: 'See all marine life' }).click();

  const species = page.getByRole('link', { name: /Yellow Perch/ });
  await expect(species).toContainText('Sample photographer, some rights reserved (CC BY)');
  await expect(species.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expectAccessible(page);
});
