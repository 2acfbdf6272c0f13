import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const ONE_SCREEN = { maxHeight: 0 };

test('search by name', async ({ page }) => {
  await page.goto('/search');
  await expect(page.getByText('Well-known beaches')).toBeVisible();
  await captureScreen(page, 'search-suggestions', ONE_SCREEN);

  await page.getByRole('searchbox').fill('outer banks');
  await expect(page.getByText('Nags Head Beach')).toBeVisible();
  await captureScreen(page, 'search-results', ONE_SCREEN);

  await page.getByRole('searchbox').fill('state recreation');
  await expect(page.getByText(/State Recreation/).first()).toBeVisible();
  await captureScreen(page, 'search-long-names', ONE_SCREEN);

  await page.getByRole('searchbox').fill('copacabana');
  await expect(page.getByText('No beaches found')).toBeVisible();
  await captureScreen(page, 'search-no-results', ONE_SCREEN);
});

test('recent beaches', async ({ page }) => {
  await page.goto('/search');
  for (const name of ['Waikiki Beach', 'Jones Beach']) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name }).first().click();
    await expect(page.getByText('Offshore waves — not breaking surf')).toBeVisible();
    await page.goBack();
  }
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await captureScreen(page, 'search-recent', ONE_SCREEN);
});

test('Near me with a position', async ({ page, context }) => {
  await context.setGeolocation({ latitude: 32.83, longitude: -117.24 });
  await context.grantPermissions(['geolocation']);
  await page.goto('/search?nearMe=1');
  await expect(page.getByText('Nearest beaches')).toBeVisible();
  await captureScreen(page, 'search-near-me');
});

test('Near me without permission', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/search?nearMe=1');
  await expect(page.getByText('Location off — search by name instead')).toBeVisible();
  await captureScreen(page, 'search-near-me-denied', ONE_SCREEN);
});

test('Near me with a slow fix', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await page.goto('/search?nearMe=1');
  await expect(page.getByText('Finding your location…')).toBeVisible();
  await captureScreen(page, 'search-near-me-locating', ONE_SCREEN);

  await page.clock.fastForward('00:15');
  await expect(page.getByText('Finding you took too long')).toBeVisible();
  await captureScreen(page, 'search-near-me-timeout', ONE_SCREEN);
});
