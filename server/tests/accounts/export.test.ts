import { expect, test } from 'vitest';

import { blockUser, reportUser } from '../support/profile-requests';
import { createSocialScenario } from '../support/social-scenario';
import { BROOKLYN_CENTER } from '../support/test-inputs';
import { downloadPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers, fetchJson } from '../support/test-users';

test('exports the account, profile, photo and activity', async () => {
  const scenario = await createSocialScenario(await startTestServer(), { firstName: 'Zoë' });
  const { subject, mutualUser, followee, liveEvent } = scenario;
  await subject.api.put(`/notes/${mutualUser.userId}`).send({ text: 'Has a cat' }).expect(200);
  await reportUser(subject, followee, 'Rude');
  await blockUser(subject, followee);

  const accountExport = await fetchJson(subject, '/me/export');

  expect(accountExport).toMatchObject({
    account: { email: subject.email, createdAt: '2027-01-08T18:00:00.000Z' },
    profile: { firstName: 'Zoë', budgetMin: 800 },
    searchArea: { ...BROOKLYN_CENTER, radiusKm: 5 },
    privacy: { showOnMap: true },
    notificationSettings: { newEvent: true },
    rsvps: expect.arrayContaining([expect.objectContaining({ state: 'checkedIn' })]),
    tableAssignments: [{ eventId: liveEvent.id, tableNumber: 1 }],
    follows: [{ followeeId: mutualUser.userId }],
    blocks: [{ targetId: followee.userId }],
    notes: [{ text: 'Has a cat' }],
    reports: [{ reason: 'Rude' }],
    notifications: expect.arrayContaining([expect.objectContaining({ type: 'mutual' })]),
    photoJpegBase64: (await downloadPhoto(subject, scenario.photoUrl)).toString('base64'),
  });
});

test('exports no note, report or block that another user made about me', async () => {
  const [user, otherUser] = createTestUsers(await startTestServer(), 2);
  const expectedExport = await fetchJson(user, '/me/export');

  await otherUser.api.put(`/notes/${user.userId}`).send({ text: 'Late' }).expect(200);
  await reportUser(otherUser, user);
  await blockUser(otherUser, user);

  expect(await fetchJson(user, '/me/export')).toEqual(expectedExport);
});

test('exports an account that has no profile', async () => {
  const user = createTestUser(await startTestServer(), { hasProfile: false });

  expect(await fetchJson(user, '/me/export')).toMatchObject({
    account: { email: user.email },
    profile: null,
    photoJpegBase64: null,
  });
});
