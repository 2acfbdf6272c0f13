import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { setDeviceConnected } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { saveBeach } from '@/preferences/actions';
import { getSavedBeachIds, userDataState } from '@/preferences/store';
import { advanceTime, pressButton } from '@/tests/support/interactions';
import { mockServer, NOW, renderApp } from '@/tests/support/renderApp';
import {
  createConditions,
  createForecast,
  createReadings,
  createTides,
  createTidesWithoutStation,
  JONES_BEACH_ID,
  NO_VALUE,
  OAK_STREET_BEACH_ID,
  type ReadingOverrides,
} from '@/tests/support/replies';

const WAVES_TITLE = 'Offshore waves — not breaking surf';
const CONDITIONS_PATH = `/beaches/${JONES_BEACH_ID}/conditions`;
const MINUTE_MS = 60_000;

async function openBeach({
  beachId = JONES_BEACH_ID,
  conditions = createConditions(),
  tides = createTides(),
  now = NOW,
} = {}) {
  mockServer.onGet(`/beaches/${beachId}/conditions`).reply(200, conditions);
  mockServer.onGet(`/beaches/${beachId}/tides`).reply(200, tides);
  const result = await renderApp(`/beaches/${beachId}`, { now });
  await advanceTime();
  return result;
}

function openBeachWithReadings(overrides: ReadingOverrides) {
  return openBeach({ conditions: createConditions({ readings: createReadings(overrides) }) });
}

function getCard(title: string) {
  return screen.getByLabelText(title);
}

describe('readings', () => {
  test('a reading shows its value, source, age and kind', async () => {
    await openBeach();

    expect(getCard('Water')).toHaveTextContent(/72\s°F.*Open-Meteo · 3 h ago.*Modeled/);
  });

  test('an observed reading names its station and distance', async () => {
    const station = { id: '44065', name: 'New York Harbor Entrance', distanceMi: 13 };
    await openBeachWithReadings({ water_temp: { kind: 'observed', source: 'NOAA NDBC', station } });

    expect(getCard('Water')).toHaveTextContent(/NOAA NDBC, New York Harbor Entrance, 13 mi away/);
  });

  test('the age advances while the screen is open', async () => {
    await openBeachWithReadings({ water_temp: { observedAt: '2027-07-17T13:23:00Z' } });

    await advanceTime(120_000);

    expect(getCard('Water')).toHaveTextContent(/20 min ago/);
  });

  test('an old model value is marked stale', async () => {
    await openBeachWithReadings({ water_temp: { observedAt: '2027-07-16T11:00:00Z' } });

    expect(getCard('Water')).toHaveTextContent(/26 h ago, stale/);
  });

  test('a missing wave height reads Not known', async () => {
    await openBeachWithReadings({ wave_height: NO_VALUE });

    expect(within(getCard(WAVES_TITLE)).getByText('Not known')).toBeOnTheScreen();
  });

  test('a card with two sources says which value came from which', async () => {
    await openBeachWithReadings({ wind_gust: { source: 'National Weather Service (backup)' } });

    expect(getCard('Wind')).toHaveTextContent(
      /Speed, Direction: Open-Meteo.*Gusts: National Weather Service/,
    );
  });

  test('a direction without swell is called the direction of the waves', async () => {
    await openBeachWithReadings({ swell_dir: { directionType: 'wave' } });

    expect(getCard(WAVES_TITLE)).toHaveTextContent(/waves from SSE/);
  });

  test('a lake temperature explains the satellite estimate and the missing forecast', async () => {
    const readings = createReadings({ water_temp: { isSatelliteEstimate: true } });
    await openBeach({ beachId: OAK_STREET_BEACH_ID, conditions: createConditions({ readings }) });

    expect(getCard('Water')).toHaveTextContent(/daily satellite estimate.*no water temperature forecast/);
  });

  test('Retry fills in a card whose provider failed', async () => {
    await openBeachWithReadings({ water_temp: { ...NO_VALUE, status: 'failed' } });
    mockServer.onGet(CONDITIONS_PATH).reply(200, createConditions());

    await pressButton('Retry the water temperature');

    expect(await within(getCard('Water')).findByText(/72/)).toBeOnTheScreen();
  });

  test('failed cards offer no Retry without a network', async () => {
    await openBeachWithReadings({ water_temp: { ...NO_VALUE, status: 'failed' } });

    await act(async () => setDeviceConnected(false));

    expect(getCard('Water')).toHaveTextContent(/Can’t load the water temperature offline/);
    expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
  });

  test('a failed value loads when the network returns', async () => {
    await openBeachWithReadings({ water_temp: { ...NO_VALUE, status: 'failed' } });
    mockServer.onGet(CONDITIONS_PATH).networkError();
    await act(async () => setDeviceConnected(false));
    await advanceTime(2 * MINUTE_MS);
    mockServer.onGet(CONDITIONS_PATH).reply(200, createConditions());

    await act(async () => setDeviceConnected(true));

    expect(await within(getCard('Water')).findByText(/72/)).toBeOnTheScreen();
  });

  test('a pending value fills in by itself', async () => {
    await openBeachWithReadings({ water_temp: { ...NO_VALUE, status: 'pending' } });
    mockServer.onGet(CONDITIONS_PATH).reply(200, createConditions());

    await advanceTime(6000);

    expect(getCard('Water')).toHaveTextContent(/72/);
  });

  test('a pending value offers Retry once requests fail', async () => {
    await openBeachWithReadings({ water_temp: { ...NO_VALUE, status: 'pending' } });
    mockServer.onGet(CONDITIONS_PATH).networkError();

    await advanceTime(6000);

    expect(getCard('Water')).toHaveTextContent(/Couldn’t load the water temperature/);
  });

  test('a covered screen requests nothing', async () => {
    await openBeach();
    act(() => router.push('/about'));
    mockServer.resetHistory();

    await advanceTime(10 * MINUTE_MS);

    expect(mockServer.history.get.filter(({ url }) => url === CONDITIONS_PATH)).toEqual([]);
  });

  test('a screen that is uncovered refreshes its old values', async () => {
    await openBeach();
    act(() => router.push('/about'));
    const readings = createReadings({ water_temp: { value: 65 } });
    mockServer.onGet(CONDITIONS_PATH).reply(200, createConditions({ readings }));
    await advanceTime(2 * MINUTE_MS);

    act(() => router.back());
    await advanceTime();

    expect(getCard('Water')).toHaveTextContent(/65/);
  });
});

describe('thunderstorms', () => {
  function serveStormAtHour(stormHour: number) {
    const forecast = createForecast((hour) => ({ thunder: hour === stormHour }));
    mockServer.onGet(`/beaches/${JONES_BEACH_ID}/forecast`).reply(200, forecast);
  }

  test('a storm later in the day is announced', async () => {
    serveStormAtHour(15);
    await openBeach();

    expect(getCard('Weather')).toHaveTextContent(/From 3 PM/);
  });

  test('a storm in the current forecast hour overrides an older reading', async () => {
    serveStormAtHour(9);
    await openBeach();

    expect(getCard('Weather')).toHaveTextContent(/Expected/);
  });

  test('without a forecast only the current hour is described', async () => {
    await openBeach();

    expect(getCard('Weather')).toHaveTextContent(/Not this hour/);
  });

  test('a reading from an earlier hour says nothing about this one', async () => {
    await openBeach();
    mockServer.onGet(`/beaches/${JONES_BEACH_ID}/conditions`).networkError();

    await advanceTime(20 * 60_000);

    expect(getCard('Weather')).toHaveTextContent(/Not knownThunderstorms/);
  });
});

describe('buoy', () => {
  const buoy: Schemas['BuoyReport'] = {
    buoyId: '44065',
    name: 'New York Harbor Entrance',
    distanceMi: 18,
    time: '2027-07-17T13:10:00Z',
    waterTempC: 20,
    waveHeightM: 1,
    source: 'NOAA NDBC',
  };

  test('a report is converted from metric units', async () => {
    await openBeach({ conditions: createConditions({ buoy, buoyStatus: 'reported' }) });

    expect(getCard('Nearest buoy')).toHaveTextContent(/18\smi.*68\s°F.*3\.3\sft/);
  });

  test('no report today says so', async () => {
    await openBeach();

    expect(screen.getByText('No buoy reported today')).toBeOnTheScreen();
  });

  async function openBeachAndPassMidnightOffline(conditions: Schemas['Conditions']) {
    await openBeach({ conditions, now: Date.parse('2027-07-18T03:58:00Z') });
    mockServer.onGet(CONDITIONS_PATH).networkError();
    await advanceTime(3 * MINUTE_MS);
  }

  test('after midnight a cached report is not passed off as today’s', async () => {
    await openBeachAndPassMidnightOffline(createConditions({ buoy, buoyStatus: 'reported' }));

    expect(getCard('Nearest buoy')).toHaveTextContent(/from before today/);
  });

  test('after midnight a cached reply does not claim that no buoy reported today', async () => {
    await openBeachAndPassMidnightOffline(createConditions());

    expect(getCard('Nearest buoy')).toHaveTextContent(/Couldn’t load the buoy reports/);
  });

  test('a failed check does not claim that no buoy reported', async () => {
    await openBeach({ conditions: createConditions({ buoyStatus: 'failed' }) });

    expect(getCard('Nearest buoy')).toHaveTextContent(/Couldn’t load the buoy reports/);
  });
});

describe('tide', () => {
  test('the card gives the direction and the next turn', async () => {
    await openBeach();

    expect(getCard('Tide')).toHaveTextContent(/Rising.*High 4\.3 ft in 3 h 19 min/);
  });

  test('a screen reader steps through the chart by the hour', async () => {
    await openBeach();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2.4 ft at 10 AM, Rising' });
  });

  test('a beach without a station says so instead of showing the card', async () => {
    await openBeach({ tides: createTidesWithoutStation(JONES_BEACH_ID) });

    expect(screen.getByText('No tide station close enough')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Tide')).toBeNull();
  });

  test('a failed day offers Retry', async () => {
    await openBeach({ tides: createTides(['2027-07-17']) });

    expect(screen.getByRole('button', { name: 'Retry the tides' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('the toggle saves the beach', async () => {
    await openBeach();

    await pressButton('Save beach');

    expect(getSavedBeachIds()).toEqual([JONES_BEACH_ID]);
  });

  test('a full list refuses another beach with a message', async () => {
    Array.from({ length: 100 }, (_, index) => saveBeach(`beach${index}`));
    await openBeach();

    await pressButton('Save beach');

    expect(await screen.findByText(/You can save up to 100 beaches/)).toBeOnTheScreen();
  });

  test('sharing sends a link to the beach', async () => {
    const { services } = await openBeach();

    await pressButton('Share beach');

    expect(services.dialogs.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`beaches/${JONES_BEACH_ID}`),
    );
  });

  test('an opened beach becomes the most recent one', async () => {
    await openBeach();

    expect(userDataState.recentBeachIds).toEqual([JONES_BEACH_ID]);
  });
});

test('a link to an unknown beach shows the not-found screen', async () => {
  await renderApp('/beaches/nosuchbeach');

  expect(await screen.findByText('Beach not found')).toBeOnTheScreen();
});

test('an unreachable server shows the Offline banner', async () => {
  mockServer.onAny().networkError();

  await renderApp(`/beaches/${JONES_BEACH_ID}`);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});
