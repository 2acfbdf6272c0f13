import { expect, type Page } from '@playwright/test';

import type { DevServer } from './devServer';

/** Answers the stand-in for the system's next permission prompt. */
export function answerPermissionPrompt(page: Page, answer: 'accept' | 'dismiss') {
  page.once('dialog', (dialog) => dialog[answer]());
}

export async function openAlertSheet(page: Page, beachId: string) {
  await page.goto(`/morning-alert/${beachId}`);
  await expect(page.getByText(/^(Today|Tomorrow)’s forecast$/)).toBeVisible();
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
}

function waitForWrite(page: Page, path: string) {
  return page.waitForResponse(
    (response) => response.url().endsWith(path) && response.request().method() === 'PUT' && response.ok(),
  );
}

/** Switches on the open sheet's alert, allows notifications, and waits until the server knows of both. */
export async function enableAlert(page: Page) {
  const writes = [waitForWrite(page, '/me/saved-beaches'), waitForWrite(page, '/me/push-tokens')];
  answerPermissionPrompt(page, 'accept');
  await page.getByRole('switch', { name: 'Alert me' }).click();
  await Promise.all(writes);
}

export async function readPushToken(page: Page) {
  return (await page.evaluate(() => localStorage.getItem('dev.pushToken')))!;
}

/** Runs the alert job at `time`, and returns every push that `token` has received so far. */
export async function runAlertJobAt(server: DevServer, time: string, token: string) {
  await server.api.put('/dev/clock', { data: { now: time } });
  await server.api.post('/dev/morning-alerts/run');
  const response = await server.api.get('/dev/pushes', { params: { token } });
  return (await response.json()) as { title: string; body: string }[];
}
