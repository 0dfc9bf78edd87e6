import { expect, test } from 'vitest';

import {
  setAttendance,
  setUpFullEvent,
  setUpLiveEvent,
  startRound,
} from '../support/event-scenarios';
import { createMutualFollow, createTestUser, fetchJson } from '../support/test-users';

function fetchSummary(event) {
  return fetchJson(event.host, `${event.path}/summary`);
}

test('counts attendees, noShow RSVPs and started rounds', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  server.clock.setTime(event.startsAt);
  for (const user of confirmedUsers.slice(1)) await setAttendance(event, user, 'checkedIn');
  await startRound(event, 1).expect(200);
  await startRound(event, 2).expect(200);
  await setAttendance(event, confirmedUsers[1], 'departed').expect(204);
  server.clock.setTime(event.endsAt);

  expect(await fetchSummary(event)).toMatchObject({
    attendedCount: 3,
    departedCount: 1,
    noShowCount: 1,
    roundCount: 2,
  });
});

test('counts each mutual follow between two attendees once', async () => {
  const { server, event, attendees } = await setUpLiveEvent();
  await createMutualFollow(attendees[0], attendees[1]);
  await createMutualFollow(attendees[0], createTestUser(server));
  await attendees[2].api.post('/follows').send({ followeeId: attendees[3].userId }).expect(200);

  expect((await fetchSummary(event)).mutualFollowCount).toBe(1);
});

test('excludes a follow that was mutual before check-in opened', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  await createMutualFollow(confirmedUsers[0], confirmedUsers[1]);
  server.clock.setTime(event.startsAt);
  for (const user of confirmedUsers) await setAttendance(event, user, 'checkedIn').expect(204);

  expect((await fetchSummary(event)).mutualFollowCount).toBe(0);
});
