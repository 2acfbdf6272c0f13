import { fireEvent, screen, within } from 'expo-router/testing-library';

import { getAllBeaches } from '@/catalog/beaches';
import { advanceTime, renderWithSaved } from '@/tests/saved-beaches/support';
import { createNotices, createSummary, serveSummaries, SURF_ADVISORY } from '@/tests/summaries/replies';
import { mockServer } from '@/tests/support/renderApp';
import {
  createForecast,
  createReadings,
  JONES_BEACH_ID,
  NO_VALUE,
  OAK_STREET_BEACH_ID,
} from '@/tests/support/replies';

const COMPARISON_URL = `/compare?beachIds=${JONES_BEACH_ID},${OAK_STREET_BEACH_ID}`;

const getWaterCell = (beachId: string) => within(screen.getAllByTestId(`cell-${beachId}`)[0]);

describe('choosing beaches', () => {
  const beachIds = getAllBeaches()
    .slice(0, 5)
    .map(({ id }) => id);

  async function chooseBeaches(count: number) {
    serveSummaries();
    const app = await renderWithSaved(beachIds, '/compare');
    for (let index = 0; index < count; index += 1) fireEvent.press(screen.getAllByRole('checkbox')[index]);
    return app;
  }

  test('one beach is not enough', async () => {
    await chooseBeaches(1);

    expect(screen.getByRole('button', { name: 'Choose 1 more' })).toBeDisabled();
  });

  test('two beaches open the comparison', async () => {
    const { getSearchParams } = await chooseBeaches(2);

    fireEvent.press(screen.getByRole('button', { name: 'Compare 2 beaches' }));

    expect(await screen.findByText('Next tide')).toBeOnTheScreen();
    expect(getSearchParams()).toEqual({ beachIds: beachIds.slice(0, 2).join(',') });
  });

  test('a fifth beach is refused with the reason', async () => {
    await chooseBeaches(5);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
    expect(await screen.findByText(/up to 4 beaches/)).toBeOnTheScreen();
  });

  test('up to four saved beaches start selected', async () => {
    await renderWithSaved(beachIds.slice(0, 3), '/compare');

    expect(screen.getByRole('button', { name: 'Compare 3 beaches' })).toBeEnabled();
  });

  test('a single saved beach gets a prompt to save another', async () => {
    await renderWithSaved([JONES_BEACH_ID], '/compare');

    expect(screen.getByText('Save two beaches to compare')).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  /** Compares Jones Beach, with `overrides`, against Oak Street Beach. */
  function renderComparison(overrides?: Parameters<typeof createSummary>[0], now?: number) {
    serveSummaries((beachId) => createSummary(beachId === JONES_BEACH_ID ? overrides : {}));
    return renderWithSaved([], COMPARISON_URL, { now });
  }

  test('shows water, waves, wind, the next tide and the window', async () => {
    await renderComparison();

    expect(screen.getAllByLabelText(/^Jones Beach: /).map(({ props }) => props['aria-label'])).toEqual([
      'Jones Beach: 72°F',
      'Jones Beach: 2.3 ft, 8 s period',
      'Jones Beach: 8 mph, Gusts 13, Onshore',
      expect.stringMatching(/^Jones Beach: High, 1 PM.*, 4.3 ft$/),
      expect.stringMatching(/^Jones Beach: Now, until 1 PM/),
    ]);
  });

  test('shows no tide for a Great Lakes beach', async () => {
    await renderComparison();

    expect(screen.getByLabelText('Oak Street Beach: No tides, Great Lake')).toBeOnTheScreen();
  });

  test('advances the next tide with the clock', async () => {
    await renderComparison({}, Date.parse('2027-07-17T18:00:00Z'));

    expect(screen.getByLabelText(/^Jones Beach: Low, 7:15 PM/)).toBeOnTheScreen();
  });

  test('shows a missing value as not known', async () => {
    await renderComparison({ readings: createReadings({ wind_speed: NO_VALUE }) });

    expect(screen.getByLabelText('Jones Beach: Not known')).toBeOnTheScreen();
  });

  test('puts each source under its value where they differ', async () => {
    await renderComparison({
      readings: createReadings({ water_temp: { kind: 'observed', source: 'NOAA NDBC' } }),
    });

    expect(getWaterCell(JONES_BEACH_ID).getByText('Observed NOAA NDBC 3 h ago')).toBeOnTheScreen();
    expect(getWaterCell(OAK_STREET_BEACH_ID).getByText('Modeled Open-Meteo 3 h ago')).toBeOnTheScreen();
  });

  test('puts only the age under a value where the sources are the same', async () => {
    await renderComparison({
      readings: createReadings({ water_temp: { observedAt: '2027-07-17T12:41:00Z' } }),
    });

    expect(getWaterCell(JONES_BEACH_ID).getByText('1 h ago')).toBeOnTheScreen();
    expect(screen.getByText('Modeled, Open-Meteo')).toBeOnTheScreen();
  });

  test('names the beach whose window overlaps an alert', async () => {
    await renderComparison({ notices: createNotices([SURF_ADVISORY]) });

    expect(screen.getByText('Jones Beach: High Surf Advisory')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    mockServer.onGet('/beach-summaries').reply(429);
    await renderWithSaved([], COMPARISON_URL);
    serveSummaries();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByLabelText('Jones Beach: 72°F')).toBeOnTheScreen();
  });
});

describe('a later day', () => {
  /** Index 72 is the first hour of Tuesday at Jones Beach. */
  async function renderTuesday(getOverrides: Parameters<typeof createForecast>[0]) {
    serveSummaries();
    mockServer.onGet(`/beaches/${JONES_BEACH_ID}/forecast`).reply(200, createForecast(getOverrides));
    mockServer.onGet(`/beaches/${OAK_STREET_BEACH_ID}/forecast`).reply(200, createForecast());
    await renderWithSaved([], COMPARISON_URL);
    fireEvent.press(screen.getByRole('radio', { name: 'Tue' }));
    await advanceTime(100);
  }

  test('shows the daylight windows, waves, wind and air', async () => {
    await renderTuesday((index) => ({ waveHeightFt: [82, 83, 84].includes(index) ? 2 : 4 }));

    expect(screen.getAllByLabelText(/^Jones Beach: /).map(({ props }) => props['aria-label'])).toEqual([
      expect.stringMatching(/^Jones Beach: 3 h, 10 AM–1 PM/),
      'Jones Beach: 2.0–4.0 ft',
      'Jones Beach: 8 mph, Gusts 13',
      'Jones Beach: 79°F, 10% rain',
    ]);
  });

  test('carries the thunderstorms of that day', async () => {
    await renderTuesday((index) => ({ thunder: index === 86 }));

    expect(screen.getByText('Jones Beach: Thunderstorms forecast')).toBeOnTheScreen();
  });

  test('does not rule out a window while a daylight hour is unknown', async () => {
    await renderTuesday((index) => ({ waveHeightFt: index === 86 ? null : 4 }));

    expect(screen.getByLabelText('Jones Beach: Not known')).toBeOnTheScreen();
  });
});
