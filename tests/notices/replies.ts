import type { AlertNotice, BeachNotices, NoticeCheck, RiskNotice, UvNotice } from '@/notices/types';

const BEACH_ID = 'ny556753';
const LOCAL_DAY = { starts: '2027-07-17T04:00:00Z', expires: '2027-07-18T04:00:00Z' };

/** One minute before `NOW`. */
export const OK_CHECK: NoticeCheck = { status: 'ok', checkedAt: '2027-07-17T13:40:00Z' };
export const FAILED_CHECK: NoticeCheck = { status: 'failed', checkedAt: null };

/** In effect from 4:02 AM to 9 PM at Jones Beach. */
export function createAlert(overrides: Partial<AlertNotice> = {}): AlertNotice {
  return {
    type: 'alert',
    id: overrides.event ?? 'alert',
    beachId: BEACH_ID,
    agency: 'NWS Upton NY',
    event: 'High Surf Advisory',
    headline: 'High Surf Advisory until this evening',
    text: '* WHAT...Breaking waves\nof 9 feet.\n\nKeep off the jetties.',
    area: 'Southern Nassau',
    severity: 'moderate',
    issued: '2027-07-17T08:02:00Z',
    starts: '2027-07-17T08:02:00Z',
    expires: '2027-07-18T01:00:00Z',
    ...overrides,
  };
}

export function createRisk(overrides: Partial<RiskNotice> = {}): RiskNotice {
  return {
    type: 'rip_current',
    id: overrides.starts ?? 'risk',
    beachId: BEACH_ID,
    agency: 'NWS New York NY',
    label: 'Rip current risk',
    headline: 'High',
    text: 'TODAY...\nRip Current Risk...High.',
    severity: 'high',
    subAreas: [],
    legend: '* High Risk - Currents are\nlikely.',
    issued: '2027-07-17T08:10:00Z',
    ...LOCAL_DAY,
    ...overrides,
  };
}

export function createUv(overrides: Partial<UvNotice> = {}): UvNotice {
  return {
    type: 'uv',
    id: 'uv',
    beachId: BEACH_ID,
    agency: 'EPA',
    headline: 'Very High',
    text: 'UV Index 8',
    severity: 'very_high',
    uvIndex: 8,
    town: 'Wantagh',
    issued: '2027-07-17T13:00:00Z',
    ...LOCAL_DAY,
    ...overrides,
  };
}

export function createNotices(
  notices: BeachNotices['notices'] = [],
  checks: Partial<BeachNotices['checks']> = {},
): BeachNotices {
  return { notices, checks: { alert: OK_CHECK, ripCurrent: OK_CHECK, uv: OK_CHECK, ...checks } };
}
