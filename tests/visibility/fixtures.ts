import { mockServer } from '@/tests/support/renderApp';
import type { Report } from '@/visibility/reports';

export const BEACH_ID = 'ny556753';
export const BEACH_URL = `/beaches/${BEACH_ID}`;
export const REPORTS_URL = `${BEACH_URL}/visibility`;

export function createReport(fields: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    beachId: BEACH_ID,
    firstName: 'Maya',
    visibilityFt: 30,
    note: null,
    createdAt: '2027-07-17T12:55:00Z',
    expiresAt: '2027-07-18T04:00:00Z',
    isOwn: false,
    ...fields,
  };
}

export function mockReports(...reports: Report[]) {
  mockServer.onGet(REPORTS_URL).reply(200, { reports });
}
