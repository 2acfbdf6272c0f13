import { createDefaultPreferences, createSavedBeach, MAX_SAVED_BEACH_COUNT } from '@/preferences/model';
import { assignOwner, removeOwnerData } from '@/preferences/ownership';
import { listQueueEntries, rebaseSection, recordChange } from '@/preferences/queue';
import { createDefaultUserData, type UserData } from '@/preferences/store';

const ACCOUNT_LIMITS = {
  maxWaveFt: 6,
  maxWindMph: 20,
  maxGustMph: 30,
  avoidOnshore: true,
  avoidOffshore: false,
};

function createVisitorData(...beachIds: string[]): UserData {
  return { ...createDefaultUserData(), savedBeaches: beachIds.map(createSavedBeach) };
}

function createMemberData(...unsentBeachIds: string[]): UserData {
  const userData = createVisitorData(...unsentBeachIds);
  assignOwner(userData, 'ana', 'first-device-id');
  return userData;
}

function listBeachIds({ savedBeaches }: UserData) {
  return savedBeaches.map(({ beachId }) => beachId);
}

describe('at the first sign-in', () => {
  test('the visitor’s beaches follow the account’s, without duplicates', () => {
    const userData = createMemberData('a', 'b');

    rebaseSection(userData, 'savedBeaches', ['c', 'b'].map(createSavedBeach), 0);

    expect(listBeachIds(userData)).toEqual(['c', 'b', 'a']);
  });

  test('the account’s alert stays on for a beach that the visitor also saved', () => {
    const userData = createMemberData('a');
    const accountBeach = { beachId: 'a', alertEnabled: true, alertLocalTime: '07:30' };

    rebaseSection(userData, 'savedBeaches', [{ ...accountBeach }], 0);

    expect(userData.savedBeaches).toEqual([accountBeach]);
  });

  test('untouched limits and units queue nothing', () => {
    expect(createMemberData().queuesByOwnerId.ana?.entries).toEqual([]);
  });

  test('only the limits that the visitor changed replace the account’s', () => {
    const userData = createVisitorData();
    recordChange(userData, { type: 'updateLimits', fields: { maxWaveFt: 1 } });
    assignOwner(userData, 'ana', 'device-id');

    rebaseSection(userData, 'limits', { ...ACCOUNT_LIMITS }, 0);

    expect(userData.limits).toEqual({ ...ACCOUNT_LIMITS, maxWaveFt: 1 });
  });

  test('no beach is dropped past the saved-beach limit', () => {
    const userData = createMemberData('a');
    const fullList = Array.from({ length: MAX_SAVED_BEACH_COUNT }, (_, index) =>
      createSavedBeach(`beach${index}`),
    );

    rebaseSection(userData, 'savedBeaches', fullList, 0);

    expect(userData.savedBeaches).toHaveLength(MAX_SAVED_BEACH_COUNT + 1);
  });
});

describe('after an expired session', () => {
  test('the same member keeps the queue and its device id', () => {
    const userData = createMemberData('a');

    assignOwner(userData, 'ana', 'second-device-id');

    expect(userData.queuesByOwnerId.ana).toMatchObject({ deviceId: 'first-device-id', entries: [{}] });
  });

  test('another member gets neither the data nor the queue', () => {
    const userData = createMemberData('a');
    recordChange(userData, { type: 'updateLimits', fields: ACCOUNT_LIMITS });

    assignOwner(userData, 'ben', 'second-device-id');

    expect(userData).toMatchObject(createDefaultPreferences());
    expect(userData.queuesByOwnerId.ben?.entries).toEqual([]);
  });

  test('unsent changes return with their owner after another member has signed in and out', () => {
    const userData = createMemberData('a');
    assignOwner(userData, 'ben', 'second-device-id');
    removeOwnerData(userData, 'ben');

    assignOwner(userData, 'ana', 'third-device-id');
    rebaseSection(userData, 'savedBeaches', [], 0);

    expect(listBeachIds(userData)).toEqual(['a']);
  });
});

test('removing the owner’s data leaves a new visitor’s', () => {
  const userData = { ...createMemberData('a'), recentBeachIds: ['a'], customLimits: ACCOUNT_LIMITS };

  removeOwnerData(userData, 'ana');

  expect(userData).toEqual({ ...createDefaultUserData(), lastChangeNumber: expect.any(Number) });
});

test('a change number is not reused when the counter’s last write was lost', () => {
  jest.useFakeTimers();
  const userData = createMemberData();
  const storedData: UserData = JSON.parse(JSON.stringify(userData));
  recordChange(userData, { type: 'saveBeach', beachId: 'a' });
  jest.advanceTimersByTime(1000);

  recordChange(storedData, { type: 'saveBeach', beachId: 'b' });
  rebaseSection(storedData, 'savedBeaches', [createSavedBeach('a')], userData.lastChangeNumber);

  expect(listQueueEntries(storedData, 'savedBeaches')).toHaveLength(1);
});
