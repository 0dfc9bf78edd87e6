import { expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/shared/durations';
import {
  addAbsentAttendee,
  addCheckedInAttendee,
  fetchCurrentRound,
  findPartnerId,
  setAttendance,
  setUpLiveEvent,
  startRound,
  updateEvent,
} from '../support/event-scenarios';

async function setUpAttendees(profileFieldsList) {
  const { server, event } = await setUpLiveEvent({ attendeeCount: 0 });
  const attendees = [];
  for (const profileFields of profileFieldsList) {
    attendees.push(await addCheckedInAttendee(server, event, profileFields));
  }
  return { event, attendees };
}

test('pairs only the attendees who are checkedIn', async () => {
  const { server, event, attendees } = await setUpLiveEvent({ attendeeCount: 3 });
  await addAbsentAttendee(server, event);
  await setAttendance(event, attendees[2], 'departed').expect(204);

  const { body } = await startRound(event, 1).expect(200);

  const userIds = [attendees[0].userId, attendees[1].userId].sort();
  expect(body).toMatchObject({ pairs: [{ tableNumber: 1, userIds }], unpairedUserIds: [] });
});

test('selects the pairs with the highest total score', async () => {
  const { event, attendees } = await setUpAttendees(
    [1, 5, 2, 4].map((cleanliness) => ({ cleanliness })),
  );

  const { body } = await startRound(event, 1).expect(200);

  expect(findPartnerId(body, attendees[0])).toBe(attendees[2].userId);
});

test('schedules a conflicting pair last despite the highest score', async () => {
  const { event, attendees } = await setUpAttendees([
    { cleanliness: 1, hasPet: true },
    { cleanliness: 1, acceptsPets: false },
    { cleanliness: 5 },
    { cleanliness: 5 },
  ]);
  await startRound(event, 1).expect(200);
  await startRound(event, 2).expect(200);

  const { body } = await startRound(event, 3).expect(200);

  expect(findPartnerId(body, attendees[0])).toBe(attendees[1].userId);
});

test.each(['hidden', 'mutual'])('ignores a field with visibility %s', async (visibility) => {
  const { event, attendees } = await setUpAttendees([
    { cleanliness: 1, noise: 1 },
    { cleanliness: 1, noise: 2 },
    { cleanliness: 5, noise: 1 },
    { cleanliness: 5, noise: 2 },
  ]);
  for (const { api } of attendees) {
    await api
      .put('/me/privacy')
      .send({ fieldVisibility: { cleanliness: visibility } })
      .expect(200);
  }

  const { body } = await startRound(event, 1).expect(200);

  expect(findPartnerId(body, attendees[0])).toBe(attendees[2].userId);
});

test('leaves each of 3 attendees unpaired once in 3 rounds', async () => {
  const { event, attendees } = await setUpLiveEvent({ attendeeCount: 3 });

  const unpairedUserIds = [];
  for (const roundNumber of [1, 2, 3]) {
    unpairedUserIds.push(...(await startRound(event, roundNumber)).body.unpairedUserIds);
  }

  expect(unpairedUserIds.sort()).toEqual(attendees.map(({ userId }) => userId).sort());
});

test('pairs the least compatible attendee in the round after an unpaired one', async () => {
  const { event, attendees } = await setUpAttendees([{ smoking: 'yes' }, {}, {}, {}, {}]);

  const firstRound = (await startRound(event, 1)).body;
  const secondRound = (await startRound(event, 2)).body;

  expect(firstRound.unpairedUserIds).toEqual([attendees[0].userId]);
  expect(findPartnerId(secondRound, attendees[0])).toBeDefined();
});

test('pairs a late arrival in the next round when the attendee count is odd', async () => {
  const { server, event } = await setUpLiveEvent({ attendeeCount: 4 });
  await startRound(event, 1).expect(200);
  const lateAttendee = await addCheckedInAttendee(server, event, { cleanliness: 1 });

  const { body } = await startRound(event, 2).expect(200);

  expect(findPartnerId(body, lateAttendee)).toBeDefined();
});

test('starts one round for two simultaneous requests', async () => {
  const { event } = await setUpLiveEvent();

  const responses = await Promise.all([startRound(event, 1), startRound(event, 1)]);

  expect(responses[0].body.roundNumber).toBe(1);
  expect(responses[1].body).toEqual(responses[0].body);
});

test('keeps endsAt and pairs when the start of a round is repeated later', async () => {
  const { server, event } = await setUpLiveEvent();
  const { endsAt, pairs } = (await startRound(event, 1)).body;
  server.clock.advanceBy(MINUTE_MS);

  const { body } = await startRound(event, 1).expect(200);

  expect(body).toMatchObject({ roundNumber: 1, endsAt, pairs });
});

test('returns 409 when roundNumber skips a round', async () => {
  const { event } = await setUpLiveEvent();

  const { body } = await startRound(event, 2).expect(409);

  expect(body.code).toBe('ROUND_OUT_OF_ORDER');
});

test('starts a round beyond roundCount only after roundCount is raised', async () => {
  const { event } = await setUpLiveEvent({ roundCount: 1 });
  await startRound(event, 1).expect(200);

  expect((await startRound(event, 2)).body.code).toBe('ROUND_COUNT_REACHED');
  await updateEvent(event, { roundCount: 2 }).expect(200);
  expect((await startRound(event, 2)).body.roundNumber).toBe(2);
});

test('returns 422 when roundCount is lowered below the current roundNumber', async () => {
  const { event } = await setUpLiveEvent();
  await startRound(event, 1).expect(200);
  await startRound(event, 2).expect(200);

  const { body } = await updateEvent(event, { roundCount: 1 }).expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual(['roundCount']);
});

test('returns 409 when fewer than 2 attendees are checkedIn', async () => {
  const { event } = await setUpLiveEvent({ attendeeCount: 1 });

  const { body } = await startRound(event, 1).expect(409);

  expect(body.code).toBe('TOO_FEW_ATTENDEES');
});

test('reports that no pair remains after every pair has met', async () => {
  const { event } = await setUpLiveEvent({ attendeeCount: 2 });
  await startRound(event, 1).expect(200);

  expect((await fetchCurrentRound(event.host, event)).hasRemainingPairs).toBe(false);
  expect((await startRound(event, 2).expect(409)).body.code).toBe('NO_PAIRS_REMAINING');
});

test('never pairs a blocked pair, even when no other pair remains', async () => {
  const { event, attendees } = await setUpLiveEvent({ attendeeCount: 2 });
  await attendees[0].api.post('/blocks').send({ targetId: attendees[1].userId }).expect(204);

  const { body } = await startRound(event, 1).expect(409);

  expect(body.code).toBe('NO_PAIRS_REMAINING');
});

test('returns 409 when a round starts at endsAt', async () => {
  const { server, event } = await setUpLiveEvent();
  server.clock.setTime(event.endsAt);

  const { body } = await startRound(event, 1).expect(409);

  expect(body.code).toBe('EVENT_ENDED');
});
