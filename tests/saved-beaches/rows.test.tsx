import { fireEvent, screen, within } from 'expo-router/testing-library';

import { updateUnits } from '@/preferences/actions';
import {
  createHours,
  createNotices,
  createSummary,
  serveSummaries,
  SURF_ADVISORY,
} from '@/tests/summaries/replies';
import {
  createProvenance,
  createReadings,
  JONES_BEACH_ID,
  NO_VALUE,
  OAK_STREET_BEACH_ID,
} from '@/tests/support/replies';

import { getRow, renderWithSaved } from './support';

async function renderRow(overrides?: Parameters<typeof createSummary>[0]) {
  serveSummaries(() => createSummary(overrides));
  await renderWithSaved([JONES_BEACH_ID]);
  return getRow(JONES_BEACH_ID);
}

function getTopCard() {
  return within(screen.getByTestId('next-window'));
}

describe('a row', () => {
  test('shows water and waves, each with kind, source and age', async () => {
    const buoyReading = {
      kind: 'observed',
      source: 'NOAA NDBC',
      observedAt: '2027-07-17T13:17:00Z',
    } as const;
    const row = await renderRow({ readings: createReadings({ water_temp: buoyReading }) });

    expect(row.getByText('72 °F')).toBeOnTheScreen();
    expect(row.getByText('2.3 ft')).toBeOnTheScreen();
    expect(row.getByText('24 min ago')).toBeOnTheScreen();
    expect(row.getByText('3 h ago')).toBeOnTheScreen();
    expect(row.getByLabelText('Water: Observed, NOAA NDBC')).toBeOnTheScreen();
    expect(row.getByLabelText('Waves: Modeled, Open-Meteo')).toBeOnTheScreen();
  });

  test('follows the chosen units', async () => {
    updateUnits({ temperatureUnit: 'celsius', lengthUnit: 'meters' });
    const row = await renderRow();

    expect(row.getByText('22 °C')).toBeOnTheScreen();
    expect(row.getByText('0.7 m')).toBeOnTheScreen();
  });

  test('shows a missing value as not known', async () => {
    const row = await renderRow({ readings: createReadings({ wave_height: NO_VALUE }) });

    expect(row.getByText('Not known')).toBeOnTheScreen();
  });

  test('names its next window', async () => {
    const row = await renderRow();

    expect(row.getByText(/^Fits now until 1 PM/)).toBeOnTheScreen();
  });

  test('says when its only window is after dark', async () => {
    const row = await renderRow({ hours: createHours((index) => index === 12 || index === 13) });

    expect(row.getByText(/^Fits today 9–11 PM.*, after dark$/)).toBeOnTheScreen();
  });

  test('rules out a window only for the hours that are known', async () => {
    const row = await renderRow({ hours: createHours(() => false).slice(0, 10) });

    expect(row.getByText('No window in the next 10 h')).toBeOnTheScreen();
  });

  test('names an alert that overlaps its window', async () => {
    const row = await renderRow({ notices: createNotices([SURF_ADVISORY]) });

    expect(row.getByText('High Surf Advisory')).toBeOnTheScreen();
  });

  test('marks an alert outside its window with a badge', async () => {
    const laterAlert = { ...SURF_ADVISORY, starts: '2027-07-17T18:00:00Z' };
    const row = await renderRow({ notices: createNotices([laterAlert]) });

    expect(row.getByText('1 alert')).toBeOnTheScreen();
  });

  test('shows a current risk that ends before its window', async () => {
    const period = { starts: '2027-07-17T10:00:00Z', expires: '2027-07-17T22:00:00Z' };
    const row = await renderRow({
      hours: createHours((index) => index === 24 || index === 25),
      notices: createNotices([
        { type: 'rip_current', id: 'risk-1', label: 'Rip current risk', severity: 'high', ...period },
      ]),
    });

    expect(row.getByText('High rip current risk now')).toBeOnTheScreen();
  });

  test('reports a failed check of notices even without a window', async () => {
    const row = await renderRow({
      hours: createHours(() => false),
      notices: createNotices([], { status: 'failed', checkedAt: null }),
    });

    expect(row.getByText('Couldn’t check official notices')).toBeOnTheScreen();
  });
});

describe('the top card', () => {
  test('opens Plan for the beach whose daylight window starts first', async () => {
    serveSummaries((beachId) =>
      createSummary({ hours: createHours((index) => index >= (beachId === JONES_BEACH_ID ? 5 : 2)) }),
    );
    const { getPathname } = await renderWithSaved([JONES_BEACH_ID, OAK_STREET_BEACH_ID]);

    fireEvent.press(getTopCard().getByText(/^Oak Street Beach · /));

    expect(getPathname()).toBe(`/beaches/${OAK_STREET_BEACH_ID}/plan`);
  });

  test('passes over a window at night', async () => {
    await renderRow({ hours: createHours((index) => index === 14 || index === 15) });

    expect(getTopCard().getByText('None in 48 h')).toBeOnTheScreen();
  });

  test('carries the warnings of its window', async () => {
    await renderRow({ notices: createNotices([SURF_ADVISORY]) });

    expect(getTopCard().getByText('High Surf Advisory')).toBeOnTheScreen();
  });

  test('says when its window rests on a stale forecast', async () => {
    const { series } = createSummary();
    await renderRow({
      series: { ...series, windSpeed: createProvenance({ observedAt: '2027-07-16T07:41:00Z' }) },
    });

    expect(getTopCard().getByText('Stale forecast, 30 h ago')).toBeOnTheScreen();
  });

  test('does not claim that there is no window without a forecast', async () => {
    await renderRow({ hours: [] });

    expect(getTopCard().getByText('Not known')).toBeOnTheScreen();
  });
});
