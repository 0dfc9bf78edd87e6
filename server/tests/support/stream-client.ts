import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { STREAM_PATH } from '../../src/shared/stream-protocol';

/** Opens a WebSocket without authenticating it, and terminates it when the test finishes. */
export async function openStream(server, socketOptions = {}) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}${STREAM_PATH}`, socketOptions);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const closeCodePromise = new Promise((resolve) => socket.once('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  function waitForSocketEvent(eventName) {
    const closeErrorPromise = closeCodePromise.then((closeCode) => {
      throw new Error(`socket closed with code ${closeCode} before the ${eventName} event`);
    });
    return Promise.race([once(socket, eventName), closeErrorPromise]);
  }

  return {
    socket,
    /** Resolves with the close code. */
    waitForClose: () => closeCodePromise,
    /** Removes and returns the oldest unread message, waiting for one if there is none. */
    async readMessage() {
      if (messages.length === 0) await waitForSocketEvent('message');
      return messages.shift();
    },
    /**
     * Removes and returns every message that the server has sent so far. Frames arrive in order,
     * so the pong proves that no earlier message is still in transit.
     */
    async drainMessages() {
      socket.ping();
      await waitForSocketEvent('pong');
      return messages.splice(0);
    },
  };
}

/** Opens a WebSocket, authenticates it as user, and consumes the ready message. */
export async function connectStream(server, user, socketOptions = {}) {
  const client = await openStream(server, socketOptions);
  client.socket.send(JSON.stringify({ token: user.token }));
  await client.readMessage();
  return client;
}
