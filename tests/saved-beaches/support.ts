import { act, screen, within } from 'expo-router/testing-library';

import { saveBeach } from '@/preferences/actions';
import { renderApp } from '@/tests/support/renderApp';

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Opens `url` with `beachIds` saved, and lets the first batch of summaries arrive. */
export async function renderWithSaved(
  beachIds: string[],
  url = '/',
  options?: Parameters<typeof renderApp>[1],
) {
  beachIds.forEach((beachId) => saveBeach(beachId));
  const app = await renderApp(url, options);
  await advanceTime(100);
  return app;
}

export function getRow(beachId: string) {
  return within(screen.getByTestId(`saved-beach-${beachId}`));
}
