import { millisecondsInHour } from 'date-fns/constants';

import type { Schemas } from '@/api/types';
import { getLocalDate } from '@/time/localTime';

export const JONES_BEACH_ID = 'ny556753';
export const OAK_STREET_BEACH_ID = 'il296528';
export const WAIKIKI_BEACH_ID = 'hi244505';

/** Midnight at Jones Beach on the day of `NOW`. */
const DAY_START = Date.parse('2027-07-17T04:00:00Z');
const TIDE_INTERVAL_MS = 6.25 * millisecondsInHour;

/** An available model value from a run three hours before `NOW`. */
export function createProvenance(overrides: Partial<Schemas['Provenance']> = {}): Schemas['Provenance'] {
  return {
    status: 'available',
    kind: 'modeled',
    source: 'Open-Meteo',
    sourceId: 'open_meteo',
    isSatelliteEstimate: false,
    observedAt: '2027-07-17T10:41:00Z',
    fetchedAt: '2027-07-17T13:40:00Z',
    ...overrides,
  };
}

export const NO_VALUE = { status: 'unavailable', value: null, observedAt: null, fetchedAt: null } as const;

const READING_VALUES: Record<Schemas['Metric'], [number, string]> = {
  water_temp: [72, '°F'],
  wave_height: [2.3, 'ft'],
  wave_period: [8, 's'],
  swell_dir: [160, 'deg'],
  wind_speed: [8, 'mph'],
  wind_gust: [13, 'mph'],
  wind_dir: [200, 'deg'],
  air_temp: [79, '°F'],
  rain_chance: [10, '%'],
  thunder: [0, 'boolean'],
};

export type ReadingOverrides = Partial<Record<Schemas['Metric'], Partial<Schemas['Reading']>>>;

export function createReadings(overrides: ReadingOverrides = {}): Schemas['Reading'][] {
  return (Object.keys(READING_VALUES) as Schemas['Metric'][]).map((metric) => ({
    ...createProvenance(),
    beachId: JONES_BEACH_ID,
    metric,
    value: READING_VALUES[metric][0],
    unit: READING_VALUES[metric][1],
    station: null,
    directionType: metric === 'swell_dir' ? 'swell' : null,
    ...overrides[metric],
  }));
}

export function createConditions(overrides: Partial<Schemas['Conditions']> = {}): Schemas['Conditions'] {
  return {
    beachId: JONES_BEACH_ID,
    readings: createReadings(),
    windRelation: 'onshore',
    buoy: null,
    buoyStatus: 'none_today',
    ...overrides,
  };
}

/** 168 hours within the default limits. `getOverrides` receives the hour's index from `start`. */
export function createForecast(
  getOverrides: (index: number) => Partial<Schemas['ForecastHour']> = () => ({}),
  start = DAY_START,
): Schemas['Forecast'] {
  const series = createProvenance();
  return {
    beachId: JONES_BEACH_ID,
    hours: Array.from({ length: 168 }, (_, index) => ({
      time: new Date(start + index * millisecondsInHour).toISOString(),
      waveHeightFt: 2,
      wavePeriodS: 8,
      windMph: 8,
      gustMph: 13,
      windDirectionDeg: 200,
      windRelation: 'onshore',
      waterTempF: 72,
      airTempF: 79,
      rainChancePct: 10,
      thunder: false,
      ...getOverrides(index),
    })),
    series: {
      waveHeight: series,
      wavePeriod: series,
      windSpeed: series,
      windGust: series,
      windDirection: series,
      waterTemp: series,
      airTemp: series,
      rainChance: series,
      thunder: series,
    },
  };
}

/** Turn 0 is a 4.3 ft high at 12:30 AM on 17 July; lows of 0.2 ft and highs follow every 6 h 15 min. */
function createTideEvent(index: number): Schemas['TideEvent'] {
  const isHigh = index % 2 === 0;
  return {
    stationId: '8516385',
    time: new Date(DAY_START + millisecondsInHour / 2 + index * TIDE_INTERVAL_MS).toISOString(),
    heightFt: isHigh ? 4.3 : 0.2,
    type: isHigh ? 'H' : 'L',
  };
}

/** Seven days from 17 July 2027 at Jones Beach. */
export function createTides(failedDates: string[] = []): Schemas['Tides'] {
  const events = Array.from({ length: 27 }, (_, index) => createTideEvent(index));
  return {
    beachId: JONES_BEACH_ID,
    station: {
      id: '8516385',
      name: 'Jones Inlet',
      distanceMi: 4,
      datum: 'MLLW',
      source: 'NOAA Tides & Currents',
      fetchedAt: '2027-07-17T11:41:00Z',
    },
    days: [17, 18, 19, 20, 21, 22, 23].map((dayOfMonth) => {
      const date = `2027-07-${dayOfMonth}`;
      if (failedDates.includes(date)) return { date, status: 'failed', events: [] };
      const dayEvents = events.filter(
        ({ time }) => getLocalDate(Date.parse(time), 'America/New_York') === date,
      );
      return { date, status: 'loaded', events: dayEvents };
    }),
    previousEvent: createTideEvent(-1),
    nextEvent: createTideEvent(27),
  };
}

export function createTidesWithoutStation(beachId: string): Schemas['Tides'] {
  return { beachId, station: null, days: [], previousEvent: null, nextEvent: null };
}
