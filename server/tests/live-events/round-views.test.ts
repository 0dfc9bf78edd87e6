import { expect, test } from 'vitest';

import {
  addCheckedInAttendee,
  fetchCurrentRound,
  findPartnerId,
  setAttendance,
  setUpLiveEvent,
  startRound,
} from '../support/event-scenarios';
import { createTestUser } from '../support/test-users';

async function setUpFirstRound(attendeeCount) {
  const scenario = await setUpLiveEvent({ attendeeCount });
  const { body } = await startRound(scenario.event, 1).expect(200);
  return { ...scenario, hostRound: body };
}

test('returns roundNumber 0 before the first round', async () => {
  const { event, attendees } = await setUpLiveEvent();

  const round = await fetchCurrentRound(attendees[0], event);

  expect(round).toMatchObject({ roundNumber: 0, endsAt: null, pairs: [], isFinished: false });
});

test('returns only the own pair and partner to an attendee', async () => {
  const { event, attendees, hostRound } = await setUpFirstRound(5);
  const [expectedPair] = hostRound.pairs;
  const attendee = attendees.find(({ userId }) => userId === expectedPair.userIds[0]);

  expect(await fetchCurrentRound(attendee, event)).toMatchObject({
    pairs: [expectedPair],
    unpairedUserIds: [],
    partner: { userId: findPartnerId(hostRound, attendee) },
  });
});

test('returns the own userId in unpairedUserIds to an unpaired attendee', async () => {
  const { event, attendees, hostRound } = await setUpFirstRound(3);
  const attendee = attendees.find(({ userId }) => hostRound.unpairedUserIds.includes(userId));

  const round = await fetchCurrentRound(attendee, event);

  expect(round).toMatchObject({ pairs: [], unpairedUserIds: [attendee.userId] });
});

test('omits an attendee who arrived during the round', async () => {
  const { server, event } = await setUpFirstRound(3);
  const lateAttendee = await addCheckedInAttendee(server, event);

  const round = await fetchCurrentRound(lateAttendee, event);

  expect(round).toMatchObject({ roundNumber: 1, pairs: [], unpairedUserIds: [] });
});

test('redacts the hidden fields of the partner', async () => {
  const { event, attendees } = await setUpFirstRound(2);
  await attendees[1].api
    .put('/me/privacy')
    .send({ fieldVisibility: { sleep: 'hidden' } })
    .expect(200);

  const { partner } = await fetchCurrentRound(attendees[0], event);

  expect(partner).toHaveProperty('cleanliness');
  expect(partner).not.toHaveProperty('sleep');
});

test('omits a partner who blocks the viewer during the round', async () => {
  const { event, attendees } = await setUpFirstRound(2);
  await attendees[1].api.post('/blocks').send({ targetId: attendees[0].userId }).expect(204);

  const round = await fetchCurrentRound(attendees[0], event);

  expect(JSON.stringify(round)).not.toContain(attendees[1].userId);
});

test('lists an attendee as unpaired for the host after the partner deletes the account', async () => {
  const { server, event, attendees } = await setUpFirstRound(2);
  const expectedRound = { pairs: [], unpairedUserIds: [attendees[0].userId] };

  await attendees[1].api.delete('/me').expect(204);

  expect(await fetchCurrentRound(event.host, event)).toMatchObject(expectedRound);
  await server.runJobs();
  expect(await fetchCurrentRound(event.host, event)).toMatchObject(expectedRound);
});

test('returns 403 to a user without an RSVP', async () => {
  const { server, event } = await setUpFirstRound(2);

  const { body } = await createTestUser(server).api.get(`${event.path}/rounds/current`).expect(403);

  expect(body.code).toBe('NOT_ATTENDING');
});

test('sets hasPartnerLeft when the partner departs', async () => {
  const { event, attendees } = await setUpFirstRound(2);
  expect((await fetchCurrentRound(attendees[0], event)).hasPartnerLeft).toBe(false);

  await setAttendance(event, attendees[1], 'departed').expect(204);

  expect((await fetchCurrentRound(attendees[0], event)).hasPartnerLeft).toBe(true);
});

test('returns the RSVP state of the attendee with the round', async () => {
  const { event, attendees } = await setUpFirstRound(2);

  await setAttendance(event, attendees[0], 'departed').expect(204);

  expect((await fetchCurrentRound(attendees[0], event)).rsvp.state).toBe('departed');
});

test.each([
  [false, 2],
  [true, 3],
])('sets hasNextRound to %s after the first round of %i attendees', async (expected, count) => {
  const { event, attendees } = await setUpFirstRound(count);

  expect((await fetchCurrentRound(attendees[0], event)).hasNextRound).toBe(expected);
});
