import supertest from 'supertest';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/shared/durations';
import { openDatabaseConsole } from '../support/database-console';
import { startFixtureServer, startServerProcess } from '../support/server-process';
import { createPublishedEvent } from '../support/test-events';
import { createTestUsers } from '../support/test-users';

// The same users RSVP to one event for each kill, and a user can have 10 future RSVPs.
const KILL_COUNT = 10;
const CONNECTION_COUNT = 8;
const CAPACITY = 10;

/** Sends concurrent RSVPs, and sends SIGKILL at acknowledgement number killThreshold. */
async function sendRsvpsUntilKilled(serverProcess, { event, users, killThreshold }) {
  const pendingUsers = users.values();
  const acknowledgedRsvps = [];

  async function sendRsvps() {
    for (const { userId, token } of pendingUsers) {
      const response = await supertest(serverProcess.url)
        .post(`${event.path}/rsvp`)
        .auth(token, { type: 'bearer' })
        .catch((error) => {
          if (acknowledgedRsvps.length < killThreshold) throw error;
        });
      if (!response) return;
      expect(response.status).toBe(200);
      acknowledgedRsvps.push({ eventId: event.id, userId, ...response.body });
      if (acknowledgedRsvps.length === killThreshold) serverProcess.sendSignal('SIGKILL');
    }
  }

  await Promise.all(Array.from({ length: CONNECTION_COUNT }, sendRsvps));
  expect(await serverProcess.waitForExit()).toEqual({ code: null, signal: 'SIGKILL' });
  return acknowledgedRsvps;
}

test(
  `keeps every acknowledged RSVP through ${KILL_COUNT} SIGKILLs under load`,
  { timeout: 10 * MINUTE_MS },
  async () => {
    const fixture = await startFixtureServer();
    const events = await Promise.all(
      Array.from({ length: KILL_COUNT }, () =>
        createPublishedEvent(fixture, { capacity: CAPACITY }),
      ),
    );
    const users = createTestUsers(fixture, 100);
    await fixture.stop();

    const acknowledgedRsvps = [];
    for (const [index, event] of events.entries()) {
      const serverProcess = await startServerProcess(fixture.dataDirectory);
      const load = { event, users, killThreshold: 1 + 6 * index };
      acknowledgedRsvps.push(...(await sendRsvpsUntilKilled(serverProcess, load)));
    }
    const recoveredProcess = await startServerProcess(fixture.dataDirectory);

    await supertest(recoveredProcess.url).get('/health').expect(200);
    const connection = openDatabaseConsole(fixture);
    expect(connection.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(connection.pragma('foreign_key_check')).toEqual([]);
    const storedRsvps = connection
      .prepare(
        `SELECT event_id AS eventId, user_id AS userId, state, waitlist_pos AS waitlistPos
         FROM rsvps ORDER BY waitlist_pos`,
      )
      .all();
    expect(storedRsvps).toEqual(expect.arrayContaining(acknowledgedRsvps));
    for (const event of events) {
      const positions = storedRsvps
        .filter((rsvp) => rsvp.eventId === event.id)
        .map((rsvp) => rsvp.waitlistPos);
      expect(positions).toEqual(
        positions.map((_, index) => (index < CAPACITY ? null : index - CAPACITY + 1)),
      );
    }
  },
);
