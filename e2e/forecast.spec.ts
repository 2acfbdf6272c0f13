import { JONES_BEACH_ID, OAK_STREET_BEACH_ID } from './support/beaches';
import { expect, test } from './support/fixtures';
import { CALM_HOURS, openPlanningScreen, overrideForecast } from './support/planning';
import { expectAccessible } from './support/screenshots';

const FAILED_TIDE_DAYS_URL = `/dev/providers/beaches/${JONES_BEACH_ID}/failed-tide-days`;

test('acceptance 7: Retry fills in the tides of day 4 and leaves the other days unchanged', async ({
  page,
  server,
}) => {
  await server.api.put(`${FAILED_TIDE_DAYS_URL}/2027-07-20`);
  await openPlanningScreen(page, 'forecast');
  const fourthDay = page.getByTestId('day-2027-07-20');
  const otherDays = page.getByTestId(/^day-(?!2027-07-20)/);
  await expect(fourthDay).toContainText('Tides missing for this day — Retry');
  await expect(otherDays.filter({ has: page.getByRole('img', { name: /^High tide/ }) })).toHaveCount(6);
  const otherDayTexts = await otherDays.allTextContents();
  await expectAccessible(page);
  await server.api.delete(FAILED_TIDE_DAYS_URL);
  const tideQueries: string[] = [];
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname.endsWith('/tides')) tideQueries.push(search);
  });

  await fourthDay.getByRole('button', { name: 'Retry' }).click();

  await expect(fourthDay.getByRole('img', { name: /^High tide/ }).first()).toBeVisible();
  await expect(page.getByText('Tides missing')).toHaveCount(0);
  expect(await otherDays.allTextContents()).toEqual(otherDayTexts);
  expect(tideQueries).toEqual(['?date=2027-07-20']);
});

test('a Great Lakes forecast has seven days and no tides', async ({ page }) => {
  await openPlanningScreen(page, 'forecast', OAK_STREET_BEACH_ID);

  await expect(page.getByTestId(/^day-/)).toHaveCount(7);
  await expect(page.getByText(/tide/i).filter({ visible: true })).toHaveCount(0);
});

test('a Great Lakes forecast shows the latest water temperature once', async ({ page }) => {
  await openPlanningScreen(page, 'forecast', OAK_STREET_BEACH_ID);

  await expect(page.getByTestId('current-water')).toContainText(/\d+\s°F/);
  await expect(page.getByText(/not known/i).filter({ visible: true })).toHaveCount(0);
});

test('the day on which daylight saving ends has 25 hours', async ({ page, setTime }) => {
  await setTime('2027-11-06T09:00-04:00');
  await openPlanningScreen(page, 'forecast');

  await page.getByRole('button', { name: /^Tomorrow/ }).click();

  await expect(page.getByTestId('hour-row')).toHaveCount(25);
});

test('Your week follows limits that are edited in the sheet', async ({ page, server }) => {
  await overrideForecast(server, [{ ...CALM_HOURS, waveHeightFt: 2.5 }]);
  await openPlanningScreen(page, 'forecast');
  await page.getByRole('radio', { name: 'Your week' }).click();
  await expect(page.getByTestId('window-row').first()).toContainText('9–11 AM');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Edit limits' }).click();
  await page.getByRole('radio', { name: 'Snorkel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText('Your wave limit rules out all 159 hours.')).toBeVisible();
});
