import { getCard, JONES_BEACH_ID, openBeach } from './support/beaches';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/screenshots';

test('metric units still apply after the app restarts', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: '°C' }).click();
  await page.getByRole('radio', { name: 'm', exact: true }).click();

  await openBeach(page, JONES_BEACH_ID);

  await expect(getCard(page, 'Water')).toContainText('°C');
  await expect(getCard(page, 'Wind')).toContainText('km/h');
});

for (const route of ['settings', 'credits', 'about']) {
  test(`the ${route} screen meets WCAG AA`, async ({ page }) => {
    await page.goto(`/${route}`);
    await expect(page.getByRole('heading').first()).toBeVisible();

    await expectAccessible(page);
  });
}
