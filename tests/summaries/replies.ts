import type { Schemas } from '@/api/types';
import { mockServer } from '@/tests/support/renderApp';
import { createForecast, createReadings, createTides } from '@/tests/support/replies';

type Summary = Schemas['BeachSummary'];

const CURRENT_HOUR = Date.parse('2027-07-17T13:00:00Z');
const OK_CHECK = { status: 'ok', checkedAt: '2027-07-17T13:40:00Z' } as const;

/** 48 hours from 9 AM EDT. Those for whose index `isFit` holds are within the default limits. */
export function createHours(isFit: (index: number) => boolean): Summary['hours'] {
  return createForecast((index) => (isFit(index) ? {} : { waveHeightFt: 5 }), CURRENT_HOUR).hours.slice(
    0,
    48,
  );
}

export function createNotices(
  notices: Summary['notices']['notices'] = [],
  check: Schemas['NoticeCheck'] = OK_CHECK,
): Summary['notices'] {
  return { notices, checks: { alert: check, ripCurrent: check } };
}

export const SURF_ADVISORY: Schemas['AlertSummary'] = {
  type: 'alert',
  id: 'alert-1',
  event: 'High Surf Advisory',
  severity: 'moderate',
  starts: '2027-07-17T12:00:00Z',
  expires: '2027-07-17T20:00:00Z',
};

/** Water of 72°F and waves of 2.3 ft, with one window from 9 AM to 1 PM EDT. */
export function createSummary(overrides: Partial<Summary> = {}): Summary {
  return {
    readings: createReadings(),
    windRelation: 'onshore',
    hours: createHours((index) => index < 4),
    series: createForecast().series,
    tides: createTides(),
    notices: createNotices(),
    ...overrides,
  };
}

/** Answers /beach-summaries. A beach for which `getSummary` returns null is pending. */
export function serveSummaries(getSummary: (beachId: string) => Summary | null = () => createSummary()) {
  mockServer.onGet('/beach-summaries').reply(({ params }) => {
    const beaches = params.beachIds.map((beachId: string) => {
      const summary = getSummary(beachId);
      return { beachId, status: summary ? 'ready' : 'pending', summary };
    });
    return [200, { beaches }];
  });
}
