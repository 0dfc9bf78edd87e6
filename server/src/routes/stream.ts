import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';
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

const AUTHENTICATION_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_MESSAGE_BYTES = 1024;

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

function subscribeSocket(context: AppContext, socket: WebSocket, token: string): void {
  const session = findSession(context, token);
  if (!session) return socket.close(STREAM_UNAUTHORIZED_CLOSE_CODE);

  // The session is checked for every message, so a sign-out or ban takes effect at once.
  function sendMessage(message: StreamMessage): void {
    if (findSession(context, token)) sendJson(socket, message);
    else socket.close(STREAM_UNAUTHORIZED_CLOSE_CODE);
  }

  context.sockets.addSubscriber(session.userId, { socket, sendMessage });
  startHeartbeat(socket, () => sendMessage({ type: 'heartbeat' }));
  sendMessage({ type: 'ready' });
}

export function startStream(httpServer: Server, context: AppContext): { stop(): void } {
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: STREAM_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });

  socketServer.on('connection', (socket) => {
    const authenticationTimer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(authenticationTimer));
    socket.on('error', () => socket.terminate());
    socket.once('message', (message: Buffer) => {
      clearTimeout(authenticationTimer);
      subscribeSocket(context, socket, parseToken(message) ?? '');
    });
  });

  return {
    stop() {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
    },
  };
}
