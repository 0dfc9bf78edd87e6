// The entry that Playwright forks once per test. It sends { port } over IPC when it is ready.
import { parseArgs } from 'node:util';

import express from 'express';
import { z } from 'zod';

import { findOrCreateUser } from '../src/features/accounts/users';
import { createSession } from '../src/features/auth/sessions';
import { runJobsOnce } from '../src/jobs/job-runner';
import { runCommand } from '../src/lib/run-command';
import { MovableClock } from './movable-clock';
import { resetLiveEvent } from './seed/live-event';
import { grantHostRole } from './seed/sample-users';
import { prepareSeedData } from './seed/seed-data';
import { type DevServer, startDevServer } from './start-dev-server';

const sessionInputSchema = z.object({ email: z.email(), isHost: z.boolean().optional() });
const clockInputSchema = z.object({ epochMs: z.int() });

function addControlRoutes(
  { router, context, receivedMails }: DevServer,
  clock: MovableClock,
): void {
  // The app reads the server's time from this header, which Node sets from the system clock.
  router.use((_request, response, next) => {
    response.set('Date', new Date(clock.now()).toUTCString());
    next();
  });

  router.post('/test/sessions', express.json(), (request, response) => {
    const { email, isHost } = sessionInputSchema.parse(request.body);
    const session = context.transactions.run(() => {
      const userId = findOrCreateUser(context, email).id;
      if (isHost) grantHostRole(context, userId);
      return { userId, token: createSession(context, userId) };
    });
    response.json(session);
  });

  router.put('/test/clock', express.json(), async (request, response) => {
    clock.setTime(clockInputSchema.parse(request.body).epochMs);
    await runJobsOnce(context);
    response.status(204).end();
  });

  router.get('/test/mails', (_request, response) => void response.json(receivedMails));
}

runCommand(async () => {
  process.once('disconnect', () => process.exit());
  const { values } = parseArgs({
    options: {
      'data-directory': { type: 'string', default: '' },
      port: { type: 'string', default: '0' },
      'sample-data': { type: 'boolean', default: false },
    },
  });
  const clock = new MovableClock();
  const server = await startDevServer({
    dataDirectory: values['data-directory'],
    listenAddress: '127.0.0.1',
    port: Number(values.port),
    clock,
  });
  addControlRoutes(server, clock);
  if (values['sample-data']) {
    await prepareSeedData(server.context);
    // Every test starts at the beginning of the same round, however old its copy of the data is.
    server.context.transactions.run(() => resetLiveEvent(server.context));
  }
  process.send?.({ port: server.port });
});
