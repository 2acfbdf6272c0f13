import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/screenshots';

const NEAR_JONES_BEACH = { latitude: 40.612345, longitude: -73.507654 };
const POSITION_PATTERN = /40\.61|73\.507|latitude|longitude/;

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie]));
}

test('acceptance 1: a visitor finds Jones Beach and reads its conditions', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('jones');
  await expect(page.getByRole('heading', { name: /^\d+ beaches$/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Jones Beach, Wantagh, NY' }).click();

  await expect(page).toHaveURL(/\/beaches\/ny556753$/);
  await expect(page.getByText('Offshore waves — not breaking surf')).toBeVisible();
  await expect(page.getByText(/\d+\s?°F/).first()).toBeVisible();
  await expect(page.getByText(/\d+\s?mph/).first()).toBeVisible();
});

test('acceptance 2: Near me without permission shows the fallback and stores no position', async ({
  page,
  context,
}) => {
  await context.setGeolocation(NEAR_JONES_BEACH);
  await context.grantPermissions([]);
  await page.goto('/search');
  await page.getByRole('button', { name: 'Near me' }).click();

  await expect(page.getByText('Location off — search by name instead')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(POSITION_PATTERN);
  await expectAccessible(page);
});

test('Near me lists the nearest beaches, and neither stores nor sends the position', async ({
  page,
  context,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await context.setGeolocation(NEAR_JONES_BEACH);
  await context.grantPermissions(['geolocation']);
  await page.goto('/');
  await page.getByRole('button', { name: 'Near me' }).click();

  await expect(page.getByRole('button', { name: 'Jones Beach, Wantagh, NY, 1.4 mi' })).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(POSITION_PATTERN);
  expect(requests.join('\n')).not.toMatch(POSITION_PATTERN);
});

test('an opened beach is listed as recent after a restart', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('ypao');
  await page.getByRole('button', { name: 'Ypao Beach, Tumon, GU' }).click();
  await expect.poll(() => readDeviceStorage(page)).toMatch(/recentBeachIds\W+gu425480/);
  await page.goto('/search');

  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ypao Beach, Tumon, GU' })).toBeVisible();
});

test('a new query starts at the top of its results', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('searchbox').fill('florida');
  await page
    .getByRole('button', { name: /^Daytona Beach,/ })
    .first()
    .hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByRole('heading', { name: /^\d+ beaches$/ })).not.toBeInViewport();
  await page.getByRole('searchbox').fill('hawaii');

  await expect(page.getByRole('button', { name: /^Waikiki Beach, Honolulu/ })).toBeInViewport();
});
