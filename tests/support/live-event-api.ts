import { act } from '@testing-library/react-native';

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

  api.setHandler('patch', '/events/{id}', ({ body }) => Object.assign(liveEvent, body));
  api.setHandler('get', '/events/{id}/rounds/current', getRound);
  api.setHandler('patch', '/events/{id}/rounds/current', ({ body }) => updateRound(body));
  api.setHandler('post', '/events/{id}/rounds', ({ body }) =>
    updateRound({ ...body, remainingMs: ROUND_DURATION_MS }),
  );
  api.setHandler('post', '/events/{id}/rounds/finish', () =>
    updateRound({ isFinished: true, remainingMs: 0 }),
  );
  api.setHandler('get', '/events/{id}/attendees', () => createPage(attendees));
  api.setHandler('put', '/events/{id}/attendees/{userId}', ({ path, body: { attendance } }) => {
    const attendee = attendees.find(({ userId }) => userId === path.userId);
    attendee.state = attendance === 'absent' ? 'confirmed' : attendance;
  });
  return Object.assign(api, { getRound, updateRound, clockOffsetMs: serverOffsetMs });
}

/** Changes the round on the server and delivers the stream's message about it. */
export async function broadcastRoundChange({ api, adapters }, changes) {
  api.updateRound(changes);
  await act(async () => adapters.stream.emitMessage({ type: 'eventUpdated', eventId: EVENT_ID }));
}
