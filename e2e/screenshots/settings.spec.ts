import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

for (const [route, heading] of [
  ['settings', 'Settings'],
  ['credits', 'Data credits'],
  ['about', 'About'],
] as const) {
  test(route, async ({ page }) => {
    await page.goto(`/${route}`);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, route);
  });
}
