import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Config } from './config';
import type { App } from './create-app';
import { startStream } from './routes/stream';
import { SECOND_MS } from './shared/durations';

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;

export type RunningServer = {
  port: number;
  /** Refuses new connections, and resolves once the requests in flight have finished. */
  stop(): Promise<void>;
};

export async function startServer(
  { expressApp, context }: App,
  { listenAddress, port }: Pick<Config, 'listenAddress' | 'port'>,
): Promise<RunningServer> {
  const httpServer = createServer(expressApp).listen(port, listenAddress);
  await once(httpServer, 'listening');
  const stream = startStream(httpServer, context);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
      stream.stop();
      await once(httpServer.close(), 'close');
      clearTimeout(drainTimer);
    },
  };
}
