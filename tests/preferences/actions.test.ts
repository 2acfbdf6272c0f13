import {
  addRecentBeach,
  moveSavedBeach,
  removeSavedBeach,
  saveBeach,
  updateAlert,
  updateLimits,
} from '@/preferences/actions';
import { MAX_SAVED_BEACH_COUNT } from '@/preferences/model';
import { assignOwner, removeOwnerData } from '@/preferences/ownership';
import { listQueueEntries } from '@/preferences/queue';
import { createDefaultUserData, getSavedBeachIds, userDataState } from '@/preferences/store';

beforeEach(() => {
  Object.assign(userDataState, createDefaultUserData());
  ['a', 'b', 'c'].forEach(saveBeach);
});

test('saving a beach twice lists it once', () => {
  saveBeach('a');

  expect(getSavedBeachIds()).toEqual(['a', 'b', 'c']);
});

test('a full list refuses another beach', () => {
  for (let index = 3; index < MAX_SAVED_BEACH_COUNT; index += 1) saveBeach(`beach${index}`);

  expect(saveBeach('extra')).toBe(false);
  expect(getSavedBeachIds()).toHaveLength(MAX_SAVED_BEACH_COUNT);
});

test.each([
  ['c', null, ['c', 'a', 'b']],
  ['a', 'b', ['b', 'a', 'c']],
  ['c', 'absent', ['a', 'b', 'c']],
  ['absent', 'a', ['a', 'b', 'c']],
])('moving %s after %s gives %j', (beachId, previousBeachId, expectedIds) => {
  moveSavedBeach(beachId, previousBeachId);

  expect(getSavedBeachIds()).toEqual(expectedIds);
});

test('undoing a removal restores the position and the alert', () => {
  updateAlert('b', { alertEnabled: true, alertLocalTime: '07:30' });

  removeSavedBeach('b')();

  expect(userDataState.savedBeaches[1]).toEqual({
    beachId: 'b',
    alertEnabled: true,
    alertLocalTime: '07:30',
  });
});

test('undoing a removal after sign-out restores nothing', () => {
  assignOwner(userDataState, 'ana');
  const undoRemoval = removeSavedBeach('b');
  removeOwnerData(userDataState, 'ana');

  undoRemoval();

  expect(getSavedBeachIds()).toEqual([]);
});

test('a visitor queues no changes', () => {
  expect(userDataState.queuesByOwnerId).toEqual({});
});

test('an update queues only the fields that differ', () => {
  assignOwner(userDataState, 'ana');

  updateLimits({ ...userDataState.limits, maxWaveFt: 2 });

  expect(listQueueEntries(userDataState, 'limits').map(({ change }) => change)).toEqual([
    { type: 'updateLimits', fields: { maxWaveFt: 2 } },
  ]);
});

test('a reopened beach moves to the front of the recent beaches', () => {
  ['a', 'b', 'a'].forEach(addRecentBeach);

  expect(userDataState.recentBeachIds).toEqual(['a', 'b']);
});
