import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Position } from '@/platform/services';
import { userDataState } from '@/preferences/store';
import { POSITION_TIMEOUT_MS } from '@/search/nearestBeaches';

import { mockServer, renderApp } from '../support/renderApp';

const NEAR_JONES_BEACH = { latitude: 40.612345, longitude: -73.507654 };

function createLocation({
  isGranted = true,
  getPosition = async (): Promise<Position> => NEAR_JONES_BEACH,
} = {}) {
  return { requestPermission: jest.fn(async () => isGranted), getPosition: jest.fn(getPosition) };
}

async function advanceTime(durationMs = 10) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search beaches'), query);
  await advanceTime();
}

/** Native tabs mount every tab, and Saved, which comes first, has a Near me button too. */
async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime();
}

describe('before typing', () => {
  test('suggests well-known beaches when none was opened yet', async () => {
    await renderApp('/search');

    expect(screen.getByText('Well-known beaches')).toBeOnTheScreen();
    expect(screen.getByText('Waikiki Beach')).toBeOnTheScreen();
  });

  test('lists the recent beaches that the catalog has', async () => {
    userDataState.recentBeachIds = ['gu425480', 'removed'];
    await renderApp('/search');

    expect(screen.getByText('Ypao Beach')).toBeOnTheScreen();
    expect(screen.queryByText('Waikiki Beach')).toBeNull();
  });

  test('Clear removes the recent beaches', async () => {
    userDataState.recentBeachIds = ['gu425480'];
    await renderApp('/search');
    await pressButton('Clear recent beaches');

    expect(screen.queryByText('Ypao Beach')).toBeNull();
  });
});

describe('typing', () => {
  test('keeps the suggestions for one character', async () => {
    await renderApp('/search');
    await typeQuery('j');

    expect(screen.getByText('Well-known beaches')).toBeOnTheScreen();
  });

  test('a result opens its beach', async () => {
    const app = await renderApp('/search');
    await typeQuery('old orchard');
    await pressButton('Old Orchard Beach, Old Orchard Beach, ME');

    expect(app.getPathname()).toBe('/beaches/me417497');
  });

  test('says what to try when nothing matches', async () => {
    await renderApp('/search');
    await typeQuery('qqqqzzzz');

    expect(screen.getByText('No beaches found')).toBeOnTheScreen();
  });

  test('Clear search returns to the suggestions', async () => {
    await renderApp('/search');
    await typeQuery('jones');
    await pressButton('Clear search');

    expect(screen.getByText('Well-known beaches')).toBeOnTheScreen();
  });
});

describe('Near me', () => {
  test('does not ask for location before it is tapped', async () => {
    const location = createLocation();
    await renderApp('/search', { location });

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('takes one fix and lists beaches with distances', async () => {
    const location = createLocation();
    await renderApp('/search', { location });
    await pressButton('Near me');

    expect(screen.getByRole('button', { name: 'Jones Beach, Wantagh, NY, 1.4 mi' })).toBeOnTheScreen();
    expect(location.getPosition).toHaveBeenCalledTimes(1);
  });

  test('neither stores nor sends the position', async () => {
    await renderApp('/search', { location: createLocation() });
    await pressButton('Near me');
    await advanceTime(5000);
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(screen.getByText('Nearest beaches')).toBeOnTheScreen();
    expect(JSON.stringify([storedEntries, mockServer.history])).not.toMatch(/40\.61|73\.50/);
  });

  test('takes no fix when permission is denied', async () => {
    const location = createLocation({ isGranted: false });
    await renderApp('/search', { location });
    await pressButton('Near me');

    expect(screen.getByText('Location off — search by name instead')).toBeOnTheScreen();
    expect(location.getPosition).not.toHaveBeenCalled();
  });

  test('can be retried after a failed fix', async () => {
    const location = createLocation();
    location.getPosition.mockRejectedValueOnce(new Error('Location unavailable'));
    await renderApp('/search', { location });
    await pressButton('Near me');
    expect(screen.getByText('Couldn’t find your location')).toBeOnTheScreen();

    await pressButton('Retry');
    expect(screen.getByText('Nearest beaches')).toBeOnTheScreen();
  });

  test('gives up on a slow fix', async () => {
    await renderApp('/search', { location: createLocation({ getPosition: () => new Promise(() => {}) }) });
    await pressButton('Near me');
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await advanceTime(POSITION_TIMEOUT_MS);
    expect(screen.getByText('Finding you took too long')).toBeOnTheScreen();
  });

  test('a late fix does not replace typed results', async () => {
    const getPosition = () => new Promise<Position>((resolve) => setTimeout(resolve, 5000, NEAR_JONES_BEACH));
    await renderApp('/search', { location: createLocation({ getPosition }) });
    await pressButton('Near me');
    await typeQuery('ypao');
    await advanceTime(5000);

    expect(screen.getByText('Ypao Beach')).toBeOnTheScreen();
  });

  test('starts once for each link with nearMe=1', async () => {
    const location = createLocation();
    await renderApp('/search?nearMe=1', { location });
    await advanceTime();
    await pressButton('Done');
    expect(location.getPosition).toHaveBeenCalledTimes(1);

    act(() => router.navigate('/search?nearMe=1'));
    await advanceTime();
    expect(location.getPosition).toHaveBeenCalledTimes(2);
  });
});
