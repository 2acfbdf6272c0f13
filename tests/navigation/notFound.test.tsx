import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@/tests/support/renderApp';

test('an unknown address shows the not-found screen', async () => {
  await renderApp('/no-such-page');

  expect(await screen.findByText('Page not found')).toBeOnTheScreen();
});

test('the not-found screen leads to Search', async () => {
  const { getPathname } = await renderApp('/no-such-page');

  fireEvent.press(await screen.findByRole('button', { name: 'Search beaches' }));

  expect(getPathname()).toBe('/search');
});
