import { expect, type Page } from '@playwright/test';

export const JONES_BEACH_ID = 'ny556753';
export const OAK_STREET_BEACH_ID = 'il296528';
export const WAIKIKI_BEACH_ID = 'hi244505';

export function getCard(page: Page, title: string) {
  return page.getByRole('group', { name: title, exact: true });
}

/** Opens Jones Beach with a reply that the screen cannot render, which the app then stores. */
export async function crashBeachScreen(page: Page) {
  await page.route('**/conditions', (route) => route.fulfill({ json: { readings: 0 } }), { times: 1 });
  await page.goto(`/beaches/${JONES_BEACH_ID}`);
  await expect(page.getByText('Something went wrong')).toBeVisible();
}

/** Opens a beach by its link, and waits until every card has loaded or failed. */
export async function openBeach(page: Page, beachId: string) {
  await page.goto(`/beaches/${beachId}`);
  await expect(getCard(page, 'Water')).toBeVisible();
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
}
