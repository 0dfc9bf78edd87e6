import { expect, onTestFinished, test, vi } from 'vitest';

import { startJobs } from '../../src/jobs/job-runner';
import { MINUTE_MS } from '../../src/shared/durations';
import { openDatabaseConsole } from '../support/database-console';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const POLL_OPTIONS = { timeout: MINUTE_MS };

function throwInjectedError() {
  throw new Error('injected error');
}

test('acknowledges a committed RSVP when its post-commit callback throws', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  vi.spyOn(server.context.sockets, 'isConnected').mockReturnValue(true);
  vi.spyOn(server.context.sockets, 'sendToUser').mockImplementation(throwInjectedError);
  const logError = vi.spyOn(server.context.logger, 'error');

  const response = await createTestUser(server).api.post(`${event.path}/rsvp`);

  expect(response.body).toEqual({ state: 'confirmed', waitlistPos: null });
  expect(logError).toHaveBeenCalledWith({ err: new Error('injected error') }, expect.any(String));
});

test('runs the remaining post-commit callbacks after one throws', async () => {
  const { transactions } = (await startTestServer()).context;
  const secondCallback = vi.fn();

  transactions.run(() => {
    transactions.runAfterCommit(throwInjectedError);
    transactions.runAfterCommit(secondCallback);
  });

  expect(secondCallback).toHaveBeenCalledOnce();
});

test('repeats a job that failed under the write lock', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const [attendee] = await createAttendees(server, event, 1);
  await event.host.api.post(`${event.path}/cancel`).expect(200);
  const connection = openDatabaseConsole(server).exec('BEGIN IMMEDIATE');
  const logError = vi.spyOn(server.context.logger, 'error');
  const listFailedJobs = () => logError.mock.calls.map(([fields]) => fields.job);

  const jobs = startJobs(server.context);
  onTestFinished(() => jobs.stop());
  await expect.poll(listFailedJobs, POLL_OPTIONS).toContain('deliverQueuedMail');
  connection.exec('ROLLBACK');

  await expect
    .poll(() => server.mailer.listMessagesTo(attendee.email), POLL_OPTIONS)
    .toHaveLength(1);
});
