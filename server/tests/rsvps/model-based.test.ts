import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deliverQueuedMail } from '../../src/jobs/notification-jobs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { cancelEvent, updateEvent } from '../support/event-scenarios';
import { createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUsers, fetchJson, fetchNotificationTypes } from '../support/test-users';
import { EVENT_DURATION_MS, EventModel } from './event-model';

const USER_COUNT = 12;
// Every time is a multiple of this step, so the clock often equals the cutoff or startsAt.
const TIME_STEP_MS = 30 * MINUTE_MS;

function defineCommand(weight, type, parameters = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...parameters }) };
}

const userIndex = fc.nat(USER_COUNT - 1);
const commandArbitrary = fc.oneof(
  defineCommand(110, 'createRsvp', { userIndex }),
  defineCommand(45, 'cancelRsvp', { userIndex }),
  defineCommand(20, 'setCapacity', { capacity: fc.integer({ min: 4, max: 7 }) }),
  defineCommand(20, 'setStartsAt', { stepCount: fc.constantFrom(0, 3, 4, 5, 6, 10, 48, 50) }),
  defineCommand(15, 'advanceClock', { stepCount: fc.constantFrom(1, 1, 1, 2, 2, 4, 44) }),
  defineCommand(25, 'replayRequest', { requestIndex: fc.nat() }),
  defineCommand(15, 'runJobs'),
  defineCommand(1, 'cancelEvent'),
);

/** Each factory returns the HTTP request and its equivalent on the model. */
const REQUEST_FACTORIES = {
  createRsvp: ({ event, model, users }, { userIndex }) => ({
    sendRequest: () => users[userIndex].api.post(`${event.path}/rsvp`),
    updateModel: () => model.createRsvp(users[userIndex].userId),
  }),
  cancelRsvp: ({ event, model, users }, { userIndex }) => ({
    sendRequest: () => users[userIndex].api.delete(`${event.path}/rsvp`),
    updateModel: () => model.cancelRsvp(users[userIndex].userId),
  }),
  setCapacity: ({ event, model }, { capacity }) => ({
    sendRequest: () => updateEvent(event, { capacity }),
    updateModel: () => model.setCapacity(capacity),
  }),
  setStartsAt({ server, event, model }, { stepCount }) {
    const startsAt = server.clock.now() + stepCount * TIME_STEP_MS;
    const schedule = {
      startsAt: new Date(startsAt),
      endsAt: new Date(startsAt + EVENT_DURATION_MS),
    };
    return {
      sendRequest: () => updateEvent(event, schedule),
      updateModel: () => model.setStartsAt(startsAt),
    };
  },
  cancelEvent: ({ event, model }) => ({
    sendRequest: () => cancelEvent(event),
    updateModel: () => model.cancelEvent(),
  }),
};

async function executeRequest(scenario, command) {
  const { sendRequest, updateModel } = REQUEST_FACTORIES[command.type](scenario, command);
  const idempotencyKey = randomUUID();
  const sendKeyedRequest = () => sendRequest().set('Idempotency-Key', idempotencyKey);

  const response = await sendKeyedRequest().expect(updateModel());

  if (response.ok) scenario.history.push({ sendKeyedRequest, sentAt: scenario.server.clock.now() });
}

/** A replay has no equivalent on the model, because it must change nothing. */
async function replayRequest({ server, history }, { requestIndex }) {
  const unexpiredRequests = history.filter(({ sentAt }) => server.clock.now() - sentAt < DAY_MS);
  await unexpiredRequests[requestIndex % unexpiredRequests.length]?.sendKeyedRequest().expect(200);
}

async function runJobs({ server, model }) {
  model.sendReminders();
  await server.runJobs();
}

function advanceClock({ server }, { stepCount }) {
  server.clock.advanceBy(stepCount * TIME_STEP_MS);
}

async function assertRsvpsMatchModel({ event, model }) {
  const { items } = await fetchJson(event.host, `${event.path}/attendees`);
  expect(items).toMatchObject([
    ...[...model.confirmedIds].sort().map((userId) => ({ userId, waitlistPos: null })),
    ...model.waitlistedIds.map((userId, index) => ({ userId, waitlistPos: index + 1 })),
  ]);

  const eventView = await fetchJson(event.host, event.path);
  expect(eventView.confirmedCount).toBeLessThanOrEqual(eventView.capacity);
  expect(eventView).toMatchObject({
    status: model.getStatus(),
    capacity: model.capacity,
    confirmedCount: model.confirmedIds.size,
    waitlistCount: model.waitlistedIds.length,
  });
}

async function assertNotificationsMatchModel({ server, model, users }) {
  for (const user of users) {
    const expectedTypes = model.listNotificationTypes(user.userId);
    const expectedMailCount = expectedTypes.filter((type) => type !== 'eventReminder').length;
    expect(await fetchNotificationTypes(user)).toEqual(expectedTypes.toReversed());
    const notificationMails = server.mailer
      .listMessagesTo(user.email)
      .filter(({ subject }) => /^(You’re in|New [^:]+|Cancelled):/.test(subject));
    expect(notificationMails).toHaveLength(expectedMailCount);
  }
}

/** Returns the model's notifications. */
async function executeCommands(commands) {
  const server = await startTestServer();
  const event = await createPublishedEvent(server, { capacity: 4, startsInMs: 26 * HOUR_MS });
  const model = new EventModel({
    clock: server.clock,
    startsAt: Date.parse(event.startsAt),
    capacity: 4,
  });
  const scenario = {
    server,
    event,
    model,
    users: createTestUsers(server, USER_COUNT),
    history: [],
  };

  for (const command of commands) {
    const executeCommand = { advanceClock, replayRequest, runJobs }[command.type] ?? executeRequest;
    await executeCommand(scenario, command);
    await deliverQueuedMail(server.context);
    await assertRsvpsMatchModel(scenario);
  }
  await runJobs(scenario);
  await assertNotificationsMatchModel(scenario);
  await server.stop();
  return model.notifications;
}

test('matches the model for random RSVPs, cancellations, edits, replays and clock jumps', async () => {
  const coveredTypes = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 120, size: 'max' }),
      async (commands) => {
        for (const { type } of await executeCommands(commands)) coveredTypes.add(type);
      },
    ),
    { seed: 20270108, numRuns: 25, unbiased: true },
  );

  expect(coveredTypes).toEqual(
    new Set(['promoted', 'eventChanged', 'eventCancelled', 'eventReminder']),
  );
});
