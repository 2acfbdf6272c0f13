import type { Locator, Page } from '@playwright/test';

import { JONES_BEACH_ID, OAK_STREET_BEACH_ID, openBeach, WAIKIKI_BEACH_ID } from './support/beaches';
import { expect, test } from './support/fixtures';
import { getSavedRow, setFitRanges, storeSavedBeaches } from './support/savedBeaches';
import { expectAccessible } from './support/screenshots';
import { getAllBeaches } from '../src/catalog/beaches';

const BEACH_IDS = [JONES_BEACH_ID, OAK_STREET_BEACH_ID, WAIKIKI_BEACH_ID];

type Offset = { x: number; y: number };

async function openSaved(page: Page) {
  await storeSavedBeaches(page, BEACH_IDS);
  await page.goto('/');
  await expect(page.getByTestId('row-sources')).toHaveCount(BEACH_IDS.length);
}

/** Touches the center of `target`, holds for `holdMs`, moves by `offset` and lifts. */
async function dragByTouch(page: Page, target: Locator, offset: Offset, holdMs = 0) {
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const getPoints = (progress: number) => [
    { x: x + width / 2 + offset.x * progress, y: y + height / 2 + offset.y * progress },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
  await page.clock.runFor(holdMs);
  for (let step = 1; step <= 10; step += 1) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getPoints(step / 10) });
    await page.clock.runFor(50);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The rows from top to bottom. The sortable list positions them independently of document order. */
function listRowIds(page: Page) {
  return page
    .getByTestId(/^saved-beach-/)
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((row) => row.dataset.testid?.replace('saved-beach-', '')),
    );
}

test('a beach saved on its screen is listed with its values and window', async ({ page, server }) => {
  await setFitRanges(server, JONES_BEACH_ID, [['2027-07-17T13:00Z', '2027-07-17T17:00Z']]);
  await openBeach(page, JONES_BEACH_ID);

  await page.getByRole('button', { name: 'Save beach' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  const row = getSavedRow(page, JONES_BEACH_ID);
  await expect(row).toContainText(/Water\d+\s°F.*agoWaves1\.6\sft.*ago/);
  await expect(row).toContainText('Fits now until 1 PM');
  await expect(page.getByTestId('next-window')).toContainText('Now until 1 PM');
  await expectAccessible(page);
});

test('holding and dragging a row reorders the list for the next launch', async ({ page }) => {
  const expectedIds = [OAK_STREET_BEACH_ID, JONES_BEACH_ID, WAIKIKI_BEACH_ID];
  await openSaved(page);

  await dragByTouch(page, getSavedRow(page, JONES_BEACH_ID), { x: 0, y: 220 }, 600);
  await expect.poll(() => listRowIds(page)).toEqual(expectedIds);
  await page.reload();

  await expect.poll(() => listRowIds(page)).toEqual(expectedIds);
});

test('swiping a row removes it, and Undo brings it back', async ({ page }) => {
  await openSaved(page);

  await dragByTouch(page, getSavedRow(page, JONES_BEACH_ID), { x: -180, y: 0 });
  await expect(getSavedRow(page, JONES_BEACH_ID)).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => listRowIds(page)).toEqual(BEACH_IDS);
});

test('a handle on the edit screen reorders the list', async ({ page }) => {
  await openSaved(page);
  await page.getByRole('button', { name: 'Edit saved beaches' }).click();
  await expectAccessible(page);

  await dragByTouch(page, page.getByTestId(`drag-handle-${WAIKIKI_BEACH_ID}`), { x: 0, y: -150 }, 100);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect.poll(() => listRowIds(page)).toEqual([WAIKIKI_BEACH_ID, JONES_BEACH_ID, OAK_STREET_BEACH_ID]);
});

test('scrolling reaches the last of 100 saved beaches', async ({ page }) => {
  test.slow();
  const beachIds = getAllBeaches()
    .slice(0, 100)
    .map(({ id }) => id);
  await storeSavedBeaches(page, beachIds);
  await page.goto('/');

  await expect(async () => {
    await page.getByTestId('saved-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getSavedRow(page, beachIds[99]!)).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [100] });

  // A hundred uncached beaches queue behind the providers' rate limits.
  await expect(getSavedRow(page, beachIds[99]!)).toContainText(/°F|Not known/, { timeout: 90_000 });
});

test('two chosen beaches are compared side by side', async ({ page }) => {
  await openSaved(page);

  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('checkbox', { name: /Waikiki/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Compare 2 beaches' }).click();

  await expect(page.getByRole('group', { name: /^Jones Beach.*: (High|Low), / })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Oak Street.*: No tides/ })).toBeVisible();
  await expectAccessible(page);
});

test('on a Wednesday, two beaches are compared for Saturday', async ({ page, server, setTime }) => {
  await setTime('2027-07-21T19:00-04:00');
  await setFitRanges(server, JONES_BEACH_ID, []);
  await setFitRanges(server, OAK_STREET_BEACH_ID, [['2027-07-24T10:00-05:00', '2027-07-24T14:00-05:00']]);
  await page.goto(`/compare?beachIds=${JONES_BEACH_ID},${OAK_STREET_BEACH_ID}`);

  await page.getByRole('radio', { name: 'Sat' }).click();

  await expect(page.getByRole('group', { name: 'Oak Street Beach: 4 h, 10 AM–2 PM CDT' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Jones Beach: None' })).toBeVisible();
  await expectAccessible(page);
});

test('a swipe that springs back neither removes the row nor opens its beach', async ({ page }) => {
  await openSaved(page);
  const row = getSavedRow(page, JONES_BEACH_ID);
  const { x, y } = (await row.boundingBox())!;

  await page.mouse.move(x + 200, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 160, y + 40, { steps: 8 });
  await page.mouse.up();

  await expect.poll(async () => (await row.boundingBox())?.x).toBe(x);
  await expect(page).toHaveURL('/');
});
