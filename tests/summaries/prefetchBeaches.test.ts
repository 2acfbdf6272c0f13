import { createApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { prefetchBeaches } from '@/summaries/prefetchBeaches';
import { createNotices } from '@/tests/notices/replies';
import { mockServer, NOW } from '@/tests/support/renderApp';
import { createConditions, createForecast, createTides } from '@/tests/support/replies';

const RESOURCES = ['notices', 'conditions', 'forecast', 'tides'];

/** Runs one pass with an empty memory cache, as after a launch, and returns the requested paths. */
async function runPass(beachIds: string[], signal = new AbortController().signal) {
  mockServer.resetHistory();
  const queryClient = createQueryClient({ cacheScope: 'test', getPinnedBeachIds: () => beachIds });
  const pass = prefetchBeaches(
    queryClient,
    createApiClient({ baseUrl: 'https://api.seaward.test' }),
    beachIds,
    signal,
  );
  await jest.advanceTimersByTimeAsync(10_000);
  await pass;
  queryClient.clear();
  return mockServer.history.get.map(({ url }) => url);
}

function listPaths(beachId: string) {
  return RESOURCES.map((resource) => `/beaches/${beachId}/${resource}`);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  mockServer.onGet(/\/unlisted\//).reply(404);
  mockServer.onGet(/\/tides$/).reply(200, createTides());
  mockServer.onGet(/\/notices$/).reply(200, createNotices());
  mockServer.onGet(/\/conditions$/).reply(200, createConditions());
  mockServer.onGet(/\/forecast$/).reply(200, createForecast());
});

test('beaches are requested one after another from the top', async () => {
  expect(await runPass(['first', 'second'])).toEqual([...listPaths('first'), ...listPaths('second')]);
});

test('recent stored copies are not requested again', async () => {
  await runPass(['first']);

  expect(await runPass(['first'])).toEqual([]);
});

test('after two hours all but the tides are requested again', async () => {
  await runPass(['first']);
  jest.setSystemTime(Date.parse('2027-07-17T15:41:00Z'));

  expect(await runPass(['first'])).toEqual(listPaths('first').slice(0, 3));
});

test('a beach that fails does not hold up the next', async () => {
  expect(await runPass(['unlisted', 'second'])).toEqual([...listPaths('unlisted'), ...listPaths('second')]);
});

test('an aborted pass requests nothing more', async () => {
  const controller = new AbortController();
  controller.abort();

  expect(await runPass(['first'], controller.signal)).toEqual([]);
});
