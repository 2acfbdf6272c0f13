import { assignOwner } from '@/preferences/ownership';
import { FakeAccountServer } from '@/tests/support/FakeAccountServer';

import { SimulatedDevice } from './SimulatedDevice';

let server: FakeAccountServer;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

async function syncDevice(device: SimulatedDevice) {
  device.reconnect();
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeAccountServer();
  phone = new SimulatedDevice(server, 'phone');
  tablet = new SimulatedDevice(server, 'tablet');
  phone.edit({ type: 'saveBeach', beachId: 'shared' });
  await syncDevice(phone);
  await syncDevice(tablet);
});

afterEach(() => jest.clearAllTimers());

test('a change reaches the server without a request to sync', async () => {
  phone.edit({ type: 'saveBeach', beachId: 'a' });

  await jest.advanceTimersByTimeAsync(500);

  expect(server.getSavedBeachIds()).toEqual(['shared', 'a']);
});

test('two devices that write at the same time both keep their edits', async () => {
  phone.edit({ type: 'updateLimits', fields: { maxWaveFt: 5 } });
  tablet.edit({ type: 'updateLimits', fields: { maxWindMph: 20 } });

  await jest.advanceTimersByTimeAsync(500);

  expect(server.getPreferences().limits).toMatchObject({ maxWaveFt: 5, maxWindMph: 20 });
});

test('a removed beach does not come back with another device’s offline edits', async () => {
  tablet.networkMode = 'offline';
  tablet.edit({ type: 'updateAlert', beachId: 'shared', fields: { alertEnabled: true } });
  tablet.edit({ type: 'saveBeach', beachId: 'a' });
  phone.edit({ type: 'removeBeach', beachId: 'shared' });
  await syncDevice(phone);

  await syncDevice(tablet);

  expect(server.getSavedBeachIds()).toEqual(['a']);
});

test('a change whose reply was lost is not applied again', async () => {
  phone.networkMode = 'loseWriteReplies';
  phone.edit({ type: 'saveBeach', beachId: 'a' });
  await jest.advanceTimersByTimeAsync(300);
  phone.networkMode = 'offline';
  tablet.edit({ type: 'removeBeach', beachId: 'a' });
  await syncDevice(tablet);

  await syncDevice(phone);

  expect(server.getSavedBeachIds()).toEqual(['shared']);
});

describe('a phone restored from a backup that held an unsent change', () => {
  beforeEach(() => {
    phone.networkMode = tablet.networkMode = 'offline';
    phone.edit({ type: 'saveBeach', beachId: 'unsent' });
    tablet.restart('restored', phone.userData);
  });

  test('keeps its own edit when the original has synced a later one', async () => {
    tablet.edit({ type: 'saveBeach', beachId: 'a' });
    phone.edit({ type: 'saveBeach', beachId: 'b' });
    await syncDevice(phone);

    await syncDevice(tablet);

    expect(server.getSavedBeachIds()).toEqual(['shared', 'unsent', 'b', 'a']);
  });

  test('does not apply that change a second time', async () => {
    phone.edit({ type: 'removeBeach', beachId: 'unsent' });
    await syncDevice(phone);

    await syncDevice(tablet);

    expect(server.getSavedBeachIds()).toEqual(['shared']);
  });
});

test('a change made while a write is in flight follows it', async () => {
  phone.latencyMs = 100;
  phone.edit({ type: 'saveBeach', beachId: 'a' });
  await jest.advanceTimersByTimeAsync(400);

  phone.edit({ type: 'saveBeach', beachId: 'b' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(server.getSavedBeachIds()).toEqual(['shared', 'a', 'b']);
});

test('a failed run is retried until it succeeds', async () => {
  phone.networkMode = 'offline';
  phone.edit({ type: 'saveBeach', beachId: 'a' });
  await jest.advanceTimersByTimeAsync(5000);
  expect(phone.onOutcome).toHaveBeenLastCalledWith('failed');

  phone.networkMode = 'online';
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.onOutcome).toHaveBeenLastCalledWith('succeeded');
});

test('another device’s change arrives by polling', async () => {
  phone.edit({ type: 'updateUnits', fields: { lengthUnit: 'meters' } });

  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(tablet.userData.units.lengthUnit).toBe('meters');
});

test('a reply that arrives after another member has signed in is discarded', async () => {
  phone.latencyMs = 500;
  phone.engine.requestSync();
  await jest.advanceTimersByTimeAsync(300);

  assignOwner(phone.userData, 'ben');
  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.userData.savedBeaches).toEqual([]);
});
