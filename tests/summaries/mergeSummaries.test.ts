import { findReading } from '@/conditions/readings';
import { mergeSummaries } from '@/summaries/mergeSummaries';
import {
  createForecast,
  createProvenance,
  createReadings,
  createTides,
  NO_VALUE,
} from '@/tests/support/replies';

import { createHours, createNotices, createSummary, SURF_ADVISORY } from './replies';

const FAILED = { ...NO_VALUE, status: 'failed' } as const;
const FAILED_CHECK = { status: 'failed', checkedAt: null } as const;

test('a reply without a summary keeps the cached one', () => {
  const cached = createSummary();

  expect(mergeSummaries(cached, null)).toBe(cached);
});

test('a complete reply replaces the cached summary', () => {
  const received = createSummary({
    readings: createReadings({ water_temp: { value: 60 } }),
    hours: createHours(() => false),
  });

  expect(mergeSummaries(createSummary({ notices: createNotices([SURF_ADVISORY]) }), received)).toEqual(
    received,
  );
});

test.each(['failed', 'pending'] as const)('a %s reading keeps the cached value and its age', (status) => {
  const received = createSummary({ readings: createReadings({ water_temp: { ...NO_VALUE, status } }) });

  const merged = mergeSummaries(createSummary(), received);

  expect(findReading(merged?.readings, 'water_temp')).toMatchObject({
    value: 72,
    observedAt: '2027-07-17T10:41:00Z',
  });
});

test('a source that answers with no value replaces the cached value', () => {
  const received = createSummary({ readings: createReadings({ water_temp: NO_VALUE }) });

  expect(findReading(mergeSummaries(createSummary(), received)?.readings, 'water_temp')?.value).toBeNull();
});

test('a failed wind direction keeps the cached wind relation', () => {
  const received = createSummary({ readings: createReadings({ wind_dir: FAILED }), windRelation: null });

  expect(mergeSummaries(createSummary(), received)?.windRelation).toBe('onshore');
});

test('a failed wave series keeps the cached waves, and takes the received wind', () => {
  const cached = createSummary();
  const received = createSummary({
    hours: cached.hours.map((hour) => ({ ...hour, waveHeightFt: null, windMph: 30 })),
    series: { ...cached.series, waveHeight: createProvenance({ status: 'failed', observedAt: null }) },
  });

  const merged = mergeSummaries(cached, received);

  expect(merged?.hours[0]).toMatchObject({ waveHeightFt: 2, windMph: 30 });
  expect(merged?.series.waveHeight).toEqual(cached.series.waveHeight);
});

test('a failed series stays failed once the cached hours have all passed', () => {
  const received = createSummary({
    hours: createForecast(() => ({ waveHeightFt: null }), Date.parse('2027-08-01T00:00Z')).hours,
    series: { ...createForecast().series, waveHeight: createProvenance({ status: 'failed' }) },
  });

  expect(mergeSummaries(createSummary(), received)?.series.waveHeight.status).toBe('failed');
});

test('a failed tide day keeps the cached day', () => {
  const merged = mergeSummaries(createSummary(), createSummary({ tides: createTides(['2027-07-17']) }));

  expect(merged?.tides).toEqual(createTides());
});

test('a failed check keeps the cached alerts and still counts as failed', () => {
  const cached = createSummary({ notices: createNotices([SURF_ADVISORY]) });

  const merged = mergeSummaries(cached, createSummary({ notices: createNotices([], FAILED_CHECK) }));

  expect(merged?.notices).toMatchObject({
    notices: [SURF_ADVISORY],
    checks: { alert: { status: 'failed' } },
  });
});
