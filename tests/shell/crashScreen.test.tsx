import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@/tests/support/renderApp';

const readError = new Error('disk I/O error');

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(readError);
});

test('an error is reported as a crash', async () => {
  const { services } = await renderApp('/');

  await screen.findByText('Something went wrong');

  expect(services.reportCrash).toHaveBeenCalledWith(readError);
});

test('Try again recovers from the error', async () => {
  await renderApp('/');

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('No saved beaches yet')).toBeOnTheScreen();
});
