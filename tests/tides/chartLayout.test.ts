import { millisecondsInHour } from 'date-fns/constants';

import { createChartLayout } from '@/tides/chartLayout';

const DAY = { start: 0, end: 24 * millisecondsInHour };

function listLabeledHours(turnHours: number[]) {
  const turns = turnHours.map((hour, index) => ({
    time: hour * millisecondsInHour,
    heightFt: index % 2,
    isHigh: index % 2 === 1,
  }));
  const segments = turns.slice(1).map((to, index) => ({ from: turns[index]!, to }));
  return createChartLayout(segments, DAY, 288).labeledTurns.map(({ time }) => time / millisecondsInHour);
}

test('a turn too close to the previous one has no label', () => {
  expect(listLabeledHours([-3, 6, 9, 16, 27])).toEqual([6, 16]);
});

test('a turn at the edge of the chart has no label', () => {
  expect(listLabeledHours([-5, 1, 12, 23, 29])).toEqual([12]);
});
