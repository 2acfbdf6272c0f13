import { selectTableLayout } from '@/compare/layout';

test.each([
  { screenWidth: 390, columnCount: 3, textWidth: 54, expected: 'wide' },
  { screenWidth: 320, columnCount: 4, textWidth: 54, expected: 'narrow' },
  { screenWidth: 390, columnCount: 2, textWidth: 108, expected: 'narrow' },
  { screenWidth: 390, columnCount: 4, textWidth: 108, expected: 'stacked' },
])(
  '$columnCount columns at $screenWidth pt with text of $textWidth pt are $expected',
  ({ screenWidth, columnCount, textWidth, expected }) => {
    expect(selectTableLayout(screenWidth, columnCount, textWidth)).toBe(expected);
  },
);
