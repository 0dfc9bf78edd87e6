import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { sendMessage } from '../support/conversations';
import { readDataFiles } from '../support/data-files';
import { openDatabaseConsole } from '../support/database-console';
import { FakeClock } from '../support/fake-clock';
import { fetchUserIds, patchProfile, reportUser, ROOM_FIELDS } from '../support/profile-requests';
import { signIn } from '../support/sign-in';
import { createPublishedEvent } from '../support/test-events';
import { createEventInput } from '../support/test-inputs';
import { uploadPhoto, uploadRoomPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import { createMutualFollow, createTestUser, fetchJson } from '../support/test-users';

const PAGE = readFileSync(path.join(__dirname, '../../../docs/administration.md'), 'utf8');

/** [heading, statement] for each SQL block of the page. */
const DOCUMENTED_STATEMENTS = PAGE.split(/^#+ /m).flatMap((section) =>
  [...section.matchAll(/```sql([^`]+)```/g)].map(([, statement]) => [
    /.*/.exec(section)[0],
    statement,
  ]),
);

async function createFixture() {
  // unixepoch() in the statements reads the system clock.
  const server = await startTestServer({ clock: new FakeClock(Date.now()) });
  const connection = openDatabaseConsole(server);
  return {
    server,
    user: createTestUser(server, { email: 'maya@example.com' }),
    otherHost: createTestUser(server, { email: 'omar@example.com', isHost: true }),
    runStatement(heading, id) {
      const statement = new Map(DOCUMENTED_STATEMENTS).get(heading);
      return connection.prepare(statement.replace(/REPORT_ID|EVENT_ID|PHOTO_ID/, id)).all();
    },
  };
}

function createHostedEvent({ server, user, runStatement }) {
  runStatement('Grant the host role');
  return createPublishedEvent(server, { host: user });
}

const CHECKS_BY_HEADING = {
  async 'Grant the host role'({ server, user, runStatement }, heading) {
    expect(runStatement(heading)).toEqual([{ email: user.email, is_host: 1 }]);

    expect((await fetchJson(user, '/me')).roles).toContain('host');
    await user.api.post('/events').send(createEventInput(server)).expect(200);
  },

  async 'Revoke the host role'(fixture, heading) {
    const event = await createHostedEvent(fixture);

    fixture.runStatement(heading);

    expect((await fetchJson(fixture.user, '/me')).roles).not.toContain('host');
    await fixture.user.api.post(`${event.path}/cancel`).expect(403);
  },

  async "List a host's open events"(fixture, heading) {
    const event = await createHostedEvent(fixture);
    await createPublishedEvent(fixture.server);

    expect(fixture.runStatement(heading)).toMatchObject([{ id: event.id }]);
  },

  async 'Transfer an event'(fixture, heading) {
    const { otherHost, runStatement } = fixture;
    const event = await createHostedEvent(fixture);
    await otherHost.api.post(`${event.path}/rsvp`).expect(200);
    expect(runStatement(heading, event.id)).toEqual([]);
    await otherHost.api.delete(`${event.path}/rsvp`).expect(200);

    expect(runStatement(heading, event.id)).toEqual([{ title: event.title }]);

    const invitationPage = await fixture.server.api
      .get(new URL(event.publicUrl).pathname)
      .expect(200);
    expect(invitationPage.text).not.toContain('Hosted by');
    await otherHost.api.post(`${event.path}/cancel`).expect(200);
  },

  async 'List open reports'({ user, otherHost, runStatement }, heading) {
    await reportUser(otherHost, user, 'Spam');

    expect(runStatement(heading)).toMatchObject([
      { reporter_email: otherHost.email, target_email: user.email, reason: 'Spam' },
    ]);
  },

  async 'Read a reported profile'({ server, user, runStatement }, heading) {
    await uploadPhoto(user);

    const [row] = runStatement(heading);

    expect(row.first_name).toBe('Maya');
    expect(existsSync(path.join(server.dataDirectory, row.photo_path))).toBe(true);
  },

  async 'Read a reported room'({ server, user, runStatement }, heading) {
    await patchProfile(user, { ...ROOM_FIELDS, roomDescription: 'Pay first.' }).expect(200);
    await uploadRoomPhoto(user);

    const [row] = runStatement(heading);

    expect(row.room_description).toBe('Pay first.');
    expect(existsSync(path.join(server.dataDirectory, row.photo_path))).toBe(true);
  },

  async 'Read a reported event'(fixture, heading) {
    const { user, otherHost, runStatement } = fixture;
    const event = await createHostedEvent(fixture);
    await user.api.post(`${event.path}/host-messages`).send({ text: 'Bring cash' }).expect(200);
    await otherHost.api.post(`${event.path}/reports`).send({ reason: 'Scam' }).expect(204);
    await user.api.patch(event.path).send({ title: 'Edited' }).expect(200);
    const [report] = runStatement('List open reports');

    expect(report).toMatchObject({ event_id: event.id, target_email: user.email });
    expect(runStatement(heading, report.id)[0].event_text).toMatch(/Roommate Night.*Bring cash/s);
  },

  async 'Take down an event'(fixture, heading) {
    const { server, runStatement } = fixture;
    const event = await createHostedEvent(fixture);

    expect(runStatement(heading, event.id)).toEqual([{ event_id: event.id }]);
    await server.runJobs();

    const { text } = await server.api.get(new URL(event.publicUrl).pathname);
    expect(text).toContain('This event was cancelled');
    expect(text).not.toContain(event.title);
  },

  async 'Read a reported conversation'({ user, otherHost, runStatement }, heading) {
    await createMutualFollow(user, otherHost);
    const { createdAt } = (await sendMessage(user, otherHost, 'Wire the deposit')).body;
    await sendMessage(otherHost, user, 'No');
    await reportUser(otherHost, user);
    const [{ id }] = runStatement('List open reports');

    expect(runStatement(heading, id)).toMatchObject([
      {
        sender: 'target',
        text: 'Wire the deposit',
        sent_at_utc: createdAt.slice(0, 19).replace('T', ' '),
      },
      { sender: 'reporter', text: 'No' },
    ]);
  },

  async 'Close a report'({ user, otherHost, runStatement }, heading) {
    await reportUser(otherHost, user);
    await reportUser(user, otherHost);
    const [firstReport, secondReport] = runStatement('List open reports');

    runStatement(heading, firstReport.id);

    expect(runStatement('List open reports')).toEqual([secondReport]);
  },

  async 'Ban an account'({ user, otherHost, runStatement }, heading) {
    expect(await fetchUserIds(otherHost)).toEqual([user.userId]);

    runStatement(heading);

    await user.api.get('/me').expect(401);
    expect(await fetchUserIds(otherHost)).toEqual([]);
  },

  async 'List bans'({ server, user, runStatement }, heading) {
    runStatement('Ban an account');
    await server.runJobs();
    const purgeDate = new Date(server.clock.now() + 14 * DAY_MS).toISOString().slice(0, 10);

    expect(runStatement(heading)).toEqual([
      { email: user.email, purge_at_utc: expect.stringContaining(purgeDate) },
    ]);
  },

  async 'Lift a ban'({ server, user, otherHost, runStatement }, heading) {
    await createMutualFollow(user, otherHost);
    runStatement('Ban an account');
    await server.runJobs();
    server.clock.advanceBy(13 * DAY_MS);

    runStatement(heading);
    server.clock.advanceBy(2 * DAY_MS);
    await server.runJobs();

    await user.api.get('/me').expect(200);
    expect((await fetchJson(otherHost, '/profiles')).items).toMatchObject([{ isMutual: true }]);
  },

  async 'Ban the address of a deleted account'({ server, otherHost, runStatement }, heading) {
    const user = createTestUser(server, { email: 'sam+1@example.com' });
    await reportUser(otherHost, user);
    await user.api.delete('/me').expect(204);
    await server.runJobs();

    runStatement(heading, runStatement('List open reports')[0].id);

    expect((await signIn(server, 'sam+2@example.com')).body.code).toBe('ACCOUNT_BANNED');
    expect((await signIn(server, user.email)).body.code).toBe('ACCOUNT_BANNED');
  },

  async 'Delete an account'({ server, user, otherHost, runStatement }, heading) {
    runStatement(heading);

    await user.api.get('/me').expect(401);
    expect(await fetchUserIds(otherHost)).toEqual([]);
    await server.runJobs();
    expect(readDataFiles(server).includes(user.email)).toBe(false);
  },

  async 'Clear a lost photo'({ user, runStatement }, heading) {
    runStatement(heading, path.basename(await uploadPhoto(user)));

    expect((await fetchJson(user, '/me')).photoUrl).toBeNull();
  },

  async 'Clear a lost room photo'({ user, runStatement }, heading) {
    await patchProfile(user, ROOM_FIELDS).expect(200);

    runStatement(heading, `${path.basename(await uploadRoomPhoto(user))}-small`);

    expect((await fetchJson(user, '/me/profile')).roomPhotoUrls).toEqual([]);
  },

  'Find a label'({ runStatement }, heading) {
    expect(runStatement(heading)).toMatchObject([{ geohash5: 'dr5rm' }]);
  },

  async 'Correct a label'({ user, otherHost, runStatement }, heading) {
    await fetchUserIds(otherHost);

    const [{ label }] = runStatement(heading);

    expect((await fetchJson(otherHost, '/map')).cells).toMatchObject([
      { neighborhoodLabel: label },
    ]);
    expect(await fetchUserIds(otherHost, `/profiles?searchText=${label}`)).toEqual([user.userId]);
  },

  async 'Offer the other names again'({ user, runStatement }, heading) {
    runStatement('Correct a label');

    runStatement(heading);

    expect((await fetchJson(user, '/me/profile')).searchArea.neighborhoodLabel).toBe('Bushwick');
  },
};

test('every SQL statement of docs/administration.md has a check', () => {
  expect(DOCUMENTED_STATEMENTS.map(([heading]) => heading)).toEqual(Object.keys(CHECKS_BY_HEADING));
});

test.each(Object.keys(CHECKS_BY_HEADING))('"%s" works on a running server', async (heading) => {
  await CHECKS_BY_HEADING[heading](await createFixture(), heading);
});

test('the console command names the data directory of .env.example without a variable', () => {
  const exampleFile = readFileSync(path.join(__dirname, '../../.env.example'), 'utf8');
  const [, command] = /```sh([^`]+)```/.exec(PAGE);

  expect(command).toContain(` ${parseEnv(exampleFile).HOUSEWARM_DATA_DIRECTORY}/housewarm.db`);
  expect(command).not.toContain('$');
});
