import { expect, test } from 'vitest';

import {
  addAbsentAttendee,
  findPartnerId,
  setAttendance,
  setUpLiveEvent,
  startRound,
} from '../support/event-scenarios';
import { fetchJson } from '../support/test-users';

async function setUpEndedEvent(attendeeCount) {
  const scenario = await setUpLiveEvent({ attendeeCount });
  scenario.server.clock.setTime(scenario.event.endsAt);
  return scenario;
}

async function fetchMetProfiles(user, event) {
  return (await fetchJson(user, `${event.path}/met-profiles`)).items;
}

test('lists partners in round order, then the other attendees', async () => {
  const { event, attendees } = await setUpLiveEvent({ attendeeCount: 4 });
  const firstRound = (await startRound(event, 1)).body;
  const secondRound = (await startRound(event, 2)).body;
  await event.host.api.post(`${event.path}/rounds/finish`).expect(200);

  expect(await fetchMetProfiles(attendees[0], event)).toMatchObject([
    { roundNumber: 1, userId: findPartnerId(firstRound, attendees[0]) },
    { roundNumber: 2, userId: findPartnerId(secondRound, attendees[0]) },
    { roundNumber: null },
  ]);
});

test('returns the same list from /attendees to an attendee after endsAt', async () => {
  const { event, attendees } = await setUpEndedEvent(3);

  const { items } = await fetchJson(attendees[0], `${event.path}/attendees`);

  expect(items).toHaveLength(2);
  expect(items).toEqual(await fetchMetProfiles(attendees[0], event));
});

test('returns 403 before the rounds are finished', async () => {
  const { event, attendees } = await setUpLiveEvent();
  await startRound(event, 1).expect(200);

  const { body } = await attendees[0].api.get(`${event.path}/met-profiles`).expect(403);

  expect(body.code).toBe('ROUNDS_NOT_FINISHED');
});

test('returns 403 to a noShow', async () => {
  const { server, event } = await setUpEndedEvent(2);
  const absentUser = await addAbsentAttendee(server, event);

  const { body } = await absentUser.api.get(`${event.path}/met-profiles`).expect(403);

  expect(body.code).toBe('NOT_CHECKED_IN');
});

test('lists every checked-in attendee for the host', async () => {
  const { event } = await setUpEndedEvent(3);

  expect(await fetchMetProfiles(event.host, event)).toHaveLength(3);
});

test('treats a departed attendee as checked in', async () => {
  const { event, attendees } = await setUpEndedEvent(2);
  await setAttendance(event, attendees[1], 'departed').expect(204);

  expect(await fetchMetProfiles(attendees[0], event)).toHaveLength(1);
  expect(await fetchMetProfiles(attendees[1], event)).toHaveLength(1);
});

test('omits noShow, blocked and deleted users', async () => {
  const { server, event, attendees } = await setUpEndedEvent(4);
  const [viewer, blocker, deletedUser, { userId }] = attendees;
  await addAbsentAttendee(server, event);
  await blocker.api.post('/blocks').send({ targetId: viewer.userId }).expect(204);
  await deletedUser.api.delete('/me').expect(204);

  expect(await fetchMetProfiles(viewer, event)).toMatchObject([{ userId }]);
});

test('includes the note and follow state of the viewer only', async () => {
  const { event, attendees } = await setUpEndedEvent(2);
  const [author, subject] = attendees;
  await author.api.put(`/notes/${subject.userId}`).send({ text: 'Bakes bread' }).expect(200);
  await author.api.post('/follows').send({ followeeId: subject.userId }).expect(200);

  expect(await fetchMetProfiles(author, event)).toMatchObject([
    { note: 'Bakes bread', isFollowing: true },
  ]);
  expect(await fetchMetProfiles(subject, event)).toMatchObject([{ note: '', isFollowing: false }]);
});

test('records sourceEventId for a follow between attendees', async () => {
  const { event, attendees } = await setUpEndedEvent(2);
  const follow = { followeeId: attendees[1].userId, sourceEventId: event.id };

  await attendees[0].api.post('/follows').send(follow).expect(200);

  const { items } = await fetchJson(attendees[0], '/follows?relationshipType=following');
  expect(items).toMatchObject([{ sourceEvent: { id: event.id } }]);
});
