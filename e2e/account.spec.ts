import type { Page } from '@playwright/test';

import { authenticate, completeSignIn, createMember, readCode, requestCode, signIn } from './support/account';
import { JONES_BEACH_ID, OAK_STREET_BEACH_ID, WAIKIKI_BEACH_ID } from './support/beaches';
import { expect, setAirplaneMode, test } from './support/fixtures';
import { getSavedRow, storeSavedBeaches } from './support/savedBeaches';
import { expectAccessible } from './support/screenshots';

async function saveBeach(page: Page, beachId: string) {
  await page.goto(`/beaches/${beachId}`);
  await page.getByRole('button', { name: 'Save beach' }).click();
}

async function expectSynced(page: Page) {
  await page.goto('/settings');
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
}

async function confirmAccountAction(page: Page, name: string) {
  await page.goto('/account');
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name }).click();
}

test('acceptance 8: a beach saved on one device appears after signing in on another', async ({
  page,
  server,
  openDevice,
}) => {
  const member = createMember();
  await signIn(page, server, member);
  await saveBeach(page, JONES_BEACH_ID);
  await expectSynced(page);

  const secondDevice = await openDevice();
  await signIn(secondDevice, server, member);
  await secondDevice.goto('/');

  await expect(getSavedRow(secondDevice, JONES_BEACH_ID)).toBeVisible();
});

test('a change appears live on the member’s other open device', async ({ page, server, openDevice }) => {
  const member = createMember();
  const secondDevice = await openDevice();
  await signIn(page, server, member);
  await signIn(secondDevice, server, member);
  await secondDevice.goto('/');

  await saveBeach(page, JONES_BEACH_ID);

  await expect(getSavedRow(secondDevice, JONES_BEACH_ID)).toBeVisible();
});

test('the first sign-in merges a visitor’s beaches without duplicates', async ({
  page,
  server,
  openDevice,
}) => {
  const member = createMember();
  const secondDevice = await openDevice();
  await storeSavedBeaches(page, [JONES_BEACH_ID, WAIKIKI_BEACH_ID]);
  await storeSavedBeaches(secondDevice, [OAK_STREET_BEACH_ID, JONES_BEACH_ID]);

  await signIn(page, server, member);
  await signIn(secondDevice, server, member);

  const response = await server.api.get('/me/saved-beaches', { headers: await authenticate(server, member) });
  expect((await response.json()).value).toMatchObject(
    [JONES_BEACH_ID, WAIKIKI_BEACH_ID, OAK_STREET_BEACH_ID].map((beachId) => ({ beachId })),
  );
});

test('two devices that edit offline and restart both keep their edits', async ({
  page,
  server,
  openDevice,
}) => {
  const member = createMember();
  const secondDevice = await openDevice();
  const devices = [page, secondDevice];
  for (const device of devices) {
    await signIn(device, server, member);
    await setAirplaneMode(device, true);
  }
  await saveBeach(page, JONES_BEACH_ID);
  await saveBeach(secondDevice, WAIKIKI_BEACH_ID);

  for (const device of devices) {
    await device.goto('/');
    await setAirplaneMode(device, false);
  }

  for (const device of devices) {
    await expect(getSavedRow(device, JONES_BEACH_ID)).toBeVisible();
    await expect(getSavedRow(device, WAIKIKI_BEACH_ID)).toBeVisible();
  }
});

test('a wrong code is explained, and the right one still works', async ({ page, server }) => {
  const { email } = createMember();
  await page.goto('/sign-in');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await requestCode(page, server, ` ${email.toUpperCase()} `);
  const code = await readCode(server, email);

  await page.getByLabel('Code', { exact: true }).fill(code === '00000000' ? '11111111' : '00000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Code', { exact: true }).fill(`${code.slice(0, 4)} ${code.slice(4)}`);

  await expect(page.getByText('What should we call you?')).toBeVisible();
});

test('a sign-out made offline clears the device and reaches the server later', async ({ page, server }) => {
  await storeSavedBeaches(page, [JONES_BEACH_ID]);
  await signIn(page, server);
  await setAirplaneMode(page, true);

  await confirmAccountAction(page, 'Sign out');
  await expect(page.getByText('No saved beaches yet')).toBeVisible();
  const revocation = page.waitForResponse(
    (response) => response.url().endsWith('/auth/sign-out') && response.status() === 204,
  );
  await setAirplaneMode(page, false);

  await revocation;
});

test('deleting the account signs the other device out, and a new account starts empty', async ({
  page,
  server,
  openDevice,
}) => {
  const member = createMember();
  const secondDevice = await openDevice();
  await storeSavedBeaches(page, [JONES_BEACH_ID]);
  await signIn(page, server, member);
  await signIn(secondDevice, server, member);

  await confirmAccountAction(page, 'Delete account');
  await expect(page.getByText('No saved beaches yet')).toBeVisible();
  await expect(secondDevice.getByRole('heading', { name: 'You’ve been signed out' })).toBeVisible();
  await secondDevice.goto('/sign-in');
  await completeSignIn(secondDevice, server, member);

  await expect(secondDevice.getByText('No saved beaches yet')).toBeVisible();
});

test('the account screen is accessible', async ({ page, server }) => {
  await signIn(page, server);

  await page.goto('/account');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();

  await expectAccessible(page);
});
