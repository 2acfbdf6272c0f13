import * as Linking from 'expo-linking';

import { openWebPage } from '@/ui/openWebPage';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

beforeEach(() => jest.clearAllMocks());

test('an https address opens', () => {
  openWebPage('https://example.com/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

test.each(['http://example.com/', 'javascript:void(0)', 'tel:5550100'])('%s does not open', (url) => {
  openWebPage(url);

  expect(Linking.openURL).not.toHaveBeenCalled();
});
