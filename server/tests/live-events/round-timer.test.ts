import { expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/shared/durations';
import {
  cancelEvent,
  fetchCurrentRound,
  setUpLiveEvent,
  shiftTimestamp,
  startRound,
  updateEvent,
} from '../support/event-scenarios';

/** The clock is 2 minutes into round 1, which lasts 5 minutes. */
async function setUpRunningRound(eventOptions = {}) {
  const scenario = await setUpLiveEvent({ roundMinutes: 5, ...eventOptions });
  await startRound(scenario.event, 1).expect(200);
  scenario.server.clock.advanceBy(2 * MINUTE_MS);
  return scenario;
}

function setRoundPaused(event, isPaused) {
  return event.host.api.patch(`${event.path}/rounds/current`).send({ isPaused });
}

test('returns endsAt, serverTime and remainingMs, so a client needs no accurate clock', async () => {
  const { event, attendees } = await setUpRunningRound();

  expect(await fetchCurrentRound(attendees[0], event)).toMatchObject({
    endsAt: shiftTimestamp(event.startsAt, 5 * MINUTE_MS),
    serverTime: shiftTimestamp(event.startsAt, 2 * MINUTE_MS),
    remainingMs: 3 * MINUTE_MS,
  });
});

test('returns remainingMs 0 after the round ends', async () => {
  const { server, event } = await setUpRunningRound();

  server.clock.advanceBy(10 * MINUTE_MS);

  expect(await fetchCurrentRound(event.host, event)).toMatchObject({
    remainingMs: 0,
    isFinished: false,
  });
});

test('keeps endsAt and pairs across a restart', async () => {
  const { server, event } = await setUpRunningRound();
  const { endsAt, pairs } = await fetchCurrentRound(event.host, event);

  await server.restart();
  server.clock.advanceBy(MINUTE_MS);

  expect(await fetchCurrentRound(event.host, event)).toMatchObject({
    endsAt,
    pairs,
    remainingMs: 2 * MINUTE_MS,
  });
});

test('keeps remainingMs constant while paused, across a restart', async () => {
  const { server, event } = await setUpRunningRound();
  await setRoundPaused(event, true).expect(200);

  await server.restart();
  server.clock.advanceBy(10 * MINUTE_MS);

  expect(await fetchCurrentRound(event.host, event)).toMatchObject({
    isPaused: true,
    remainingMs: 3 * MINUTE_MS,
  });
});

test('keeps remainingMs when pause is repeated', async () => {
  const { server, event } = await setUpRunningRound();
  await setRoundPaused(event, true).expect(200);
  server.clock.advanceBy(MINUTE_MS);

  const { body } = await setRoundPaused(event, true).expect(200);

  expect(body.remainingMs).toBe(3 * MINUTE_MS);
});

test('extends endsAt by the paused duration on resume', async () => {
  const { server, event } = await setUpRunningRound();
  await setRoundPaused(event, true).expect(200);
  server.clock.advanceBy(10 * MINUTE_MS);

  const { body } = await setRoundPaused(event, false).expect(200);

  expect(body).toMatchObject({
    isPaused: false,
    remainingMs: 3 * MINUTE_MS,
    endsAt: shiftTimestamp(event.startsAt, 15 * MINUTE_MS),
  });
});

test('returns 409 for a pause before the first round', async () => {
  const { event } = await setUpLiveEvent();

  const { body } = await setRoundPaused(event, true).expect(409);

  expect(body.code).toBe('ROUND_NOT_STARTED');
});

test('applies a change of roundMinutes from the next round', async () => {
  const { event } = await setUpRunningRound();

  await updateEvent(event, { roundMinutes: 8 }).expect(200);

  expect((await fetchCurrentRound(event.host, event)).durationMs).toBe(5 * MINUTE_MS);
  expect((await startRound(event, 2)).body.durationMs).toBe(8 * MINUTE_MS);
});

test('sets isFinished when the last round ends', async () => {
  const { server, event } = await setUpRunningRound({ roundCount: 1 });

  expect((await fetchCurrentRound(event.host, event)).isFinished).toBe(false);
  server.clock.advanceBy(3 * MINUTE_MS);
  expect((await fetchCurrentRound(event.host, event)).isFinished).toBe(true);
});

test('sets isFinished when the host finishes early', async () => {
  const { event } = await setUpRunningRound();

  const { body } = await event.host.api.post(`${event.path}/rounds/finish`).expect(200);

  expect(body).toMatchObject({ isFinished: true, remainingMs: 0 });
});

test('sets isFinished when the event is cancelled during a round', async () => {
  const { event, attendees } = await setUpRunningRound();

  await cancelEvent(event).expect(200);

  expect((await fetchCurrentRound(attendees[0], event)).isFinished).toBe(true);
});

test('counts down from durationMs after the clock steps back an hour', async () => {
  const { server, event } = await setUpRunningRound();
  server.clock.advanceBy(-60 * MINUTE_MS);
  expect((await fetchCurrentRound(event.host, event)).remainingMs).toBe(5 * MINUTE_MS);

  server.clock.advanceBy(MINUTE_MS);

  expect((await fetchCurrentRound(event.host, event)).remainingMs).toBe(4 * MINUTE_MS);
});
