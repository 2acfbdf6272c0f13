import type { Schemas } from '@/api/types';

import { getBackoffDelayMs } from './backoff';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

export type LiveEvent = Schemas['ServerMessage'] | { type: 'token_refused' };

type EventSocketOptions = {
  apiUrl: string;
  /** Read on each connection. The token goes in a message, never in the URL. */
  getToken: () => string | null;
  getBeachIds: () => string[];
  onEvent: (event: LiveEvent) => void;
};

type EventSocket = { sendSubscription: () => void; close: () => void };

/** Connects to `WS /events`, and reconnects with backoff until it is closed. */
export function openEventSocket({ apiUrl, getToken, getBeachIds, onEvent }: EventSocketOptions): EventSocket {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function sendMessage(message: Schemas['ClientMessage']): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function sendSubscription(): void {
    sendMessage({ type: 'subscribe', beachIds: getBeachIds() });
  }

  function connect(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`);
    socket.onopen = () => {
      const token = getToken();
      if (token) sendMessage({ type: 'authenticate', token });
      sendSubscription();
    };
    socket.onmessage = ({ data }) => {
      // A server that accepts a connection and drops it at once must not reset the backoff.
      failureCount = 0;
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
      if (code === TOKEN_REFUSED_CLOSE_CODE) onEvent({ type: 'token_refused' });
    };
  }

  function close(): void {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connect();
  return { sendSubscription, close };
}
