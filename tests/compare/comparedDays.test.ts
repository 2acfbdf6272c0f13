import { findBeach } from '@/catalog/beaches';
import { listComparedDates } from '@/compare/comparedDays';
import { JONES_BEACH_ID, WAIKIKI_BEACH_ID } from '@/tests/support/replies';

const jonesBeach = findBeach(JONES_BEACH_ID)!;
const waikikiBeach = findBeach(WAIKIKI_BEACH_ID)!;

test('the six days after today can be compared', () => {
  const dates = listComparedDates([jonesBeach], Date.parse('2027-07-17T09:00-04:00'));

  expect(dates).toEqual([18, 19, 20, 21, 22, 23].map((day) => `2027-07-${day}`));
});

test('a day that the forecast of a beach in another zone does not reach is left out', () => {
  const dates = listComparedDates([jonesBeach, waikikiBeach], Date.parse('2027-07-17T01:00-04:00'));

  expect(dates.at(-1)).toBe('2027-07-22');
});
