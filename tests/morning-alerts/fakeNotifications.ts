import type { NotificationPermission, NotificationService, PushToken } from '@/platform/notifications';

type Status = NotificationPermission['status'];

/** A phone's notification system. Tests change `device`, and call its listeners as the system would. */
export function createFakeNotifications(status: Status = 'undetermined') {
  const device = {
    status,
    promptAnswer: 'granted' as Status,
    token: 'first-token',
    tokenListeners: new Set<(token: PushToken) => void>(),
    tapListeners: new Set<() => void>(),
  };
  const getPermission = async () => ({
    status: device.status,
    canAskAgain: device.status === 'undetermined',
  });
  const service = {
    getPermission,
    requestPermission: jest.fn(() => {
      if (device.status === 'undetermined') device.status = device.promptAnswer;
      return getPermission();
    }),
    openSettings: jest.fn(async () => {}),
    getToken: jest.fn(async () => {
      const token: PushToken = { token: device.token, platform: 'ios' };
      device.tokenListeners.forEach((listener) => listener(token));
      return token;
    }),
    deleteToken: jest.fn(async () => {}),
    addTokenListener(listener: (token: PushToken) => void) {
      device.tokenListeners.add(listener);
      return () => void device.tokenListeners.delete(listener);
    },
    addTapListener(listener: () => void) {
      device.tapListeners.add(listener);
      return () => void device.tapListeners.delete(listener);
    },
  } satisfies NotificationService;
  return { ...service, device };
}
