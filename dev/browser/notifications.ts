import axios from 'axios';

import type { NotificationPermission, NotificationService } from '@/platform/notifications';
import { showToast } from '@/ui/toast';

import { standInPushToken } from '../standInPushToken';

const PERMISSION_KEY = 'dev.notificationPermission';
const LAST_PUSH_KEY = 'dev.lastPushId';
const POLL_INTERVAL_MS = 3000;

type LoggedPush = { id: string; title: string; body: string };

function readPermission(): NotificationPermission {
  const status = (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission['status'];
  return { status, canAskAgain: status === 'undetermined' };
}

function promptForPermission(): void {
  const isAllowed = window.confirm('Allow Seaward to send you notifications?');
  localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
}

/** Shows the dev server's newest push to this browser as a toast, once. */
async function showNewPush(apiUrl: string, onTap: () => void): Promise<void> {
  if (readPermission().status !== 'granted') return;
  const { token } = await standInPushToken.getToken();
  const [push] = (await axios.get<LoggedPush[]>(`${apiUrl}/dev/pushes`, { params: { token } })).data;
  if (!push || push.id === localStorage.getItem(LAST_PUSH_KEY)) return;
  localStorage.setItem(LAST_PUSH_KEY, push.id);
  showToast(`${push.title}\n${push.body}`, { label: 'Open', onPress: onTap });
}

/** A confirm dialog stands in for the system's prompt and settings, and a toast for a notification. */
export function createBrowserNotifications(apiUrl: string): NotificationService {
  return {
    ...standInPushToken,
    getPermission: async () => readPermission(),
    async requestPermission() {
      if (readPermission().canAskAgain) promptForPermission();
      return readPermission();
    },
    async openSettings() {
      promptForPermission();
      // A phone leaves the foreground for its settings, and the app reads the permission on return.
      location.reload();
    },
    addTapListener(listener) {
      const timer = setInterval(() => showNewPush(apiUrl, listener).catch(() => undefined), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
