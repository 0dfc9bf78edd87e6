import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { dumpTables } from '../support/database-dump';
import {
  addAbsentAttendee,
  addCheckedInAttendee,
  fetchCurrentRound,
  findPartnerId,
  setAttendance,
  setUpConfirmedRsvp,
  setUpLiveEvent,
  startRound,
  updateEvent,
} from '../support/event-scenarios';
import { blockUser, fetchPlan, getPairKey, listPairKeys } from '../support/live-event-requests';
import { connectStream } from '../support/stream-client';
import { createTestUser, fetchJson } from '../support/test-users';

async function setUpPlan(eventOptions = {}) {
  const scenario = await setUpLiveEvent({ attendeeCount: 6, roundCount: 4, ...eventOptions });
  return { ...scenario, plan: await fetchPlan(scenario.event.host, scenario.event) };
}

function countStoredPlans(server) {
  return dumpTables(server.context.database.$client).pairing_plans.length;
}

test('starts each round with its planned pairs', async () => {
  const { event, plan } = await setUpPlan({ attendeeCount: 7 });

  const rounds = [];
  for (const roundNumber of [1, 2, 3, 4]) rounds.push((await startRound(event, roundNumber)).body);

  expect(rounds).toMatchObject(plan.rounds);
});

test('omits the rounds that have started', async () => {
  const { event, plan } = await setUpPlan();

  await startRound(event, 1).expect(200);

  expect(await fetchPlan(event.host, event)).toEqual({ ...plan, rounds: plan.rounds.slice(1) });
});

test.each([
  ['a restart', ({ server }) => server.restart()],
  ['a change of roundMinutes', ({ event }) => updateEvent(event, { roundMinutes: 9 }).expect(200)],
  ['an RSVP without a check-in', ({ server, event }) => addAbsentAttendee(server, event)],
  [
    'a profile edit',
    ({ attendees }) => attendees[0].api.patch('/me/profile').send({ smoking: 'yes' }).expect(200),
  ],
  [
    'a block of an absent user',
    async ({ server, event, attendees }) =>
      blockUser(attendees[0], await addAbsentAttendee(server, event)),
  ],
])('keeps the plan after %s', async (_, applyChange) => {
  const scenario = await setUpPlan();

  await applyChange(scenario);

  expect(await fetchPlan(scenario.event.host, scenario.event)).toEqual(scenario.plan);
});

test.each([
  ['an arrival', ({ server, event }) => addCheckedInAttendee(server, event)],
  ['a departure', ({ event, attendees }) => setAttendance(event, attendees[0], 'departed')],
  ['a deletion', ({ attendees }) => attendees[0].api.delete('/me')],
  ['a block', ({ attendees }) => blockUser(attendees[0], attendees[1])],
  ['a change of roundCount', ({ event }) => updateEvent(event, { roundCount: 5 })],
])('plans again after %s', async (_, applyChange) => {
  const scenario = await setUpPlan();

  await applyChange(scenario);

  const { planId } = await fetchPlan(scenario.event.host, scenario.event);
  expect(planId).not.toBe(scenario.plan.planId);
});

test('keeps the plan when a blocked attendee blocks back', async () => {
  const { event, attendees } = await setUpPlan();
  await blockUser(attendees[0], attendees[1]);
  const expectedPlan = await fetchPlan(event.host, event);

  await blockUser(attendees[1], attendees[0]);

  expect(await fetchPlan(event.host, event)).toEqual(expectedPlan);
});

test('applies a dealbreaker that its owner does not display', async () => {
  const { server, event } = await setUpLiveEvent({ attendeeCount: 0, roundCount: 1 });
  const addAttendee = (fields) => addCheckedInAttendee(server, event, fields);
  const owner = await addAttendee({ gender: 'woman', acceptedGenders: ['woman'], noise: 1 });
  const rejectedUser = await addAttendee({ gender: 'man', noise: 1 });
  await addAttendee({ gender: 'woman', noise: 5 });
  await addAttendee({ gender: 'woman', noise: 5 });
  await owner.api
    .put('/me/privacy')
    .send({ fieldVisibility: { gender: 'hidden' } })
    .expect(200);

  const { rounds } = await fetchPlan(event.host, event);

  expect(listPairKeys(rounds)).not.toContain(getPairKey([owner.userId, rejectedUser.userId]));
});

test('returns an attendee their own pairs, without planId', async () => {
  const { event, attendees, plan } = await setUpPlan();
  const expectedRounds = plan.rounds.map((round) => ({
    ...round,
    pairs: round.pairs.filter(({ userIds }) => userIds.includes(attendees[0].userId)),
  }));

  expect(await fetchPlan(attendees[0], event)).toEqual({
    serverTime: plan.serverTime,
    rounds: expectedRounds,
  });
});

test('returns 403 for the plan to a user without an RSVP', async () => {
  const { server, event } = await setUpPlan();

  const { body } = await createTestUser(server).api.get(`${event.path}/plan`).expect(403);

  expect(body.code).toBe('NOT_ATTENDING');
});

test('returns no plan before check-in opens', async () => {
  const { event } = await setUpConfirmedRsvp();

  expect(await fetchPlan(event.host, event)).toEqual({
    serverTime: expect.any(String),
    rounds: [],
  });
});

test('lists the planned tables with first names in the round of an attendee', async () => {
  const { server, event, attendees } = await setUpLiveEvent({ attendeeCount: 1 });
  const { userId } = await addCheckedInAttendee(server, event, { firstName: 'Noah' });

  const { nextTables } = await fetchCurrentRound(attendees[0], event);

  expect(nextTables).toMatchObject([
    { roundNumber: 1, tableNumber: 1, partner: { userId, firstName: 'Noah' } },
  ]);
});

test('lists an unpaired round in nextTables with a null tableNumber', async () => {
  const { event, attendees, plan } = await setUpPlan({ attendeeCount: 3 });
  const attendee = attendees.find((user) => !findPartnerId(plan.rounds[0], user));

  const { nextTables } = await fetchCurrentRound(attendee, event);

  expect(nextTables[0]).toEqual({ roundNumber: 1, tableNumber: null, partner: null });
});

test('tells a present attendee when the plan is replaced', async () => {
  const { server, event, attendees } = await setUpPlan();
  const stream = await connectStream(server, attendees[0]);

  await addCheckedInAttendee(server, event);
  await fetchCurrentRound(event.host, event);

  const round = await fetchCurrentRound(attendees[0], event);
  expect(await stream.drainMessages()).toEqual([
    { type: 'eventUpdated', eventId: event.id, round },
  ]);
});

test('stores no superseded plan that the host never fetched', async () => {
  const { server, event, attendees } = await setUpPlan();

  for (const target of attendees.slice(1)) {
    await blockUser(attendees[0], target);
    await fetchPlan(attendees[0], event);
  }

  expect(countStoredPlans(server)).toBe(2);
});

test.each([
  [1, DAY_MS - 1],
  [0, DAY_MS],
])('stores %i plans at endsAt plus %i ms', async (expectedCount, offsetMs) => {
  const { server, event } = await setUpPlan();
  server.clock.setTime(event.endsAt, offsetMs);

  await server.runJobs();

  expect(countStoredPlans(server)).toBe(expectedCount);
});

test('exports the planned tables without partners', async () => {
  const { event, attendees } = await setUpPlan({ attendeeCount: 2 });

  const { plannedAssignments } = await fetchJson(attendees[0], '/me/export');

  expect(plannedAssignments).toEqual([{ eventId: event.id, roundNumber: 1, tableNumber: 1 }]);
});

test('purges a deleted attendee from the stored plans', async () => {
  const { server, attendees } = await setUpPlan();
  await attendees[0].api.delete('/me').expect(204);

  await server.runJobs();

  const { planned_assignments: rows } = dumpTables(server.context.database.$client);
  expect(JSON.stringify(rows)).toContain(attendees[1].userId);
  expect(JSON.stringify(rows)).not.toContain(attendees[0].userId);
});
