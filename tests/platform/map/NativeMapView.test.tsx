import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';
import NativeMap, { Marker, UrlTile } from 'react-native-maps';
import Supercluster from 'supercluster';

import { getAllBeaches } from '@/catalog/beaches';
import { createPin } from '@/map/pins';
import { type Camera, convertCameraToRegion, MAX_ZOOM } from '@/platform/map/camera';
import { NativeMapView } from '@/platform/map/NativeMapView';
import { tileState } from '@/platform/map/tileStore';
import type { MapViewHandle, MapViewProps } from '@/platform/map/types';
import { useIsDarkScheme } from '@/ui/theme';

import { clearCacheDirectory, installArchive } from './installArchive';

// The native views are the only stand-ins: the clustering library and the tile extraction are real.
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class MockMap extends Component {
    animateToRegion() {}
    render() {
      return <View {...this.props} />;
    }
  }
  return {
    __esModule: true,
    default: MockMap,
    Marker: (props: object) => <View {...props} />,
    UrlTile: () => null,
  };
});
jest.mock('@/ui/theme', () => ({ ...jest.requireActual('@/ui/theme'), useIsDarkScheme: jest.fn() }));

const WINDOW = Dimensions.get('window');
const WEST_PIN = { id: 'west', name: 'West Beach', coordinate: { latitude: 40.6, longitude: -73.52 } };
const EAST_PIN = { id: 'east', name: 'East Beach', coordinate: { latitude: 40.6, longitude: -73.48 } };
const PINS = [WEST_PIN, EAST_PIN];
const DISTANT_CAMERA = { latitude: 40.6, longitude: -73.5, zoom: 7 };
const CLOSE_CAMERA = { ...DISTANT_CAMERA, zoom: MAX_ZOOM };

function createProps(overrides: Partial<MapViewProps> = {}) {
  return {
    ref: createRef<MapViewHandle>(),
    camera: CLOSE_CAMERA,
    pins: PINS,
    selectedPin: null,
    onCameraChange: jest.fn(),
    onPinPress: jest.fn(),
    onClusterPress: jest.fn(),
    onBackgroundPress: jest.fn(),
    ...overrides,
  };
}

async function renderMap(overrides?: Partial<MapViewProps>) {
  const props = createProps(overrides);
  render(<NativeMapView {...props} />);
  await finishExtraction();
  return props;
}

function finishExtraction() {
  return act(() => jest.runAllTimersAsync());
}

function endGestureAt(camera: Camera) {
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', convertCameraToRegion(camera, WINDOW));
}

function getTileProps() {
  return screen.UNSAFE_getAllByType(UrlTile).map(({ props }) => props);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsDarkScheme).mockReturnValue(false);
  Object.assign(tileState, { light: { kind: 'idle' }, dark: { kind: 'idle' } });
  clearCacheDirectory();
  installArchive();
});

afterEach(() => jest.restoreAllMocks());

describe('tiles', () => {
  test('the coast layer lies over the world layer, and both read local files only', async () => {
    await renderMap();

    const sharedProps = { offlineMode: true, tileSize: 512, urlTemplate: expect.stringMatching(/^file:/) };
    expect(getTileProps()).toMatchObject([
      {
        ...sharedProps,
        tileCachePath: expect.stringMatching(/\/light\/world$/),
        maximumNativeZ: 5,
        zIndex: 0,
      },
      {
        ...sharedProps,
        tileCachePath: expect.stringMatching(/\/light\/coast$/),
        maximumNativeZ: 12,
        zIndex: 1,
      },
    ]);
  });

  test('the platform’s own basemap is hidden', async () => {
    await renderMap();

    expect(getTileProps()[0]?.shouldReplaceMapContent).toBe(true);
    expect(screen.getByTestId('map').props.mapType).toBe(Platform.select({ android: 'none' }));
  });

  test('zoom is limited by the platform’s own means', async () => {
    await renderMap();

    expect(screen.getByTestId('map').props).toMatchObject(
      Platform.OS === 'ios'
        ? { cameraZoomRange: { minCenterCoordinateDistance: expect.any(Number) } }
        : { maxZoomLevel: MAX_ZOOM },
    );
  });

  test('dark mode reopens the map on dark tiles at the current camera', async () => {
    const props = await renderMap();

    jest.mocked(useIsDarkScheme).mockReturnValue(true);
    screen.rerender(<NativeMapView {...props} camera={DISTANT_CAMERA} />);
    await finishExtraction();

    expect(getTileProps()[0]?.tileCachePath).toMatch(/\/dark\/world$/);
    expect(screen.getByTestId('map').props.initialRegion).toEqual(
      convertCameraToRegion(DISTANT_CAMERA, WINDOW),
    );
  });

  test('progress shows in place of the map during extraction', async () => {
    render(<NativeMapView {...createProps()} />);

    await act(() => jest.advanceTimersToNextTimerAsync());

    expect(screen.getByRole('progressbar', { name: 'Preparing the map' })).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
    await finishExtraction();
  });

  test('a failed extraction can be retried', async () => {
    installArchive().downloadAsync.mockRejectedValueOnce(new Error('No space left on device.'));
    await renderMap();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await finishExtraction();

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('clustering', () => {
  test('a cluster splits into its pins when the camera zooms in', async () => {
    await renderMap({ camera: DISTANT_CAMERA });
    expect(screen.getByLabelText('2 beaches')).toHaveTextContent('2');

    endGestureAt(CLOSE_CAMERA);

    expect(screen.queryByLabelText('2 beaches')).toBeNull();
    expect(screen.getAllByLabelText(/ Beach$/)).toHaveLength(2);
  });

  test('pressing a cluster reports its members', async () => {
    const { onClusterPress } = await renderMap({ camera: DISTANT_CAMERA });

    fireEvent.press(screen.getByLabelText('2 beaches'));

    expect(onClusterPress).toHaveBeenCalledWith(expect.arrayContaining(PINS));
  });

  test('the whole catalog mounts under 150 markers at any zoom', async () => {
    const pins = getAllBeaches().map(createPin);
    await renderMap({ pins });
    const markerCounts: number[] = [];

    for (const { coordinate } of pins.filter((_pin, index) => index % 250 === 0)) {
      for (let zoom = 3.05; zoom < MAX_ZOOM; zoom += 1) {
        endGestureAt({ ...coordinate, zoom });
        markerCounts.push(screen.UNSAFE_getAllByType(Marker).length);
      }
    }

    expect(Math.max(...markerCounts)).toBeLessThan(150);
  });
});

describe('selection', () => {
  test('pressing a pin reports it', async () => {
    const { onPinPress } = await renderMap();

    fireEvent.press(screen.getByLabelText('West Beach'));

    expect(onPinPress).toHaveBeenCalledWith(WEST_PIN);
  });

  test('selecting a pin does not rebuild the cluster index', async () => {
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load');
    await renderMap();

    screen.rerender(<NativeMapView {...createProps({ selectedPin: WEST_PIN })} />);

    expect(screen.getByLabelText('West Beach, selected')).toBeOnTheScreen();
    expect(loadIndex).toHaveBeenCalledTimes(1);
  });

  test('the selected pin stays visible inside a cluster', async () => {
    await renderMap({ camera: DISTANT_CAMERA, selectedPin: WEST_PIN });

    expect(screen.getByLabelText('West Beach, selected')).toBeOnTheScreen();
  });

  test.each([
    ['press', 1],
    ['marker-press', 0],
  ])('a map event with action "%s" reports %i background presses', async (action, pressCount) => {
    const { onBackgroundPress } = await renderMap();

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action } });

    expect(onBackgroundPress).toHaveBeenCalledTimes(pressCount);
  });
});

describe('camera', () => {
  test('the end of a gesture reports the camera', async () => {
    const { onCameraChange } = await renderMap();

    endGestureAt(DISTANT_CAMERA);

    expect(onCameraChange).toHaveBeenCalledWith({ ...DISTANT_CAMERA, zoom: expect.closeTo(7) });
  });

  test('animateCamera moves the native map', async () => {
    const animateToRegion = jest.spyOn(NativeMap.prototype, 'animateToRegion');
    const ref = createRef<MapViewHandle>();
    await renderMap({ ref });

    ref.current?.animateCamera(DISTANT_CAMERA);

    expect(animateToRegion).toHaveBeenCalledWith(convertCameraToRegion(DISTANT_CAMERA, WINDOW), 400);
  });
});
