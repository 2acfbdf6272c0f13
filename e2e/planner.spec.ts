import { JONES_BEACH_ID, WAIKIKI_BEACH_ID } from './support/beaches';
import { expect, setAirplaneMode, test } from './support/fixtures';
import { CALM_HOURS, dragLimitTo, openPlanningScreen, overrideForecast } from './support/planning';
import { expectAccessible } from './support/screenshots';

/** The 9, 10 and 11 AM hours are exactly at 3 ft and 10 mph; the wind is 11 mph in all others. */
const MORNING_WINDOW = [
  { ...CALM_HOURS, waveHeightFt: 3, windMph: 11, gustMph: 15 },
  { start: '2027-07-17T09:00-04:00', end: '2027-07-17T12:00-04:00', windMph: 10 },
];

test('acceptance 6: with limits of 3 ft and 10 mph, Plan shows a window over hours 9 to 11', async ({
  page,
  server,
  setTime,
}) => {
  await setTime('2027-07-17T07:00-04:00');
  await overrideForecast(server, MORNING_WINDOW);
  await openPlanningScreen(page, 'plan');

  await dragLimitTo(page, 'Max wind', '10 mph');
  await page.mouse.up();

  await expect(page.getByRole('slider', { name: 'Max wave height' })).toHaveAttribute(
    'aria-valuetext',
    '3 ft',
  );
  await expect(page.getByRole('heading', { name: 'Today 9 AM–12 PM' })).toBeVisible();
  await expect(page.getByText('3 h fit', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('the strip follows a slider before it is released', async ({ page, server }) => {
  await overrideForecast(server, MORNING_WINDOW);
  await openPlanningScreen(page, 'plan');
  await expect(page.getByText('48 h fit')).toBeVisible();

  await dragLimitTo(page, 'Max wind', '10 mph');

  await expect(page.getByText('3 h fit', { exact: true })).toBeVisible();
});

test('tapping an hour shows why it does not fit', async ({ page, server }) => {
  await overrideForecast(server, [CALM_HOURS, { start: '2027-07-17T15:00-04:00', waveHeightFt: 3.1 }]);
  await openPlanningScreen(page, 'plan');

  await page.getByTestId('hour-chart').click({ position: { x: 171, y: 100 } });

  const detail = page.getByTestId('hour-detail');
  await expect(detail).toContainText('3 PM doesn’t fit');
  await expect(detail).toContainText('Waves are over your limit.');
  await expect(detail).toContainText('3.1 ft');
});

test('touching and holding the chart scrubs through the hours', async ({ page, server }) => {
  await overrideForecast(server, [CALM_HOURS]);
  await openPlanningScreen(page, 'plan');
  await page.getByTestId('hour-chart').hover({ position: { x: 41, y: 100 } });
  await page.mouse.down();
  await expect(page.getByTestId('hour-detail')).toContainText('10 AM fits');

  await page.getByTestId('hour-chart').hover({ position: { x: 119, y: 100 } });

  await expect(page.getByTestId('hour-detail')).toContainText('1 PM fits');
});

test('stepping to an hour outside the chart scrolls it into view', async ({ page }) => {
  await openPlanningScreen(page, 'plan');

  for (let stepCount = 0; stepCount < 15; stepCount++)
    await page.getByRole('button', { name: 'Next hour' }).click();

  await expect(page.getByTestId('hour-chart').getByText('Sun', { exact: true })).toBeInViewport();
});

test('a window carries the alert that overlaps it', async ({ page, server }) => {
  await overrideForecast(server, [CALM_HOURS]);
  await server.api.post(`/dev/providers/beaches/${JONES_BEACH_ID}/alerts`, {
    data: { event: 'Rip Current Statement' },
  });

  await openPlanningScreen(page, 'plan');

  await expect(page.getByTestId('next-window')).toContainText('Rip Current Statement');
});

test('a beach in another zone shows its own clock', async ({ page, server }) => {
  await server.api.put(`/dev/providers/beaches/${WAIKIKI_BEACH_ID}/forecast`, {
    data: [
      { ...CALM_HOURS, waveHeightFt: 6 },
      { start: '2027-07-17T09:00-10:00', end: '2027-07-17T11:00-10:00', waveHeightFt: 2 },
    ],
  });

  await openPlanningScreen(page, 'plan', WAIKIKI_BEACH_ID);

  await expect(page.getByRole('heading', { name: 'Today 9–11 AM HST' })).toBeVisible();
});

test('offline, past hours drop out of Plan', async ({ page, server, setTime }) => {
  await overrideForecast(server, [CALM_HOURS, { start: '2027-07-17T12:00-04:00', waveHeightFt: 5 }]);
  await openPlanningScreen(page, 'plan');
  await expect(page.getByRole('heading', { name: 'Now until 12 PM' })).toBeVisible();

  await setAirplaneMode(page, true);
  await setTime('2027-07-17T12:05-04:00');

  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'None in 48 h' })).toBeVisible();
});
