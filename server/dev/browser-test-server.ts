// The entry that each Playwright worker forks. It starts and stops one server per test on IPC
// commands, and answers each command with { port }.
import { once } from 'node:events';

import express from 'express';
import { z } from 'zod';

import { findOrCreateUser } from '../src/features/accounts/users';
import { createSession } from '../src/features/auth/sessions';
import { runJobsOnce } from '../src/jobs/job-runner';
import { runCommand } from '../src/lib/run-command';
import { MovableClock } from './movable-clock';
import { resetLiveEvent } from './seed/live-event';
import { appendNumberedMessages } from './seed/numbered-messages';
import { grantHostRole } from './seed/sample-users';
import { prepareSeedData } from './seed/seed-data';
import { type DevServer, startDevServer } from './start-dev-server';

const startCommandSchema = z.object({
  type: z.literal('start'),
  dataDirectory: z.string(),
  port: z.int(),
  hasSampleData: z.boolean(),
});
const stopCommandSchema = z.object({ type: z.literal('stop') });
const sessionInputSchema = z.object({ email: z.email(), isHost: z.boolean().optional() });
const messagesInputSchema = z.object({
  senderId: z.string(),
  recipientId: z.string(),
  messageCount: z.int(),
});
const clockInputSchema = z.object({ epochMs: z.int() });

function addControlRoutes(
  { router, context, receivedMails }: DevServer,
  clock: MovableClock,
): void {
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

  router.post('/test/messages', express.json(), (request, response) => {
    const input = messagesInputSchema.parse(request.body);
    context.transactions.run(() => appendNumberedMessages(context, input));
    response.status(204).end();
  });

  router.get('/test/mails', (_request, response) => void response.json(receivedMails));
}

async function startTestServer(command: z.infer<typeof startCommandSchema>): Promise<DevServer> {
  const { dataDirectory, port, hasSampleData } = command;
  const clock = new MovableClock();
  const server = await startDevServer({ dataDirectory, listenAddress: '127.0.0.1', port, clock });
  addControlRoutes(server, clock);
  if (hasSampleData) {
    await prepareSeedData(server.context);
    // Every test starts at the beginning of the same round, however old its copy of the data is.
    server.context.transactions.run(() => resetLiveEvent(server.context));
  }
  return server;
}

async function receiveCommand(): Promise<unknown> {
  const messageArguments: unknown[] = await once(process, 'message');
  return messageArguments[0];
}

runCommand(async () => {
  process.once('disconnect', () => process.exit());
  while (process.connected) {
    const server = await startTestServer(startCommandSchema.parse(await receiveCommand()));
    process.send?.({ port: server.port });
    stopCommandSchema.parse(await receiveCommand());
    await server.stop();
    process.send?.({ port: server.port });
  }
});
