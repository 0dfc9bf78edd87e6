import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Config } from './config';
import type { App } from './create-app';
import { createMessageClasses } from './lib/express-message-classes';
import { startStream } from './routes/stream';
import { SECOND_MS } from './shared/durations';

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
// Longer than a reverse proxy's usual 60 s, so the proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

type RunningServer = {
  port: number;
  /** Refuses new connections, and resolves once the requests in flight have finished. */
  stop(): Promise<void>;
};

export async function startServer(
  { expressApp, context }: App,
  { listenAddress, port }: Pick<Config, 'listenAddress' | 'port'>,
): Promise<RunningServer> {
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, ...createMessageClasses(expressApp) },
    expressApp,
  );
  // close() ends only the keep-alive connections that are idle at that moment.
  httpServer.on('request', ({ socket }, response) => {
    response.on('finish', () => {
      if (!httpServer.listening) socket.destroySoon();
    });
  });
  await once(httpServer.listen(port, listenAddress), 'listening');
  const stream = startStream(httpServer, context);

  function abortRequests(): void {
    context.logger.warn({ timeoutMs: DRAIN_TIMEOUT_MS }, 'drain timed out');
    httpServer.closeAllConnections();
  }

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      const drainTimer = setTimeout(abortRequests, DRAIN_TIMEOUT_MS);
      stream.stop();
      await once(httpServer.close(), 'close');
      clearTimeout(drainTimer);
    },
  };
}
