import { createMember, readCode, requestCode, signIn } from '../support/account';
import { expect, setAirplaneMode, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('sign-in steps', async ({ page, server }) => {
  const { email } = createMember();
  await page.goto('/sign-in');
  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  await captureScreen(page, 'sign-in-email');

  await page.getByLabel('Email', { exact: true }).fill('ana@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureScreen(page, 'sign-in-email-error');

  await requestCode(page, server, email);
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('Code', { exact: true }).fill('0000 0000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await page.getByLabel('Code', { exact: true }).fill(await readCode(server, email));
  await expect(page.getByText('What should we call you?')).toBeVisible();
  await captureScreen(page, 'sign-in-first-name');
});

test('account and sync states', async ({ page, server }) => {
  await signIn(page, server);
  await captureScreen(page, 'settings-member');

  await page.getByRole('button', { name: /Manage account/ }).click();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: 'Change first name' }).click();
  await captureScreen(page, 'account-first-name');

  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${server.url}/me/limits*`, (route) => route.fulfill({ status: 500, headers }));
  await page.goto('/account');
  await expect(page.getByText('Couldn’t sync').last()).toBeVisible();
  await captureScreen(page, 'account-sync-failed');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'account-offline');

  await page.route(`${server.url}/me/limits*`, (route) => route.fulfill({ status: 401, headers }));
  await setAirplaneMode(page, false);
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'You’ve been signed out' })).toBeVisible();
  await captureScreen(page, 'settings-session-expired');
});

test('account with the longest name and a long email', async ({ page, server }) => {
  await signIn(page, server, {
    firstName: 'Kealohilaniokekaimalie Guadalupe Noelani',
    email: 'kealohilaniokekaimalie.guadalupe@ocean-swimmers.example.com',
  });
  await page.goto('/account');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureScreen(page, 'account-long-name');
});
