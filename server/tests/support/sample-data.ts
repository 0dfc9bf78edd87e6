import { HOUR_MS } from '../../src/shared/durations';
import { setAttendance, startRound } from './event-scenarios';
import { createDraftEvent, createPublishedEvent } from './test-events';
import { uploadPhoto } from './test-photos';
import { createMutualFollow, createTestUser, createTestUsers } from './test-users';

async function startFirstRound(event, attendees) {
  for (const attendee of attendees) await setAttendance(event, attendee, 'checkedIn').expect(204);
  await startRound(event, 1).expect(200);
}

/** Creates an event in each phase, and one of each kind of record that a user can own. */
export async function createSampleData(server) {
  const host = createTestUser(server, { isHost: true });
  const attendees = createTestUsers(server, 4);
  const [attendee, partner] = attendees;
  const blockedUser = createTestUser(server);

  const draftEvent = await createDraftEvent(server, { host, title: 'Draft Night' });
  const upcomingEvent = await createPublishedEvent(server, { host });
  const liveEvent = await createPublishedEvent(server, { host, startsInMs: HOUR_MS });
  const finishedEvent = await createPublishedEvent(server, {
    host,
    title: 'Finished Night',
    startsInMs: HOUR_MS,
  });
  for (const event of [upcomingEvent, liveEvent, finishedEvent]) {
    await Promise.all(attendees.map((user) => user.api.post(`${event.path}/rsvp`).expect(200)));
  }
  server.clock.setTime(liveEvent.startsAt);
  await startFirstRound(liveEvent, attendees);
  await startFirstRound(finishedEvent, attendees);
  await host.api.post(`${finishedEvent.path}/rounds/finish`).expect(200);

  const targetId = blockedUser.userId;
  await createMutualFollow(attendee, partner);
  await attendee.api.put(`/notes/${partner.userId}`).send({ text: 'Has a cat' }).expect(200);
  await attendee.api.post('/reports').send({ targetId, reason: 'Spam' }).expect(204);
  await attendee.api.post('/blocks').send({ targetId }).expect(204);

  return {
    host,
    attendees,
    blockedUser,
    events: [draftEvent, upcomingEvent, liveEvent, finishedEvent],
    photoUrl: await uploadPhoto(attendee),
  };
}
