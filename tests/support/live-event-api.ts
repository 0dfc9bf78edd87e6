import { act } from '@testing-library/react-native';

import { getStateAfterAttendance, getWalkInUserId } from '@/server/src/shared/attendance';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { createInMemoryApi, createPage } from '@/tests/in-memory-api/in-memory-api';
import { createEvent, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';

export const EVENT_ID = 'event-1';
export const EVENT_PATH = `/events/${EVENT_ID}`;
const ROUND_DURATION_MS = 5 * MINUTE_MS;

export function createAttendee(firstName, overrides = {}) {
  const userId = `user-${firstName.toLowerCase()}`;
  return {
    userId,
    firstName,
    state: 'confirmed',
    waitlistPos: null,
    checkedInAt: null,
    role: 'seeker',
    hasProfile: true,
    isWalkIn: false,
    hasHadTable: false,
    wasWaitlisted: false,
    ...overrides,
  };
}

/** The fields of an attendee's round that put the sample user at a table with partner. */
export function createTableFields(tableNumber, partner) {
  return { pairs: [{ tableNumber, userIds: [SAMPLE_SESSION.userId, partner.userId] }], partner };
}

/** Pairs the first two of userIds and so on, after rotating all but the first once per round. */
function planRound(userIds, roundNumber) {
  const [firstUserId, ...otherUserIds] = userIds;
  const offset = (roundNumber - 1) % otherUserIds.length;
  const queue = [firstUserId, ...otherUserIds.slice(offset), ...otherUserIds.slice(0, offset)];
  const pairs = [];
  while (queue.length >= 2)
    pairs.push({ tableNumber: pairs.length + 1, userIds: queue.splice(0, 2) });
  return { roundNumber, pairs, unpairedUserIds: queue };
}

/** An in-memory API with one live event. serverOffsetMs is the server's clock minus the phone's. */
export function createLiveEventApi({
  event = {},
  round = {},
  attendees = [],
  isHost = false,
  serverOffsetMs = 0,
} = {}) {
  const getServerTime = () => Date.now() + serverOffsetMs;
  const liveEvent = createEvent({
    id: EVENT_ID,
    status: 'live',
    startsAt: new Date(getServerTime()).toISOString(),
    ...(isHost
      ? { hostId: SAMPLE_SESSION.userId }
      : { rsvp: { state: 'checkedIn', waitlistPos: null } }),
    ...event,
  });
  const api = createInMemoryApi({ isHost, events: [liveEvent] });

  let updatedAt;
  let storedRound = {
    roundNumber: 1,
    durationMs: ROUND_DURATION_MS,
    remainingMs: ROUND_DURATION_MS,
    isPaused: false,
    isFinished: false,
    pairs: [],
    unpairedUserIds: [],
    hasNextRound: true,
    hasRemainingPairs: true,
    ...round,
  };

  function getRound() {
    const now = getServerTime();
    // The countdown starts at the first request.
    updatedAt ??= now;
    const isRunning = storedRound.roundNumber > 0 && !storedRound.isPaused;
    const remainingMs = Math.max(storedRound.remainingMs - (isRunning ? now - updatedAt : 0), 0);
    return {
      ...storedRound,
      roundCount: liveEvent.roundCount,
      serverTime: new Date(now).toISOString(),
      endsAt: storedRound.roundNumber > 0 ? new Date(now + remainingMs).toISOString() : null,
      remainingMs,
    };
  }

  function updateRound(changes) {
    storedRound = { ...getRound(), ...changes };
    updatedAt = getServerTime();
    return getRound();
  }

  function getPlan() {
    const { roundNumber, roundCount, hasNextRound, serverTime } = getRound();
    const userIds = attendees
      .filter(({ state }) => state === 'checkedIn')
      .map(({ userId }) => userId);
    const length = hasNextRound && userIds.length >= 2 ? roundCount - roundNumber : 0;
    const rounds = Array.from({ length }, (_, index) =>
      planRound(userIds, roundNumber + 1 + index),
    );
    return { planId: `plan-for-${userIds.length}`, serverTime, rounds };
  }

  api.setHandler('get', '/events/{id}/plan', getPlan);
  api.setHandler('patch', '/events/{id}', ({ body }) => Object.assign(liveEvent, body));
  api.setHandler('get', '/events/{id}/rounds/current', getRound);
  api.setHandler('patch', '/events/{id}/rounds/current', ({ body }) =>
    updateRound({ isPaused: body.isPaused }),
  );
  api.setHandler('post', '/events/{id}/rounds', ({ body }) =>
    updateRound({ roundNumber: body.roundNumber, remainingMs: ROUND_DURATION_MS }),
  );
  api.setHandler('post', '/events/{id}/rounds/finish', () =>
    updateRound({ isFinished: true, remainingMs: 0 }),
  );
  api.setHandler('get', '/events/{id}/attendees', () => createPage(attendees));
  api.setHandler('put', '/events/{id}/attendees/{userId}', ({ path, body: { attendance } }) => {
    const attendee = attendees.find(({ userId }) => userId === path.userId);
    attendee.wasWaitlisted ||= attendee.state === 'waitlisted';
    attendee.state = getStateAfterAttendance(attendee, attendance);
  });
  api.setHandler('delete', '/events/{id}/attendees/{userId}', ({ path }) => {
    attendees.splice(
      attendees.findIndex(({ userId }) => userId === path.userId),
      1,
    );
  });
  api.setHandler('post', '/events/{id}/walk-ins', ({ body: { id, firstName, role } }) => {
    const fields = { role, state: 'checkedIn', hasProfile: false, isWalkIn: true };
    attendees.push(createAttendee(firstName, { userId: getWalkInUserId(id), ...fields }));
    return attendees.at(-1);
  });
  const picks = { pendingUserIds: [], matches: [] };
  api.setHandler('get', '/events/{id}/picks', () => ({
    ...picks,
    areRoundsFinished: storedRound.isFinished,
  }));
  api.setHandler('put', '/events/{id}/picks/{userId}', ({ path }) => {
    picks.pendingUserIds.push(path.userId);
  });
  api.setHandler('delete', '/events/{id}/picks/{userId}', ({ path }) => {
    picks.pendingUserIds = picks.pendingUserIds.filter((userId) => userId !== path.userId);
  });
  return Object.assign(api, { picks, getRound, updateRound, clockOffsetMs: serverOffsetMs });
}

/** Changes the round on the server and delivers the stream's message about it. */
export async function broadcastRoundChange({ api, adapters }, changes) {
  const round = api.updateRound(changes);
  const message = { type: 'eventUpdated', eventId: EVENT_ID, ...(!api.state.isHost && { round }) };
  await act(async () => adapters.stream.emitMessage(message));
}
