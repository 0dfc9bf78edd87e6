import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import {
  STREAM_HEARTBEAT_INTERVAL_MS,
  STREAM_UNAUTHORIZED_CLOSE_CODE,
} from '@/server/src/shared/stream-protocol';
import { REQUEST_TIMEOUT_MS } from '@/services/api/ApiClient';
import {
  connectStream,
  HEARTBEAT_TIMEOUT_MS,
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
} from '@/services/stream/StreamConnection';
import { installFakeWebSocket } from '@/tests/support/fake-web-socket';

let sockets, options, disconnect, appStateListeners;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  appStateListeners = new Set();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  sockets = installFakeWebSocket();
  options = {
    apiUrl: 'https://api.example.com',
    token: 'session-token',
    onMessage: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  disconnect = connectStream(options);
});

afterEach(() => {
  disconnect();
  jest.mocked(Math.random).mockRestore();
});

function emitAppStates(...states) {
  for (const state of states) appStateListeners.forEach((listener) => listener(state));
}

/** Closes the current socket, and returns the fake time that passes before the next one opens. */
function measureRetryDelay() {
  const closedAt = Date.now();
  sockets.at(-1).emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

test('sends the token in the first message and not in the URL', () => {
  sockets[0].emitOpen();

  expect(sockets[0].url).toBe('wss://api.example.com/stream');
  expect(sockets[0].sentMessages).toEqual([{ token: 'session-token' }]);
});

test('passes each message to onMessage', () => {
  sockets[0].emitMessage({ type: 'eventUpdated', eventId: 'event-1' });

  expect(options.onMessage).toHaveBeenCalledWith({ type: 'eventUpdated', eventId: 'event-1' });
});

test('doubles the retry delay up to MAX_RETRY_DELAY_MS', () => {
  const delays = Array.from({ length: 7 }, measureRetryDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('shortens the retry delay by a random jitter', () => {
  jest.mocked(Math.random).mockReturnValue(0.5);

  expect(measureRetryDelay()).toBe(750);
});

test('resets the retry delay after a heartbeat', () => {
  measureRetryDelay();
  measureRetryDelay();
  sockets.at(-1).emitMessage({ type: 'heartbeat' });

  expect(measureRetryDelay()).toBe(MIN_RETRY_DELAY_MS);
});

test('keeps the socket while heartbeats arrive', () => {
  for (let count = 0; count < 5; count += 1) {
    sockets[0].emitMessage({ type: 'heartbeat' });
    jest.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);
  }

  expect(sockets).toMatchObject([{ isClosed: false }]);
});

test('replaces a socket that misses a heartbeat', () => {
  sockets[0].emitMessage({ type: 'ready' });
  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + MIN_RETRY_DELAY_MS);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('replaces a socket that never becomes ready', () => {
  sockets[0].emitOpen();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + MIN_RETRY_DELAY_MS);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('reconnects at once on returning from the background', () => {
  emitAppStates('inactive', 'background', 'inactive', 'active');

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('keeps the socket across a system prompt', () => {
  emitAppStates('inactive', 'active');

  expect(sockets).toMatchObject([{ isClosed: false }]);
});

test('reconnects at once when the API becomes reachable', () => {
  sockets[0].emitClose();
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(sockets).toHaveLength(2);
});

test('ignores the messages of a replaced socket', () => {
  emitAppStates('background', 'active');
  sockets[0].emitMessage({ type: 'ready' });

  expect(options.onMessage).not.toHaveBeenCalled();
});

test('calls onUnauthorized and stops on close code 4401', () => {
  sockets[0].emitClose(STREAM_UNAUTHORIZED_CLOSE_CODE);
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(options.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('opens no socket after disconnect', () => {
  disconnect();
  emitAppStates('background', 'active');
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(sockets).toMatchObject([{ isClosed: true }]);
});
