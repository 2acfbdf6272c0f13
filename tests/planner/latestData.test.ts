import { combineForecasts, selectLatestNotices } from '@/planner/latestData';
import { createNotices, createSummary, SURF_ADVISORY } from '@/tests/summaries/replies';
import { NOW } from '@/tests/support/renderApp';
import { createForecast, createProvenance } from '@/tests/support/replies';

const forecast = createForecast();
const newerSummary = createSummary({
  series: { ...forecast.series, windSpeed: createProvenance({ observedAt: '2027-07-17T12:41:00Z' }) },
});

test('a summary stands in for a forecast that has not loaded', () => {
  expect(combineForecasts(undefined, newerSummary, NOW)).toBe(newerSummary);
});

test('a summary of the same model runs leaves the forecast as it is', () => {
  expect(combineForecasts(forecast, createSummary(), NOW)).toBe(forecast);
});

test('a summary of a newer run replaces the forecast', () => {
  expect(combineForecasts(forecast, newerSummary, NOW)).toBe(newerSummary);
});

test('hours past the end of a newer summary come from the forecast, under its older sources', () => {
  const combined = combineForecasts(forecast, newerSummary, Date.parse('2027-07-17T16:00:00Z'));

  expect(combined).toEqual({
    hours: [...newerSummary.hours, ...forecast.hours.slice(57, 60)],
    series: forecast.series,
  });
});

test('the notices that were checked last are used', () => {
  const earlier = createNotices([], { status: 'ok', checkedAt: '2027-07-17T13:00:00Z' });
  const later = createNotices([SURF_ADVISORY]);

  expect(selectLatestNotices(earlier, later)).toBe(later);
});
