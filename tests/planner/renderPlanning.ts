import { screen } from 'expo-router/testing-library';

import type { Schemas } from '@/api/types';
import { createNotices } from '@/tests/notices/replies';
import { mockServer, renderApp } from '@/tests/support/renderApp';
import { createForecast, createTides, JONES_BEACH_ID } from '@/tests/support/replies';

type Replies = {
  forecast?: Schemas['Forecast'];
  /** Null fails the request. */
  tides?: Schemas['Tides'] | null;
  notices?: Schemas['BeachNotices'] | null;
  now?: number;
};

/** A forecast whose hours fit the default limits only at the given indexes, counted from today's midnight. */
export function createForecastWithFitHours(...indexes: number[]) {
  return createForecast((index) => ({ waveHeightFt: indexes.includes(index) ? 2 : 3.1 }));
}

/** Renders Plan, Forecast or Your week at Jones Beach, and waits for the forecast. */
export async function renderPlanning(
  screenName: 'plan' | 'forecast' | 'week',
  { forecast = createForecast(), tides = createTides(), notices = createNotices(), now }: Replies = {},
) {
  for (const [resource, reply] of Object.entries({ forecast, tides, notices })) {
    mockServer.onGet(`/beaches/${JONES_BEACH_ID}/${resource}`).reply(reply ? 200 : 404, reply);
  }
  const result = await renderApp(`/beaches/${JONES_BEACH_ID}/${screenName}`, { now });
  await screen.findByText('Offshore waves — not breaking surf');
  return result;
}
