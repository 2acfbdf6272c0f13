import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { saveBeach } from '@/preferences/actions';
import { assignOwner } from '@/preferences/ownership';
import { listQueueEntries } from '@/preferences/queue';
import { createDefaultUserData, getSavedBeachIds, persistUserData, userDataState } from '@/preferences/store';

const STORAGE_KEY = 'seaward.userData';

/** What version 1 stores. Every later release must open it. */
const VERSION_1_DATA = {
  savedBeaches: [{ beachId: 'a', alertEnabled: true, alertLocalTime: '06:30' }],
  limits: { maxWaveFt: 2, maxWindMph: 10, maxGustMph: 15, avoidOnshore: true, avoidOffshore: false },
  units: { temperatureUnit: 'celsius', lengthUnit: 'meters' },
  customLimits: null,
  recentBeachIds: ['a'],
  ownerId: 'ana',
  beachIdsAtExpiry: ['a'],
  queuesByOwnerId: {
    ana: [
      { deviceId: 'id', changeNumber: 1, change: { type: 'saveBeach', beachId: 'a' } },
      { deviceId: 'id', changeNumber: 2, change: { type: 'removeBeach', beachId: 'b' } },
      { deviceId: 'id', changeNumber: 3, change: { type: 'moveBeach', beachId: 'a', previousBeachId: null } },
      {
        deviceId: 'id',
        changeNumber: 4,
        change: { type: 'updateAlert', beachId: 'a', fields: { alertEnabled: true } },
      },
      { deviceId: 'id', changeNumber: 5, change: { type: 'updateLimits', fields: { maxWaveFt: 2 } } },
      { deviceId: 'id', changeNumber: 6, change: { type: 'updateUnits', fields: { lengthUnit: 'meters' } } },
    ],
  },
  lastChangeNumber: 6,
};

async function restartApp() {
  Object.assign(userDataState, createDefaultUserData(), { deviceId: 'second-launch' });
  const stopWriting = await persistUserData();
  stopWriting();
}

test('data of version 1 opens unchanged', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, data: VERSION_1_DATA }));

  await restartApp();

  expect(userDataState).toMatchObject(VERSION_1_DATA);
});

test('the device id of an earlier launch is not loaded', async () => {
  const data = { ...VERSION_1_DATA, deviceId: 'first-launch' };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, data }));

  await restartApp();

  expect(userDataState.deviceId).toBe('second-launch');
});

test('a change and its queue entry both survive a restart', async () => {
  Object.assign(userDataState, createDefaultUserData(), { deviceId: 'first-launch' });
  const stopWriting = await persistUserData();
  assignOwner(userDataState, 'ana');
  saveBeach('a');
  await waitFor(async () => expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toBeNull());
  stopWriting();

  await restartApp();

  expect(getSavedBeachIds()).toEqual(['a']);
  expect(listQueueEntries(userDataState, 'savedBeaches')).toHaveLength(1);
});
