import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { retryWhileLocked } from '../database/write-lock';
import type { AppContext } from '../features/app-context';
import { isDiskFullError } from '../lib/storage-errors';
import { MINUTE_MS, SECOND_MS } from '../shared/durations';
import { enforceBans, purgeAccounts } from './account-jobs';
import { deleteExpiredRows } from './cleanup-job';
import { cancelEventsOfRevokedHosts, enforceTakedowns } from './event-jobs';
import { queueDueFollowUps } from './follow-up-job';
import { eraseRetainedMessages, sendDueUnreadMail, sendDueViewingReminders } from './message-jobs';
import {
  announceEvents,
  deleteExpiredNotifications,
  deliverQueuedMail,
  sendDueReminders,
} from './notification-jobs';
import { resolveDuePicks } from './pick-job';
import { enqueueDueRsvpMails } from './rsvp-mail-job';
import { expireMoveInWindows } from './search-status-job';

type Job = {
  run(context: AppContext, signal?: AbortSignal): void | Promise<void>;
  intervalMs: number;
};

// Every job reads its work from the database, so a restart or a failed run loses nothing.
const JOBS: Job[] = [
  { run: enforceTakedowns, intervalMs: 2 * SECOND_MS },
  { run: enforceBans, intervalMs: 15 * SECOND_MS },
  { run: cancelEventsOfRevokedHosts, intervalMs: 15 * SECOND_MS },
  { run: announceEvents, intervalMs: SECOND_MS },
  { run: sendDueReminders, intervalMs: 15 * SECOND_MS },
  { run: sendDueViewingReminders, intervalMs: 15 * SECOND_MS },
  { run: sendDueUnreadMail, intervalMs: 15 * SECOND_MS },
  { run: expireMoveInWindows, intervalMs: 10 * MINUTE_MS },
  { run: resolveDuePicks, intervalMs: 15 * SECOND_MS },
  { run: enqueueDueRsvpMails, intervalMs: 2 * SECOND_MS },
  { run: queueDueFollowUps, intervalMs: 15 * SECOND_MS },
  { run: deliverQueuedMail, intervalMs: 2 * SECOND_MS },
  { run: deleteExpiredRows, intervalMs: MINUTE_MS },
  { run: deleteExpiredNotifications, intervalMs: MINUTE_MS },
  { run: eraseRetainedMessages, intervalMs: MINUTE_MS },
  { run: purgeAccounts, intervalMs: MINUTE_MS },
];

export async function runJobsOnce(context: AppContext): Promise<void> {
  for (const job of JOBS) await job.run(context);
}

async function repeatJob(context: AppContext, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await retryWhileLocked(context.database, () => job.run(context, signal));
    } catch (error) {
      const message = isDiskFullError(error) ? 'disk full' : 'job failed';
      context.logger.error({ err: error, job: job.run.name }, message);
    }
    // sleep rejects only when signal aborts, which also ends the loop.
    await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

export function startJobs(context: AppContext): { stop(): Promise<void> } {
  const controller = new AbortController();
  // Each sleeping job listens for the abort.
  setMaxListeners(JOBS.length, controller.signal);
  const loops = JOBS.map((job) => repeatJob(context, job, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
