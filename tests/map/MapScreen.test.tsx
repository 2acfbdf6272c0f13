import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { useImperativeHandle } from 'react';

import { findBeach } from '@/catalog/beaches';
import { storedCameraState } from '@/map/cameraStore';
import { createPin } from '@/map/pins';
import { MAX_ZOOM } from '@/platform/map/camera';
import type { MapViewProps } from '@/platform/map/types';
import type { Services } from '@/platform/services';
import { createSummary, serveSummaries } from '@/tests/summaries/replies';
import { mockServer, renderApp } from '@/tests/support/renderApp';
import { createReadings } from '@/tests/support/replies';

const JONES_PIN = createPin(findBeach('ny556753')!);
const LONG_BEACH_PIN = createPin(findBeach('ny962496')!);
const CHICAGO_CAMERA = { latitude: 41.9, longitude: -87.6, zoom: 9 };
const STORAGE_KEY = 'seaward.mapCamera';

const animateCamera = jest.fn();

function FakeMapView({ ref }: MapViewProps) {
  useImperativeHandle(ref, () => ({ animateCamera }));
  return null;
}

function getMapProps() {
  return screen.UNSAFE_getByType(FakeMapView).props as MapViewProps;
}

function flushRequests() {
  return act(() => jest.advanceTimersByTimeAsync(200));
}

async function openMap(services: Partial<Services> = {}) {
  const result = await renderApp('/map', { MapView: FakeMapView, ...services });
  await flushRequests();
  return result;
}

async function emitMapEvent(emit: (props: MapViewProps) => void) {
  act(() => emit(getMapProps()));
  await flushRequests();
}

/** Native tabs keep the other screens mounted, so the query is limited to the map's. */
async function pressButton(name: string | RegExp) {
  fireEvent.press(within(screen.getByTestId('map-screen')).getByRole('button', { name }));
  await flushRequests();
}

function getCard() {
  return within(screen.getByTestId('map-card'));
}

function listBeachRequests() {
  return mockServer.history.get.filter(({ url }) => url?.startsWith('/beach'));
}

beforeEach(() => {
  animateCamera.mockClear();
  storedCameraState.camera = null;
  serveSummaries();
});

test('the map is not mounted before its tab is opened', async () => {
  await renderApp('/', { MapView: FakeMapView });

  expect(screen.UNSAFE_queryByType(FakeMapView)).toBeNull();
});

test('a build without a map offers Search', async () => {
  const { getPathname } = await openMap({ MapView: null });

  fireEvent.press(screen.getByRole('button', { name: 'Search beaches' }));

  expect(getPathname()).toBe('/search');
});

test('offline, the map stays under its message', async () => {
  await openMap({ connectivity: { subscribe: (listener) => (listener(false), () => {}) } });

  expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(FakeMapView)).not.toBeNull();
});

describe('beach card', () => {
  test('shows the name, town and water temperature with its kind, source and age', async () => {
    await openMap();

    await emitMapEvent(({ onPinPress }) => onPinPress(JONES_PIN));

    expect(screen.getByTestId('map-card')).toHaveTextContent(
      /Jones Beach.*Wantagh, NY72\s°F.*Modeled · .+ · .+ ago/,
    );
  });

  test('requests the pressed beach only', async () => {
    await openMap();

    await emitMapEvent(({ onPinPress }) => onPinPress(JONES_PIN));

    expect(listBeachRequests()).toMatchObject([
      { url: '/beach-summaries', params: { beachIds: [JONES_PIN.id] } },
    ]);
  });

  test('opens the beach', async () => {
    const { getPathname } = await openMap();
    await emitMapEvent(({ onPinPress }) => onPinPress(JONES_PIN));

    await pressButton(/Jones Beach/);

    expect(getPathname()).toBe(`/beaches/${JONES_PIN.id}`);
  });

  test('shows an unknown temperature as not known', async () => {
    const readings = createReadings({ water_temp: { status: 'unavailable', value: null, observedAt: null } });
    serveSummaries(() => createSummary({ readings }));
    await openMap();

    await emitMapEvent(({ onPinPress }) => onPinPress(JONES_PIN));

    expect(getCard().getByText('Not known')).toBeOnTheScreen();
  });

  test('retries a failed request', async () => {
    mockServer.onGet('/beach-summaries').reply(429);
    await openMap();
    await emitMapEvent(({ onPinPress }) => onPinPress(JONES_PIN));
    serveSummaries();

    await pressButton('Retry the water temperature');

    expect(getCard().getByText(/^72/)).toBeOnTheScreen();
  });

  test('closes when the map is pressed', async () => {
    await openMap();
    await emitMapEvent(({ onPinPress }) => onPinPress(JONES_PIN));

    await emitMapEvent(({ onBackgroundPress }) => onBackgroundPress());

    expect(screen.queryByTestId('map-card')).toBeNull();
  });

  test('keeps the pin array, and so the cluster index', async () => {
    await openMap();
    const { pins } = getMapProps();

    await emitMapEvent(({ onPinPress }) => onPinPress(JONES_PIN));

    expect(getMapProps().pins === pins).toBe(true);
  });

  test('moves a pin that it would cover into the upper half of the map', async () => {
    await openMap();
    await emitMapEvent(({ onCameraChange }) => onCameraChange({ latitude: 41.3, longitude: -73.5, zoom: 9 }));

    await emitMapEvent(({ onPinPress }) => onPinPress(JONES_PIN));

    expect(animateCamera.mock.lastCall[0].latitude).toBeLessThan(JONES_PIN.coordinate.latitude);
  });
});

describe('cluster', () => {
  test('zooms to its members', async () => {
    await openMap();

    await emitMapEvent(({ onClusterPress }) => onClusterPress([JONES_PIN, LONG_BEACH_PIN]));

    const [target] = animateCamera.mock.lastCall;
    expect(target.zoom).toBeGreaterThan(10);
    expect(target).toMatchObject({ latitude: expect.closeTo(40.6, 1), longitude: expect.closeTo(-73.6, 0) });
  });

  test('lets each member be chosen at the closest zoom', async () => {
    await openMap();
    await emitMapEvent(({ onCameraChange }) => onCameraChange({ ...JONES_PIN.coordinate, zoom: MAX_ZOOM }));
    await emitMapEvent(({ onClusterPress }) => onClusterPress([JONES_PIN, LONG_BEACH_PIN]));

    await pressButton(new RegExp(LONG_BEACH_PIN.name));

    expect(getMapProps().selectedPin).toEqual(LONG_BEACH_PIN);
  });
});

describe('camera', () => {
  test('a region shortcut moves it', async () => {
    await openMap();

    await pressButton('Go to a region');
    await pressButton('Guam');

    expect(animateCamera.mock.lastCall[0].longitude).toBeCloseTo(144.8, 1);
  });

  test('is restored at the next launch', async () => {
    const { unmount } = await openMap();
    await emitMapEvent(({ onCameraChange }) => onCameraChange(CHICAGO_CAMERA));
    unmount();
    await flushRequests();
    storedCameraState.camera = null;

    await openMap();

    expect(getMapProps().camera).toEqual(CHICAGO_CAMERA);
  });
});

describe('Near me', () => {
  test('asks for no position until it is pressed', async () => {
    const { services } = await openMap();

    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  test('frames the nearest beaches from one fix', async () => {
    const getPosition = jest.fn(async () => JONES_PIN.coordinate);
    await openMap({ location: { requestPermission: async () => true, getPosition } });

    await pressButton('Near me');

    expect(animateCamera.mock.lastCall[0]).toMatchObject({
      latitude: expect.closeTo(40.6, 0),
      longitude: expect.closeTo(-73.5, 0),
    });
    expect(getPosition).toHaveBeenCalledTimes(1);
  });

  test('requests no beach, which would reveal the position', async () => {
    await openMap();

    await pressButton('Near me');

    expect(animateCamera).toHaveBeenCalled();
    expect(listBeachRequests()).toEqual([]);
  });

  test('stores neither its camera nor a pan from it', async () => {
    await openMap();

    await pressButton('Near me');
    await emitMapEvent(({ onCameraChange }) => onCameraChange(animateCamera.mock.lastCall[0]));
    await emitMapEvent(({ onCameraChange }) => onCameraChange({ ...JONES_PIN.coordinate, zoom: 10 }));

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
  });

  test('says so when location is off', async () => {
    await openMap({ location: { requestPermission: async () => false, getPosition: jest.fn() } });

    await pressButton('Near me');

    expect(screen.getByText('Location off — search by name instead')).toBeOnTheScreen();
  });
});
