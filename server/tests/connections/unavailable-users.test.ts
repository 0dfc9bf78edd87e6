import { describe, expect, test } from 'vitest';

import { banUser, openDatabaseConsole } from '../support/database-console';
import { blockUser, fetchUserIds, reportUser } from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import { createMutualFollow, createTestUsers, fetchJson } from '../support/test-users';

const CAUSES = {
  block: ({ subject, viewer }) => blockUser(subject, viewer),
  ban: ({ server, subject }) => banUser(server, subject),
  deletion: ({ subject }) => subject.api.delete('/me').expect(204),
  async purge({ server, subject }) {
    await subject.api.delete('/me').expect(204);
    await server.runJobs();
  },
};

async function createScenario() {
  const server = await startTestServer();
  const [viewer, subject] = createTestUsers(server, 2);
  return { server, viewer, subject, now: new Date(server.clock.now()).toISOString() };
}

describe.each([...Object.keys(CAUSES), 'unknown id'])('a target unavailable by %s', (cause) => {
  async function createUnavailableTarget() {
    const scenario = await createScenario();
    await CAUSES[cause]?.(scenario);
    return { ...scenario, target: CAUSES[cause] ? scenario.subject : { userId: 'unknown' } };
  }

  test('is blocked once, with a nameless row', async () => {
    const { viewer, target, now } = await createUnavailableTarget();

    await blockUser(viewer, target);
    await blockUser(viewer, target);

    expect((await fetchJson(viewer, '/blocks')).items).toEqual([
      { userId: target.userId, firstName: '', blockedAt: now },
    ]);
    expect((await fetchJson(viewer, '/me/export')).blocks).toEqual([
      { blockerId: viewer.userId, targetId: target.userId, createdAt: now },
    ]);
  });

  test('is unblocked', async () => {
    const { viewer, target } = await createUnavailableTarget();
    await blockUser(viewer, target);

    await viewer.api.delete(`/blocks/${target.userId}`).expect(204);

    expect(await fetchUserIds(viewer, '/blocks')).toEqual([]);
  });

  test('is reported, and exported without targetId', async () => {
    const { viewer, target, now } = await createUnavailableTarget();

    await reportUser(viewer, target, 'Harassment');

    expect((await fetchJson(viewer, '/me/export')).reports).toEqual([
      { targetId: null, eventId: null, reason: 'Harassment', createdAt: now },
    ]);
  });
});

describe.each(Object.keys(CAUSES))('a later %s', (cause) => {
  test('removes the name from an existing block and keeps the row', async () => {
    const scenario = await createScenario();
    const { viewer, subject, now } = scenario;
    await blockUser(viewer, subject);

    await CAUSES[cause](scenario);

    expect((await fetchJson(viewer, '/blocks')).items).toEqual([
      { userId: subject.userId, firstName: '', blockedAt: now },
    ]);
  });

  test('removes follows, notes, notifications and closed reports from the export', async () => {
    const scenario = await createScenario();
    const { server, viewer, subject } = scenario;
    await createMutualFollow(viewer, subject);
    await viewer.api.put(`/notes/${subject.userId}`).send({ text: 'Note' }).expect(200);
    await reportUser(viewer, subject);
    openDatabaseConsole(server).exec('UPDATE reports SET closed_at = 1');
    expect(await fetchJson(viewer, '/me/export')).toMatchObject({
      follows: [{ followeeId: subject.userId }],
      notes: [{ text: 'Note' }],
      notifications: [{}, {}],
      reports: [{ targetId: subject.userId }],
    });

    await CAUSES[cause](scenario);

    const expectedExport = { follows: [], notes: [], notifications: [], reports: [] };
    expect(await fetchJson(viewer, '/me/export')).toMatchObject(expectedExport);
  });
});

test('shows the admin who was reported after blocking first', async () => {
  const { server, viewer, subject } = await createScenario();
  await blockUser(subject, viewer);

  await reportUser(viewer, subject);

  expect(openDatabaseConsole(server).prepare('SELECT * FROM open_reports').all()).toMatchObject([
    { reporter_email: viewer.email, target_email: subject.email },
  ]);
});

test('keeps a returned block in force after the first blocker unblocks', async () => {
  const { viewer, subject } = await createScenario();
  await blockUser(subject, viewer);
  await blockUser(viewer, subject);

  await subject.api.delete(`/blocks/${viewer.userId}`).expect(204);

  expect((await subject.api.get(`/profiles/${viewer.userId}`)).status).toBe(404);
});
