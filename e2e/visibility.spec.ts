import type { Page } from '@playwright/test';

import { completeSignIn, createMember, deleteTestMembers, postReport, signIn } from './support/account';
import { getCard, JONES_BEACH_ID, openBeach, WAIKIKI_BEACH_ID } from './support/beaches';
import { expect, setAirplaneMode, test } from './support/fixtures';
import { expectAccessible } from './support/screenshots';

function getVisibilityCard(page: Page) {
  return getCard(page, 'Underwater visibility');
}

async function submitReport(page: Page, visibilityText: string) {
  await page.getByRole('button', { name: 'Report visibility' }).click();
  await page.getByLabel('Visibility (ft)').fill(visibilityText);
  await page.getByRole('button', { name: 'Post report' }).click();
}

test.afterEach(({ server }) => deleteTestMembers(server));

test('acceptance 10: a 30 ft report shows its first name and time, and is gone after the beach’s midnight', async ({
  page,
  server,
  openDevice,
  setTime,
}) => {
  const visitorDevice = await openDevice();
  await openBeach(visitorDevice, WAIKIKI_BEACH_ID);
  await signIn(page, server, createMember('Maya'));
  await openBeach(page, WAIKIKI_BEACH_ID);

  await submitReport(page, '30');

  await expect(getVisibilityCard(page)).toContainText(/30\sft.*Maya \(you\) · 3:4\d\sAM\sHST/);
  await expect(getVisibilityCard(visitorDevice)).toContainText(/30\sft.*Maya · 3:4\d\sAM\sHST/);

  await setTime('2027-07-18T09:55:00Z');
  await openBeach(visitorDevice, WAIKIKI_BEACH_ID);
  await expect(getVisibilityCard(visitorDevice)).toContainText('Maya');

  await setTime('2027-07-18T10:00:00Z');
  await expect(getVisibilityCard(page)).toContainText('Unreported');
  await expect(getVisibilityCard(visitorDevice)).toContainText('Unreported');
});

test('a visitor who taps Report signs in and arrives at the form', async ({ page, server }) => {
  await openBeach(page, JONES_BEACH_ID);

  await page.getByRole('button', { name: 'Report visibility' }).click();
  await completeSignIn(page, server, createMember());

  await expect(page.getByRole('button', { name: 'Post report' })).toBeVisible();
  await expectAccessible(page);
});

test('deleting a report does not lift the 30-minute limit', async ({ page, server }) => {
  await signIn(page, server);
  await openBeach(page, JONES_BEACH_ID);
  await submitReport(page, '12,5');
  await expect(getVisibilityCard(page)).toContainText(/12\.5\sft/);
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Delete your report' }).click();
  await expect(getVisibilityCard(page)).toContainText('Unreported');

  await submitReport(page, '15');

  await expect(page.getByText(/once every 30 minutes\. Try again in \d+ min/)).toBeVisible();
});

test('a flagged report stays hidden for that member, also offline after a restart', async ({
  page,
  server,
}) => {
  await postReport(server, JONES_BEACH_ID, 'Maya', { visibilityFt: 12 });
  await postReport(server, JONES_BEACH_ID, 'Spam', { visibilityFt: 100 });
  await signIn(page, server);
  await openBeach(page, JONES_BEACH_ID);
  await expectAccessible(page);

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Flag Spam’s report' }).click();
  await expect(getVisibilityCard(page)).not.toContainText('Spam');
  await openBeach(page, JONES_BEACH_ID);
  await setAirplaneMode(page, true);
  await page.reload();

  await expect(getVisibilityCard(page)).toContainText('Maya');
  await expect(getVisibilityCard(page)).not.toContainText('Spam');
  await expect(page.getByRole('button', { name: 'Report visibility' })).toBeDisabled();
});
