import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/server/src/shared/durations';
import {
  STREAM_HEARTBEAT_INTERVAL_MS,
  STREAM_PATH,
  STREAM_UNAUTHORIZED_CLOSE_CODE,
} from '@/server/src/shared/stream-protocol';
import { REQUEST_TIMEOUT_MS } from '@/services/api/ApiClient';
import type { Unsubscribe } from '@/services/HandlerSet';
import type { StreamMessage } from '@/types/api.generated';

export const HEARTBEAT_TIMEOUT_MS = STREAM_HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS;
export const MIN_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

type StreamOptions = {
  apiUrl: string;
  token: string;
  /** Each connection starts with a 'ready' message. Messages sent between connections are lost. */
  onMessage: (message: StreamMessage) => void;
  onUnauthorized: () => void;
};

/** The jitter keeps all phones from reconnecting at once after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

function addForegroundListener(listener: () => void): Unsubscribe {
  // iOS also reports 'active' after a system prompt, during which the socket stays open.
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasInBackground) listener();
    if (state !== 'inactive') wasInBackground = state === 'background';
  });
  return () => subscription.remove();
}

/** Keeps a WebSocket to the server open until the returned function is called. */
export function connectStream(options: StreamOptions): Unsubscribe {
  let socket: WebSocket | undefined;
  // The timeout of the open socket, or the delay before the next one.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleRetry(): void {
    closeSocket();
    restartTimer(openSocket, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function openSocket(): void {
    closeSocket();
    restartTimer(scheduleRetry, REQUEST_TIMEOUT_MS);
    socket = new WebSocket(options.apiUrl.replace(/^http/, 'ws') + STREAM_PATH);
    socket.onopen = () => socket?.send(JSON.stringify({ token: options.token }));
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data) as StreamMessage;
      // Only a heartbeat resets the backoff, so it also slows a connection that drops after 'ready'.
      if (message.type === 'heartbeat') failureCount = 0;
      restartTimer(scheduleRetry, HEARTBEAT_TIMEOUT_MS);
      options.onMessage(message);
    };
    socket.onclose = ({ code }) => {
      if (code !== STREAM_UNAUTHORIZED_CLOSE_CODE) return scheduleRetry();
      disconnect();
      options.onUnauthorized();
    };
  }

  // A socket that died in the background or with the network reports nothing, so it is replaced.
  const removeForegroundListener = addForegroundListener(openSocket);
  const removeOnlineListener = onlineManager.subscribe((isOnline) => isOnline && openSocket());

  function disconnect(): void {
    removeForegroundListener();
    removeOnlineListener();
    closeSocket();
  }

  openSocket();
  return disconnect;
}
