import type { Locator, Page } from '@playwright/test';

import type { DevServer } from './devServer';
import { createDefaultPreferences, DEFAULT_ALERT_TIME } from '../../src/preferences/model';

export const LONG_BEACH_ID = 'ny962496';

/** Gives the device these saved beaches before its first launch. */
export async function storeSavedBeaches(page: Page, beachIds: string[]) {
  const data = {
    ...createDefaultPreferences(),
    savedBeaches: beachIds.map((beachId) => ({
      beachId,
      alertEnabled: false,
      alertLocalTime: DEFAULT_ALERT_TIME,
    })),
    customLimits: null,
    recentBeachIds: [],
  };
  await page.addInitScript(
    (text) => {
      if (!localStorage.getItem('seaward.userData')) localStorage.setItem('seaward.userData', text);
    },
    JSON.stringify({ version: 1, data }),
  );
}

export function getSavedRow(page: Page, beachId: string): Locator {
  return page.getByTestId(`saved-beach-${beachId}`);
}

/** Makes the hours of each [start, end) range fit the default limits, and no others. */
export async function setFitRanges(server: DevServer, beachId: string, ranges: [string, string][]) {
  const calmHours = ranges.map(([start, end]) => ({
    start,
    end,
    waveHeightFt: 1.6,
    windMph: 6,
    gustMph: 10,
  }));
  await server.api.put(`/dev/providers/beaches/${beachId}/forecast`, {
    data: [{ waveHeightFt: 4.1, windMph: 14, gustMph: 21, thunder: false }, ...calmHours],
  });
}
