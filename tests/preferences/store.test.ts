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
  queuesByOwnerId: {
    ana: {
      deviceId: 'device-id',
      entries: [
        { changeNumber: 1, change: { type: 'saveBeach', beachId: 'a' } },
        { changeNumber: 2, change: { type: 'removeBeach', beachId: 'b' } },
        { changeNumber: 3, change: { type: 'moveBeach', beachId: 'a', previousBeachId: null } },
        { changeNumber: 4, change: { type: 'updateAlert', beachId: 'a', fields: { alertEnabled: true } } },
        { changeNumber: 5, change: { type: 'updateLimits', fields: { maxWaveFt: 2 } } },
        { changeNumber: 6, change: { type: 'updateUnits', fields: { lengthUnit: 'meters' } } },
      ],
    },
  },
  lastChangeNumber: 6,
};

async function restartApp() {
  Object.assign(userDataState, createDefaultUserData());
  const stopWriting = await persistUserData();
  stopWriting();
}

test('data of version 1 opens unchanged', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, data: VERSION_1_DATA }));

  await restartApp();

  expect(userDataState).toEqual(VERSION_1_DATA);
});

test('a change and its queue entry both survive a restart', async () => {
  Object.assign(userDataState, createDefaultUserData());
  const stopWriting = await persistUserData();
  assignOwner(userDataState, 'ana', 'device-id');
  saveBeach('a');
  await waitFor(async () => expect(await AsyncStorage.getItem(STORAGE_KEY)).not.toBeNull());
  stopWriting();

  await restartApp();

  expect(getSavedBeachIds()).toEqual(['a']);
  expect(listQueueEntries(userDataState, 'savedBeaches')).toHaveLength(1);
});
