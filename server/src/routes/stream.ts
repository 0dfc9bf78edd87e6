import type { Server } from 'node:http';

import { type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';

import type { AppContext, StreamMessage } from '../features/app-context';
import { findSession } from '../features/auth/sessions';
import { sendJson } from '../lib/socket-registry';
import { SECOND_MS } from '../shared/durations';
import {
  STREAM_HEARTBEAT_INTERVAL_MS,
  STREAM_PATH,
  STREAM_UNAUTHORIZED_CLOSE_CODE,
} from '../shared/stream-protocol';

export const AUTHENTICATION_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_MESSAGE_BYTES = 1024;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

const firstMessageSchema = z.object({ token: z.string() });

function parseToken(message: Buffer): string | undefined {
  try {
    return firstMessageSchema.parse(JSON.parse(message.toString())).token;
  } catch {
    return undefined;
  }
}

/** Terminates a socket that leaves a ping unanswered for one interval. */
function startHeartbeat(socket: WebSocket, sendHeartbeat: () => void): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    // JavaScript clients cannot observe ping frames, so they also get a message.
    sendHeartbeat();
  }, STREAM_HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

/** An exception that escaped a socket listener or a timer would end the process. */
function runSocketCallback({ logger }: AppContext, socket: WebSocket, callback: () => void): void {
  try {
    callback();
  } catch (error) {
    logger.error({ err: error }, 'socket callback failed');
    socket.close(INTERNAL_ERROR_CLOSE_CODE);
  }
}

function subscribeSocket(
  context: AppContext,
  socket: WebSocket,
  { userId, token }: { userId: string; token: string },
): void {
  // The session is checked for every message, so nothing is sent after a sign-out or ban.
  function sendMessage(message: StreamMessage): void {
    runSocketCallback(context, socket, () => {
      if (findSession(context, token)) sendJson(socket, message);
      else socket.close(STREAM_UNAUTHORIZED_CLOSE_CODE);
    });
  }

  context.sockets.addSubscriber(userId, { socket, sendMessage });
  startHeartbeat(socket, () => sendMessage({ type: 'heartbeat' }));
  sendMessage({ type: 'ready' });
}

function handleConnection(context: AppContext, socket: WebSocket): void {
  // The timer also ends a refused socket whose peer never answers the close frame.
  const authenticationTimer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);

  function authenticateSocket(message: Buffer): void {
    const token = parseToken(message) ?? '';
    const session = findSession(context, token);
    if (!session) return socket.close(STREAM_UNAUTHORIZED_CLOSE_CODE);
    clearTimeout(authenticationTimer);
    subscribeSocket(context, socket, { userId: session.userId, token });
  }

  socket.once('message', (message: Buffer) =>
    runSocketCallback(context, socket, () => authenticateSocket(message)),
  );
  socket.on('error', () => socket.terminate());
  socket.once('close', () => clearTimeout(authenticationTimer));
}

export function startStream(httpServer: Server, context: AppContext): { stop(): void } {
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: STREAM_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  socketServer.on('connection', (socket) => handleConnection(context, socket));
  // ws re-emits the HTTP server's errors, such as a failed accept.
  socketServer.on('error', (error) => context.logger.error({ err: error }, 'listener failed'));

  return {
    stop() {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
    },
  };
}
