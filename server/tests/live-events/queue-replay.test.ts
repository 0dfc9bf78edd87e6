import { expect, test } from 'vitest';

import { getMailStatus } from '../../src/features/mail/mail-status';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import {
  addAbsentAttendee,
  addCheckedInAttendee,
  fetchCurrentRound,
  fetchRsvp,
  findPartnerId,
  setAttendance,
  setUpLiveEvent,
  shiftTimestamp,
  startRound,
  updateEvent,
} from '../support/event-scenarios';
import { blockUser, fetchAttendees, fetchPlan } from '../support/live-event-requests';
import { createPublishedEvent } from '../support/test-events';

/** The host fetched the plan at startsAt, and the clock is 30 minutes later. */
async function setUpOfflineHost(eventOptions = {}) {
  const { server, event, attendees } = await setUpLiveEvent({ roundMinutes: 5, ...eventOptions });
  const plan = await fetchPlan(event.host, event);
  const partnerId = findPartnerId(plan.rounds[0], attendees[0]);
  const getTimestamp = (minutes) => shiftTimestamp(event.startsAt, minutes * MINUTE_MS);
  const sendAction = (method, path, minutes, body) =>
    event.host.api[method](event.path + path).send({ ...body, occurredAt: getTimestamp(minutes) });
  server.clock.advanceBy(30 * MINUTE_MS);
  return {
    server,
    event,
    plan,
    attendee: attendees[0],
    partner: attendees.find(({ userId }) => userId === partnerId),
    getTimestamp,
    sendAction,
    sendAttendance: ({ userId }, attendance, minutes) =>
      sendAction('put', `/attendees/${userId}`, minutes, { attendance }),
    sendRound: (roundNumber, minutes, planId = plan.planId) =>
      event.host.api
        .post(`${event.path}/rounds`)
        .send({ roundNumber, planId, startedAt: getTimestamp(minutes) }),
  };
}

test('records the pairs of the plan that the host ran after a later plan exists', async () => {
  const { server, event, plan, sendRound } = await setUpOfflineHost({ attendeeCount: 5 });
  await fetchPlan(await addCheckedInAttendee(server, event), event);

  const { body } = await sendRound(1, 28).expect(200);

  expect(body).toMatchObject(plan.rounds[0]);
});

test('leaves the partner of an attendee who departed before startedAt unpaired', async () => {
  const { attendee, partner, sendAttendance, sendRound } = await setUpOfflineHost();
  await sendAttendance(attendee, 'departed', 1).expect(204);

  const { body } = await sendRound(1, 2).expect(200);

  expect(body).toMatchObject({ pairs: [{}], unpairedUserIds: [partner.userId] });
});

test('keeps the pair of an attendee whom another phone marked departed after startedAt', async () => {
  const { event, plan, attendee, sendRound } = await setUpOfflineHost();
  await setAttendance(event, attendee, 'departed').expect(204);

  const { body } = await sendRound(1, 2).expect(200);

  expect(body.pairs).toEqual(plan.rounds[0].pairs);
});

test('shows both users of a pair blocked since the plan as unpaired', async () => {
  const { event, attendee, partner, sendRound } = await setUpOfflineHost();
  await blockUser(attendee, partner);

  await sendRound(1, 28).expect(200);

  for (const user of [attendee, partner]) {
    const round = await fetchCurrentRound(user, event);
    expect(round).toMatchObject({ pairs: [], unpairedUserIds: [user.userId] });
  }
});

test('runs a plan from which an attendee has been purged', async () => {
  const { server, attendee, partner, sendRound } = await setUpOfflineHost();
  await attendee.api.delete('/me').expect(204);
  await server.runJobs();

  const { body } = await sendRound(1, 28).expect(200);

  expect(body.unpairedUserIds).toEqual([partner.userId]);
});

test('derives endsAt from the times of the start, the pause and the resumption', async () => {
  const { getTimestamp, sendAction, sendRound } = await setUpOfflineHost();
  await sendRound(1, 20).expect(200);
  await sendAction('patch', '/rounds/current', 21, { isPaused: true }).expect(200);

  const { body } = await sendAction('patch', '/rounds/current', 29, { isPaused: false });

  expect(body.endsAt).toBe(getTimestamp(33));
});

test('ignores a queued finish once another phone has started a later round', async () => {
  const { event, sendAction, sendRound } = await setUpOfflineHost();
  await sendRound(1, 1).expect(200);
  await startRound(event, 2).expect(200);

  const { body } = await sendAction('post', '/rounds/finish', 3, { roundNumber: 1 }).expect(200);

  expect(body.isFinished).toBe(false);
});

test('stores occurredAt as checkedInAt', async () => {
  const { server, event, getTimestamp, sendAttendance } = await setUpOfflineHost();
  const lateAttendee = await addAbsentAttendee(server, event);

  await sendAttendance(lateAttendee, 'checkedIn', 7).expect(204);

  expect(await fetchAttendees(event)).toContainEqual(
    expect.objectContaining({ userId: lateAttendee.userId, checkedInAt: getTimestamp(7) }),
  );
});

test('refuses a queued check-in that a later departure supersedes', async () => {
  const { event, attendee, sendAttendance } = await setUpOfflineHost();
  await setAttendance(event, attendee, 'departed').expect(204);

  const { body } = await sendAttendance(attendee, 'checkedIn', 7).expect(409);

  expect(body.code).toBe('ATTENDANCE_SUPERSEDED');
});

test('applies an action once when its Idempotency-Key returns a day after the end', async () => {
  const { server, event, attendee, sendAttendance } = await setUpOfflineHost();
  const sendDeparture = () => sendAttendance(attendee, 'departed', 7).set('Idempotency-Key', 'a');
  await sendDeparture().expect(204);
  await setAttendance(event, attendee, 'checkedIn').expect(204);
  server.clock.setTime(event.endsAt, DAY_MS - 1);
  await server.runJobs();

  await sendDeparture().expect(204);

  expect((await fetchRsvp(attendee, event)).state).toBe('checkedIn');
});

test.each([
  [200, DAY_MS - 1],
  [409, DAY_MS],
])('returns %i for a queued round at endsAt plus %i ms', async (expectedStatus, offsetMs) => {
  const { server, event, sendRound } = await setUpOfflineHost();
  server.clock.setTime(event.endsAt, offsetMs);

  expect((await sendRound(1, 2)).status).toBe(expectedStatus);
});

test('clamps a startedAt in the future to now', async () => {
  const { getTimestamp, sendRound } = await setUpOfflineHost();

  const { body } = await sendRound(1, 24 * 60).expect(200);

  expect(body.endsAt).toBe(getTimestamp(35));
});

test('raises a roundCount that another phone lowered below a round that ran', async () => {
  const { event, sendRound } = await setUpOfflineHost();
  await updateEvent(event, { roundCount: 1 }).expect(200);
  await sendRound(1, 1).expect(200);

  const { body } = await sendRound(2, 7).expect(200);

  expect(body).toMatchObject({ roundNumber: 2, roundCount: 2 });
});

test('refuses a round that another phone started from another plan', async () => {
  const { server, event, sendRound } = await setUpOfflineHost();
  await addCheckedInAttendee(server, event);
  await startRound(event, 1).expect(200);

  const { body } = await sendRound(1, 2).expect(409);

  expect(body.code).toBe('ROUND_ALREADY_STARTED');
});

test('refuses the planId of another event', async () => {
  const { server, event, plan } = await setUpOfflineHost();
  const otherEvent = await createPublishedEvent(server, { host: event.host });
  server.clock.setTime(otherEvent.startsAt, HOUR_MS);

  const { body } = await event.host.api
    .post(`${otherEvent.path}/rounds`)
    .send({ roundNumber: 1, planId: plan.planId })
    .expect(409);

  expect(body.code).toBe('ROUND_NOT_PLANNED');
});

test('reports no dropped mail for a removal that arrives after endsAt', async () => {
  const { server, event, attendee, getTimestamp } = await setUpOfflineHost();
  server.clock.setTime(event.endsAt, HOUR_MS);

  await event.host.api
    .delete(`${event.path}/attendees/${attendee.userId}`)
    .query({ occurredAt: getTimestamp(1) })
    .expect(204);
  await server.runJobs();

  expect(getMailStatus(server.context).droppedCount).toBe(0);
});
