import { replaceSpacesInTimes } from '@/planner/words';

test.each([
  ['Now until 3 PM HST', 'Now until 3\u00A0PM\u00A0HST'],
  ['Today 9 AM–Sun 2 PM', 'Today 9\u00A0AM–Sun 2\u00A0PM'],
])('keeps the times of "%s" on one line', (text, expected) => {
  expect(replaceSpacesInTimes(text)).toBe(expected);
});
