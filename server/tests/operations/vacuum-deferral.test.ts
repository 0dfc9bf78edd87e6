import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { openDatabaseConsole } from '../support/database-console';
import { createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

/** Purges an account one hour before an event, so that its VACUUM is due during the check-in. */
async function createScenario(eventDurationMs) {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const connection = openDatabaseConsole(server);
  connection.prepare('UPDATE events SET ends_at = starts_at + ?').run(eventDurationMs);
  server.clock.setTime(event.startsAt, -HOUR_MS);
  await createTestUser(server).api.delete('/me').expect(204);
  await server.runJobs();

  async function isVacuumPendingAt(offsetFromStartMs) {
    server.clock.setTime(event.startsAt, offsetFromStartMs);
    await server.runJobs();
    return connection.prepare('SELECT * FROM vacuum_requests').get() !== undefined;
  }
  return { event, isVacuumPendingAt };
}

test('defers VACUUM from the check-in until the end of an event', async () => {
  const { isVacuumPendingAt } = await createScenario(2 * HOUR_MS);

  expect(await isVacuumPendingAt(-10 * MINUTE_MS)).toBe(true);
  expect(await isVacuumPendingAt(2 * HOUR_MS - 1)).toBe(true);
  expect(await isVacuumPendingAt(2 * HOUR_MS)).toBe(false);
});

test('runs VACUUM during an event 5 hours and 45 minutes after the purge', async () => {
  const { isVacuumPendingAt } = await createScenario(20 * HOUR_MS);

  expect(await isVacuumPendingAt(4 * HOUR_MS + 44 * MINUTE_MS)).toBe(true);
  expect(await isVacuumPendingAt(4 * HOUR_MS + 45 * MINUTE_MS)).toBe(false);
});

test('does not defer VACUUM for a cancelled event', async () => {
  const { event, isVacuumPendingAt } = await createScenario(2 * HOUR_MS);

  await event.host.api.post(`${event.path}/cancel`).expect(200);

  expect(await isVacuumPendingAt(0)).toBe(false);
});
