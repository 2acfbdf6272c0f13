import { act } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';

import { startSession } from '@/account/session';
import type { Member } from '@/account/store';

import { FakeAccountServer } from './FakeAccountServer';
import { advanceTime } from './interactions';
import { mockServer, renderApp } from './renderApp';

// The preset's mock of the native module returns undefined.
jest.spyOn(jest.requireActual('expo-crypto'), 'randomUUID').mockImplementation(() => randomUUID());

export const ANA: Member = { id: 'member-ana', email: 'ana@example.com', firstName: 'Ana' };
export const BEN: Member = { id: 'member-ben', email: 'ben@example.com', firstName: 'Ben' };

export const DOCUMENT_PATH_PATTERN = /^\/me\/(saved-beaches|limits|settings)$/;

export function createCredentials(member: Member) {
  return { token: `token-${member.id}`, member };
}

/** Answers the document routes from `account`, and returns it. */
export function mockAccountServer(account = new FakeAccountServer()) {
  mockServer
    .onGet(DOCUMENT_PATH_PATTERN)
    .reply(({ url, params }) => account.readDocument(url!, params.deviceId));
  mockServer
    .onPut(DOCUMENT_PATH_PATTERN)
    .reply(({ url, data }) => account.writeDocument(url!, JSON.parse(data)));
  return account;
}

/** Starts a session without the sign-in sheet. */
export async function signInAs(member: Member) {
  await act(async () => startSession('https://api.seaward.test', createCredentials(member)));
  await advanceTime();
}

/** Renders the app at `url` and signs in as ANA, whose documents `account` holds. */
export async function renderAppAsMember(...parameters: Parameters<typeof renderApp>) {
  const account = mockAccountServer();
  const result = await renderApp(...parameters);
  await signInAs(ANA);
  return { ...result, account };
}
