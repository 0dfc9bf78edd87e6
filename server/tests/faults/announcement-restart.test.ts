import { expect, test } from 'vitest';

import { announceEvents } from '../../src/jobs/notification-jobs';
import { createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

const RECIPIENT_COUNT = 1800;

function listNotifiedUserIds({ context }) {
  return context.database.$client
    .prepare("SELECT user_id FROM notifications WHERE type = 'newEvent' ORDER BY user_id")
    .pluck()
    .all();
}

async function publishToRecipients() {
  const server = await startTestServer();
  const recipientIds = createTestUsers(server, RECIPIENT_COUNT).map((user) => user.userId);
  await createPublishedEvent(server);
  return { server, recipientIds: recipientIds.sort() };
}

async function expectCompletionAfterRestart(server, recipientIds) {
  const notifiedCount = listNotifiedUserIds(server).length;
  expect(notifiedCount).toBeGreaterThan(0);
  expect(notifiedCount).toBeLessThan(RECIPIENT_COUNT);

  const restartedServer = await server.restart();
  await restartedServer.runJobs();

  expect(listNotifiedUserIds(restartedServer)).toEqual(recipientIds);
}

test('notifies each recipient once after a restart between batches', async () => {
  const { server, recipientIds } = await publishToRecipients();

  const controller = new AbortController();
  const jobPromise = announceEvents(server.context, controller.signal);
  controller.abort();
  await jobPromise;

  await expectCompletionAfterRestart(server, recipientIds);
});

test('notifies each recipient once after a restart in the middle of a batch', async () => {
  const { server, recipientIds } = await publishToRecipients();

  // A temporary trigger ends with its connection, so the restart removes it.
  server.context.database.$client.exec(`
    CREATE TEMP TRIGGER interrupt_batch BEFORE INSERT ON notifications
    WHEN NEW.user_id = '${recipientIds[1234]}'
    BEGIN SELECT RAISE(ROLLBACK, 'batch interrupted'); END`);
  await expect(announceEvents(server.context)).rejects.toThrow('batch interrupted');

  await expectCompletionAfterRestart(server, recipientIds);
});
