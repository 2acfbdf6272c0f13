import { getBackoffDelayMs } from '@/live-updates/backoff';
import { openEventSocket } from '@/live-updates/eventSocket';
import { listSubscribedBeachIds, subscribeToBeach } from '@/live-updates/subscriptions';
import { FakeWebSocket } from '@/tests/support/FakeWebSocket';

const onEvent = jest.fn();

function openSocket(token: string | null = 'secret') {
  return openEventSocket({
    apiUrl: 'https://api.seaward.test',
    getToken: () => token,
    getBeachIds: () => ['a'],
    onEvent,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  onEvent.mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.mocked(Math.random).mockRestore();
});

test('the token goes in the first message and not in the URL', () => {
  openSocket();

  FakeWebSocket.getLatest().acceptConnection();

  expect(FakeWebSocket.getLatest().url).toBe('wss://api.seaward.test/events');
  expect(FakeWebSocket.getLatest().sentMessages[0]).toEqual({ type: 'authenticate', token: 'secret' });
});

test('a visitor only subscribes', () => {
  openSocket(null);

  FakeWebSocket.getLatest().acceptConnection();

  expect(FakeWebSocket.getLatest().sentMessages).toEqual([{ type: 'subscribe', beachIds: ['a'] }]);
});

test('the backoff doubles up to a minute', () => {
  expect([1, 2, 3, 7, 5000].map(getBackoffDelayMs)).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('a second failure in a row waits longer', () => {
  openSocket();
  FakeWebSocket.getLatest().close(1013);
  jest.advanceTimersByTime(1000);

  FakeWebSocket.getLatest().close(1013);
  jest.advanceTimersByTime(1999);
  expect(FakeWebSocket.instances).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(FakeWebSocket.instances).toHaveLength(3);
});

test('a message resets the backoff', () => {
  openSocket();
  FakeWebSocket.getLatest().close(1013);
  jest.advanceTimersByTime(1000);
  FakeWebSocket.getLatest().receiveMessage({ type: 'authenticated' });

  FakeWebSocket.getLatest().close(1013);
  jest.advanceTimersByTime(1000);

  expect(FakeWebSocket.instances).toHaveLength(3);
});

test('close code 4401 is reported as a refused token', () => {
  openSocket();

  FakeWebSocket.getLatest().close(4401);

  expect(onEvent).toHaveBeenCalledWith({ type: 'token_refused' });
});

test('closing cancels a scheduled reconnection', () => {
  const socket = openSocket();
  FakeWebSocket.getLatest().close(1013);

  socket.close();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('a beach stays subscribed until its last subscriber leaves', () => {
  const [unsubscribeFirst, unsubscribeSecond] = ['a', 'a'].map(subscribeToBeach);

  unsubscribeFirst!();
  expect(listSubscribedBeachIds()).toEqual(['a']);
  unsubscribeSecond!();
  expect(listSubscribedBeachIds()).toEqual([]);
});

test('past the server’s limit, the 20 newest subscriptions are sent', () => {
  const beachIds = Array.from({ length: 25 }, (_, index) => `beach${index}`);
  const unsubscribeFunctions = beachIds.map(subscribeToBeach);

  expect(listSubscribedBeachIds()).toEqual(beachIds.slice(5).reverse());
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
});
