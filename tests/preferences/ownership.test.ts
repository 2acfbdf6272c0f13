import { createDefaultPreferences, createSavedBeach, MAX_SAVED_BEACH_COUNT } from '@/preferences/model';
import { assignOwner, markOwnerExpired, removeOwnerData } from '@/preferences/ownership';
import { rebaseSection, recordChange } from '@/preferences/queue';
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
  assignOwner(userData, 'ana');
  return userData;
}

function listBeachIds({ savedBeaches }: UserData) {
  return savedBeaches.map(({ beachId }) => beachId);
}

describe('at the first sign-in', () => {
  test('the visitor’s beaches follow the account’s, without duplicates', () => {
    const userData = createMemberData('a', 'b');

    rebaseSection(userData, 'savedBeaches', ['c', 'b'].map(createSavedBeach));

    expect(listBeachIds(userData)).toEqual(['c', 'b', 'a']);
  });

  test('the account’s alert stays on for a beach that the visitor also saved', () => {
    const userData = createMemberData('a');
    const accountBeach = { beachId: 'a', alertEnabled: true, alertLocalTime: '07:30' };

    rebaseSection(userData, 'savedBeaches', [{ ...accountBeach }]);

    expect(userData.savedBeaches).toEqual([accountBeach]);
  });

  test('untouched limits and units queue nothing', () => {
    expect(createMemberData().queuesByOwnerId).toEqual({});
  });

  test('only the limits that the visitor changed replace the account’s', () => {
    const userData = createVisitorData();
    recordChange(userData, { type: 'updateLimits', fields: { maxWaveFt: 1 } });
    assignOwner(userData, 'ana');

    rebaseSection(userData, 'limits', { ...ACCOUNT_LIMITS });

    expect(userData.limits).toEqual({ ...ACCOUNT_LIMITS, maxWaveFt: 1 });
  });

  test('no beach is dropped past the saved-beach limit', () => {
    const userData = createMemberData('a');
    const fullList = Array.from({ length: MAX_SAVED_BEACH_COUNT }, (_, index) =>
      createSavedBeach(`beach${index}`),
    );

    rebaseSection(userData, 'savedBeaches', fullList);

    expect(userData.savedBeaches).toHaveLength(MAX_SAVED_BEACH_COUNT + 1);
  });
});

describe('after an expired session', () => {
  test('the same member keeps the queue', () => {
    const userData = createMemberData('a');

    assignOwner(userData, 'ana');

    expect(userData.queuesByOwnerId.ana).toMatchObject([{ change: { type: 'saveBeach', beachId: 'a' } }]);
  });

  test('another member gets neither the data nor the queue', () => {
    const userData = createMemberData('a');
    recordChange(userData, { type: 'updateLimits', fields: ACCOUNT_LIMITS });
    markOwnerExpired(userData);

    assignOwner(userData, 'ben');

    expect(userData).toMatchObject(createDefaultPreferences());
    expect(userData.queuesByOwnerId.ben).toBeUndefined();
  });

  test.each([
    ['ana', ['a', 'b']],
    ['ben', ['b']],
  ])('a beach saved since then merges when %s signs in', (memberId, expectedBeachIds) => {
    const userData = createMemberData('a');
    markOwnerExpired(userData);
    recordChange(userData, { type: 'saveBeach', beachId: 'b' });

    assignOwner(userData, memberId);
    rebaseSection(userData, 'savedBeaches', []);

    expect(listBeachIds(userData)).toEqual(expectedBeachIds);
  });

  test('the owner’s beach does not reach another member by being removed and restored', () => {
    const userData = createMemberData('a');
    markOwnerExpired(userData);
    recordChange(userData, { type: 'removeBeach', beachId: 'a' });
    recordChange(userData, { type: 'saveBeach', beachId: 'a' });

    assignOwner(userData, 'ben');

    expect(userData.savedBeaches).toEqual([]);
  });

  test('unsent changes return with their owner after another member has signed in and out', () => {
    const userData = createMemberData('a');
    assignOwner(userData, 'ben');
    removeOwnerData(userData, 'ben');

    assignOwner(userData, 'ana');
    rebaseSection(userData, 'savedBeaches', []);

    expect(listBeachIds(userData)).toEqual(['a']);
  });
});

test('removing the owner’s data leaves a new visitor’s', () => {
  const userData = { ...createMemberData('a'), recentBeachIds: ['a'], customLimits: ACCOUNT_LIMITS };

  removeOwnerData(userData, 'ana');

  expect(userData).toEqual({ ...createDefaultUserData(), lastChangeNumber: 1, deviceId: userData.deviceId });
});
