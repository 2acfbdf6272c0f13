import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { saveBeach, updateAlert } from '@/preferences/actions';
import { serveSummaries } from '@/tests/summaries/replies';
import { renderAppAsMember } from '@/tests/support/account';
import { advanceTime } from '@/tests/support/interactions';
import { mockServer } from '@/tests/support/renderApp';

import { createFakeNotifications } from './fakeNotifications';

export const JONES_BEACH_ID = 'ny556753';
export const WAIKIKI_BEACH_ID = 'hi244505';
export const SHEET_URL = `/morning-alert/${JONES_BEACH_ID}`;

beforeEach(() => {
  mockServer.onGet('/morning-alerts').reply(200, { isAvailable: true });
  mockServer.onPut('/me/push-tokens').reply(204);
  mockServer.onDelete('/me/push-tokens').reply(204);
  serveSummaries();
});

/** Renders `url` for a member whose alert at Jones Beach is on. */
export async function renderWithAlert(url: string, notifications = createFakeNotifications('granted')) {
  const result = await renderAppAsMember(url, { notifications });
  act(() => {
    saveBeach(JONES_BEACH_ID);
    updateAlert(JONES_BEACH_ID, { alertEnabled: true });
  });
  await advanceTime();
  return { ...result, notifications };
}

export async function setSwitch(label: string | RegExp, value: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
}

export async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime();
}

export function listRegistrations() {
  return mockServer.history.put.filter(({ url }) => url === '/me/push-tokens');
}

export function listRegisteredTokens(): string[] {
  return listRegistrations().map(({ data }) => JSON.parse(data).token);
}
