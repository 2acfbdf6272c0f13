import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { DevServer } from './devServer';

export type TestMember = { email: string; firstName: string };

const createdMembers: TestMember[] = [];

/** A worker's database outlives a test, so each member gets an address of their own. */
export function createMember(firstName = 'Ana'): TestMember {
  const member = { firstName, email: `${firstName.toLowerCase()}.${randomUUID().slice(0, 6)}@example.com` };
  createdMembers.push(member);
  return member;
}

export async function readCode(server: DevServer, email: string): Promise<string> {
  const response = await server.api.get('/dev/mailbox', { params: { recipient: email } });
  return (await response.json())[0].code;
}

/** Fills the open sign-in sheet as far as the code field. */
export async function requestCode(page: Page, server: DevServer, email: string) {
  await server.api.delete('/dev/rate-limits');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

/** Completes the open sign-in sheet. A new account is also asked for its first name. */
export async function completeSignIn(page: Page, server: DevServer, { email, firstName }: TestMember) {
  await requestCode(page, server, email);
  const verification = page.waitForResponse(
    (response) => response.url().endsWith('/auth/verify') && response.ok(),
  );
  await page.getByLabel('Code', { exact: true }).fill(await readCode(server, email));
  const { member } = await (await verification).json();
  if (member.firstName !== null) return;
  await page.getByLabel('First name', { exact: true }).fill(firstName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Signs in from Settings, and stays there once the first sync has finished. */
export async function signIn(page: Page, server: DevServer, member = createMember()) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign in', exact: true }).first().click();
  await completeSignIn(page, server, member);
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
}

/** Signs `member` in through the API alone, and returns the headers that authenticate them. */
export async function authenticate(server: DevServer, { email, firstName }: TestMember) {
  await server.api.delete('/dev/rate-limits');
  const { requestId } = await (await server.api.post('/auth/request-code', { data: { email } })).json();
  const code = await readCode(server, email);
  const { token } = await (await server.api.post('/auth/verify', { data: { requestId, code } })).json();
  const headers = { Authorization: `Bearer ${token}` };
  await server.api.patch('/me', { headers, data: { firstName } });
  return headers;
}

export async function postReport(
  server: DevServer,
  beachId: string,
  firstName: string,
  data: { visibilityFt: number; note?: string },
) {
  const headers = await authenticate(server, createMember(firstName));
  await server.api.post(`/beaches/${beachId}/visibility`, { headers, data });
}

/** Deletes the accounts of `createMember`, so that their public reports do not show in later tests. */
export async function deleteTestMembers(server: DevServer) {
  for (const member of createdMembers.splice(0)) {
    await server.api.delete('/me', { headers: await authenticate(server, member) });
  }
}
