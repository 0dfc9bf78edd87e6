import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listRoundTables, selectRoundPairs } from '../../src/features/live-events/round-records';
import { getWalkInUserId } from '../../src/shared/attendance';
import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { addAbsentAttendee, setAttendance, setUpLiveEvent } from '../support/event-scenarios';
import {
  blockUser,
  fetchAttendees,
  fetchPlan,
  getPairKey,
  listPairKeys,
} from '../support/live-event-requests';

const STEP_TYPES = [
  'round',
  'round',
  'round',
  'attendance',
  'attendance',
  'walkIn',
  'block',
  'sync',
];
const stepArbitrary = fc.record({
  type: fc.constantFrom(...STEP_TYPES),
  index: fc.nat(100),
  /** The response to this step's request is lost, so the request is sent twice. */
  isRepeated: fc.boolean(),
});

function enqueueRequest({ server, queue }, { isRepeated }, method, path, body) {
  const timeField = path === '/rounds' ? 'startedAt' : 'occurredAt';
  const timedBody = { ...body, [timeField]: new Date(server.clock.now()).toISOString() };
  const request = { key: randomUUID(), method, path, body: timedBody };
  queue.push(...(isRepeated ? [request, request] : [request]));
}

function assertValidPlan({ plan, rounds, blockedKeys, presentIds }) {
  const plannedKeys = listPairKeys(plan.rounds);
  const excludedKeys = [...listPairKeys(rounds), ...blockedKeys];
  expect(new Set(plannedKeys).size, 'distinct planned pairs').toBe(plannedKeys.length);
  expect(plannedKeys.filter((key) => excludedKeys.includes(key))).toEqual([]);
  for (const { pairs, unpairedUserIds } of plan.rounds) {
    const assignedIds = [...pairs.flatMap((pair) => pair.userIds), ...unpairedUserIds];
    expect(assignedIds.sort()).toEqual([...presentIds].sort());
  }
}

/** Each function applies one step to a model of the venue and of the host's offline phone. */
const STEP_HANDLERS = {
  attendance(model, step) {
    const userId = model.userIds[step.index % model.userIds.length];
    const isDeparture = model.presentIds.delete(userId);
    if (!isDeparture) model.presentIds.add(userId);
    const attendance = isDeparture ? 'departed' : 'checkedIn';
    enqueueRequest(model, step, 'put', `/attendees/${userId}`, { attendance });
  },
  walkIn(model, step) {
    const body = { id: randomUUID(), firstName: 'Kofi', role: 'seeker', isAdult: true };
    model.userIds.push(getWalkInUserId(body.id));
    model.presentIds.add(getWalkInUserId(body.id));
    enqueueRequest(model, step, 'post', '/walk-ins', body);
  },
  round(model, step) {
    const { plan, rounds, presentIds } = model;
    const roundNumber = rounds.length + 1;
    const plannedRound = plan.rounds.find((round) => round.roundNumber === roundNumber);
    if (!plannedRound) return;
    const isPresent = (userId) => presentIds.has(userId);
    const pairs = plannedRound.pairs.filter(({ userIds }) => userIds.every(isPresent));
    const unpairedUserIds = plannedRound.pairs
      .flatMap((pair) => (pairs.includes(pair) ? [] : pair.userIds))
      .concat(plannedRound.unpairedUserIds)
      .filter(isPresent)
      .sort();
    rounds.push({ pairs, unpairedUserIds });
    enqueueRequest(model, step, 'post', '/rounds', { roundNumber, planId: plan.planId });
  },
  async block({ event, members, blockedKeys }, { index }) {
    const [blocker, target] = [index, index + 1].map((value) => members[value % members.length]);
    await blockUser(blocker, target);
    blockedKeys.push(getPairKey([blocker.userId, target.userId]));
    // The blocker is online, so the server plans again while the host runs the earlier plan.
    await fetchPlan(blocker, event);
  },
  async sync(model) {
    const { host, path: eventPath } = model.event;
    for (const { key, method, path, body } of model.queue.splice(0)) {
      const request = host.api[method](eventPath + path).set('Idempotency-Key', key);
      expect((await request.send(body)).error).toBe(false);
    }
    model.plan = await fetchPlan(host, model.event);
    assertValidPlan(model);
  },
};

async function createModel(presentCount) {
  const { server, event } = await setUpLiveEvent({ attendeeCount: 0, roundCount: 12 });
  const members = [];
  while (members.length < presentCount + 3) members.push(await addAbsentAttendee(server, event));
  const userIds = members.map(({ userId }) => userId);
  const presentIds = new Set(userIds.slice(0, presentCount));
  for (const userId of presentIds) await setAttendance(event, { userId }, 'checkedIn').expect(204);
  const plan = await fetchPlan(event.host, event);
  const history = { queue: [], rounds: [], blockedKeys: [] };
  return { server, event, members, userIds, presentIds, plan, ...history };
}

async function runSteps(presentCount, steps) {
  const model = await createModel(presentCount);
  const { server, event, rounds, presentIds } = model;
  for (const step of steps) {
    server.clock.advanceBy(MINUTE_MS);
    await STEP_HANDLERS[step.type](model, step);
  }
  server.clock.setTime(event.endsAt, 23 * HOUR_MS);
  await STEP_HANDLERS.sync(model);

  const tables = listRoundTables(server.context, event.id);
  const checkedInIds = (await fetchAttendees(event))
    .filter(({ state }) => state === 'checkedIn')
    .map(({ userId }) => userId);
  expect(rounds.map((_, index) => selectRoundPairs(tables, index + 1))).toEqual(rounds);
  expect(new Set(checkedInIds)).toEqual(presentIds);
  await server.stop();
}

test('stores exactly the rounds and attendance of a host whose queue is replayed', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });

  await fc.assert(fc.asyncProperty(fc.integer({ min: 3, max: 12 }), stepsArbitrary, runSteps), {
    seed: 20270109,
    numRuns: 12,
    unbiased: true,
  });
});
