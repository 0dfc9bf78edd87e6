import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import {
  createAcceptedViewing,
  createSuggestedViewing,
  deliverMails,
  ENDING_CAUSES,
  setViewingState,
  unfollowUser,
} from '../support/conversations';
import { fetchJson } from '../support/test-users';

const CANCELLATION_CAUSES = {
  ...ENDING_CAUSES,
  cancellation: ({ priya, viewing }) => setViewingState(priya, viewing, 'cancelled').expect(200),
  unfollow: ({ maya, priya }) => unfollowUser(priya, maya),
};

async function fetchViewingNotifications(user) {
  return (await fetchJson(user, '/notifications')).items.filter(({ viewing }) => viewing);
}

test('mails both users a calendar file on acceptance, even with "Email me" off', async () => {
  const { server, maya, priya, viewing } = await createAcceptedViewing();
  await maya.api.put('/me/notification-settings').send({ isEmailEnabled: false }).expect(200);

  for (const [user, otherName] of [
    [maya, 'Priya'],
    [priya, 'Maya'],
  ]) {
    const mails = await deliverMails(server, user, /^Confirmed/);
    expect(mails).toMatchObject([{ subject: `Confirmed: your viewing with ${otherName}` }]);
    expect(mails[0].attachments[0].content).toContain(`UID:${viewing.id}`);
    expect(mails[0].attachments[0].content).toContain('LOCATION:218 Sterling Pl');
  }
});

test('reminds both users once, a day ahead', async () => {
  const { server, maya, priya, viewing } = await createAcceptedViewing();
  server.clock.setTime(viewing.startsAt, -DAY_MS - 1);
  expect(await deliverMails(server, maya, /^Reminder/)).toEqual([]);

  server.clock.advanceBy(1);

  for (const user of [maya, priya]) {
    expect(await deliverMails(server, user, /^Reminder/)).toHaveLength(1);
    expect(await fetchViewingNotifications(user)).toMatchObject([{ type: 'viewingReminder' }]);
  }
});

test('sends no reminder for a cancelled viewing', async () => {
  const { server, priya, viewing } = await createAcceptedViewing();
  await setViewingState(priya, viewing, 'cancelled');

  server.clock.setTime(viewing.startsAt, -DAY_MS);

  expect(await deliverMails(server, priya, /^Reminder/)).toEqual([]);
});

test.each(Object.keys(CANCELLATION_CAUSES))(
  'sends one notice with only the time after a %s',
  async (cause) => {
    const scenario = await createAcceptedViewing();
    const { server, maya, viewing } = scenario;
    const { id, startsAt, timeZone } = viewing;
    server.clock.setTime(startsAt, -DAY_MS);
    await server.runJobs();

    await CANCELLATION_CAUSES[cause](scenario);

    const mails = await deliverMails(server, maya, /^Cancelled/);
    expect(mails).toMatchObject([
      { subject: 'Cancelled: your viewing or meet-up on Monday, Jan 11' },
    ]);
    expect(mails[0].attachments[0].content).toMatch(new RegExp(`METHOD:CANCEL.*UID:${id}`, 's'));
    expect(JSON.stringify(mails)).not.toMatch(/Priya|Sterling/);
    expect(await fetchViewingNotifications(maya)).toEqual([
      {
        id: expect.any(String),
        createdAt: expect.any(String),
        userId: maya.userId,
        type: 'viewingCancelled',
        refId: id,
        read: false,
        shouldAlert: true,
        viewing: { startsAt, timeZone },
      },
    ]);
  },
);

test('mails nothing when an unanswered suggestion is cancelled', async () => {
  const { server, maya, priya, viewing } = await createSuggestedViewing();

  await setViewingState(priya, viewing, 'cancelled').expect(200);

  expect(await deliverMails(server, maya, /^Cancelled/)).toEqual([]);
});

test('leaves a past viewing as it is after an unfollow', async () => {
  const { server, maya, priya, viewing } = await createAcceptedViewing();
  server.clock.setTime(viewing.startsAt);

  await unfollowUser(priya, maya);

  expect(await fetchViewingNotifications(maya)).toEqual([]);
});
