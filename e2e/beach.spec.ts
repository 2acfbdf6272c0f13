import { readFileSync } from 'node:fs';

import {
  crashBeachScreen,
  getCard,
  JONES_BEACH_ID,
  OAK_STREET_BEACH_ID,
  openBeach,
  WAIKIKI_BEACH_ID,
} from './support/beaches';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/screenshots';

const beaches: { id: string; shoreNormalDeg: number }[] = JSON.parse(
  readFileSync('server/seaward/catalog/beaches.json', 'utf8'),
);

test('acceptance 3: a close buoy that reported an hour ago gives an observed water temperature', async ({
  page,
  server,
}) => {
  await server.api.put(`/dev/providers/beaches/${WAIKIKI_BEACH_ID}/buoys`, {
    data: { ageMinutes: 61, waterTempC: 25 },
  });

  await openBeach(page, WAIKIKI_BEACH_ID);

  const waterCard = getCard(page, 'Water');
  await expect(waterCard).toContainText('77 °F');
  await expect(waterCard).toContainText(/NOAA NDBC, .+\smi away · 1\sh\sago/);
  await expect(waterCard).toContainText('Observed');
});

test('acceptance 4: a Great Lakes beach has no tide card, and its waves are labeled as not breaking surf', async ({
  page,
}) => {
  await openBeach(page, OAK_STREET_BEACH_ID);

  await expect(getCard(page, 'Offshore waves — not breaking surf')).toContainText(/\d\.\d\sft/);
  await expect(getCard(page, 'Tide')).toHaveCount(0);
});

test('acceptance 5: wind from 270° at a beach that faces 270° is tagged onshore', async ({
  page,
  server,
}) => {
  const beach = beaches.find(({ shoreNormalDeg }) => shoreNormalDeg === 270)!;
  await server.api.put(`/dev/providers/beaches/${beach.id}/forecast`, { data: [{ windDirectionDeg: 270 }] });

  await openBeach(page, beach.id);

  await expect(getCard(page, 'Wind').getByText('Onshore')).toBeVisible();
});

test('the backup forecast is labeled when the primary model fails', async ({ page, server }) => {
  await server.api.put('/dev/providers/faults/open-meteo-weather', { data: { mode: '500' } });

  await openBeach(page, JONES_BEACH_ID);

  await expect(getCard(page, 'Wind')).toContainText('National Weather Service (backup)');
});

test('dragging across the tide chart reads the height at another time', async ({ page }) => {
  await openBeach(page, JONES_BEACH_ID);
  const chart = page.getByRole('slider', { name: 'Tide chart' });
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width } = (await chart.boundingBox())!;

  await page.mouse.move(x + width / 4, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 60, { steps: 8 });

  await expect(getCard(page, 'Tide')).toContainText(/ft at 2:[345]0 PM/);
});

test('Try again recovers from a stored reply that crashes the screen', async ({ page }) => {
  await crashBeachScreen(page);

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Something went wrong')).toBeHidden();

  await openBeach(page, JONES_BEACH_ID);
  await expect(getCard(page, 'Water')).toContainText('°F');
});

test('the Beach screen meets WCAG AA', async ({ page }) => {
  await openBeach(page, JONES_BEACH_ID);

  await expectAccessible(page);
});
