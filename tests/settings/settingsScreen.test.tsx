import { fireEvent, screen } from 'expo-router/testing-library';

import { userDataState } from '@/preferences/store';
import { advanceTime } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';

test('choosing Celsius changes the temperature unit alone', async () => {
  await renderApp('/settings');

  fireEvent.press(await screen.findByRole('radio', { name: '°C' }));
  await advanceTime();

  expect(userDataState.units).toEqual({ temperatureUnit: 'celsius', lengthUnit: 'feet' });
});

test('Data credits opens from Settings', async () => {
  await renderApp('/settings');

  fireEvent.press(await screen.findByRole('button', { name: /Data credits/ }));

  expect(await screen.findByRole('link', { name: /GeoNames/ })).toBeOnTheScreen();
});

test('About says that the app is not a safety rating', async () => {
  await renderApp('/about');

  expect(await screen.findByText('Not a safety rating')).toBeOnTheScreen();
});
