import { crashBeachScreen } from '../support/beaches';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('link to an unknown page', async ({ page }) => {
  await page.goto('/no-such-page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen(page, 'not-found-page');
});

test('crash', async ({ page }) => {
  await crashBeachScreen(page);
  await captureScreen(page, 'crash');
});
