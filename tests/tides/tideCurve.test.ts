import fc from 'fast-check';

import { createTides } from '@/tests/support/replies';
import { createChartLayout } from '@/tides/chartLayout';
import { fillFailedDays } from '@/tides/mergeTides';
import { getTideState, listTideSegments } from '@/tides/tideCurve';

const segments = listTideSegments(createTides());

test('the height halfway between two turns is their mean', () => {
  const { from, to } = segments[1]!;

  expect(getTideState(segments, (from.time + to.time) / 2)?.heightFt).toBeCloseTo(2.25);
});

test('the height stays between the surrounding turns', () => {
  fc.assert(
    fc.property(fc.integer({ min: segments[0]!.from.time, max: segments.at(-1)!.to.time - 1 }), (time) => {
      const { heightFt } = getTideState(segments, time)!;
      expect(heightFt).toBeGreaterThan(0.199);
      expect(heightFt).toBeLessThan(4.301);
    }),
  );
});

test('the tide is unknown during a failed day', () => {
  const segmentsWithGap = listTideSegments(createTides(['2027-07-20']));

  expect(getTideState(segmentsWithGap, Date.parse('2027-07-20T16:00:00Z'))).toBeNull();
});

test('the chart draws no curve across a failed day', () => {
  const range = { start: Date.parse('2027-07-19T04:00:00Z'), end: Date.parse('2027-07-22T04:00:00Z') };

  const { linePath } = createChartLayout(listTideSegments(createTides(['2027-07-20'])), range, 300);

  expect(linePath.match(/M/g)).toHaveLength(2);
});

test('a day that loaded earlier survives a reply in which it failed', () => {
  expect(fillFailedDays(createTides(['2027-07-20']), createTides(['2027-07-21']))).toEqual(createTides());
});

test('days of another station are not merged', () => {
  const tides = createTides(['2027-07-20']);
  const otherTides = { ...createTides(), station: { ...tides.station!, id: '8510560' } };

  expect(fillFailedDays(tides, otherTides)).toEqual(tides);
});
