import { eq } from 'drizzle-orm';

import { users } from '../../src/database/schema/accounts';
import { events } from '../../src/database/schema/events';
import { notifications } from '../../src/database/schema/notifications';
import type { AppContext, StreamMessage } from '../../src/features/app-context';
import { createPick } from '../../src/features/connections/picks';
import { type EventRecord, findEvent } from '../../src/features/events/event-records';
import { listArrivedRsvps } from '../../src/features/live-events/attendance';
import { startRound } from '../../src/features/live-events/round-control';
import { findCurrentRound } from '../../src/features/live-events/round-records';
import { addWalkIn } from '../../src/features/live-events/walk-ins';
import { createDoorRequest } from '../../src/features/rsvps/door-requests';
import { ApiError } from '../../src/lib/api-error';
import { SocketRegistry } from '../../src/lib/socket-registry';
import { getWalkInUserId } from '../../src/shared/attendance';
import { DAY_MS, MINUTE_MS } from '../../src/shared/durations';
import { getEventStatus } from '../../src/shared/event-status';
import { LIVE_TEMPLATE } from './event-templates';
import {
  checkInAttendees,
  createFixedClockContext,
  publishSampleEvent,
  ROUND_INTERVAL_MS,
  startRounds,
} from './sample-events';
import { createSampleId } from './sample-ids';
import { findNamedUserId } from './sample-users';

const LIVE_EVENT_ID = createSampleId('live event');
// Two keep the number of attendees even, so that no test login is unpaired.
const WALK_INS = [
  { id: createSampleId('walk-in Kofi'), firstName: 'Kofi', role: 'seeker' },
  { id: createSampleId('walk-in Ben'), firstName: 'Ben', role: 'holder' },
] as const;
const INITIAL_ROUND_NUMBER = 3;
const ABSENT_COUNT = 3;
const START_TIME_STEP_MS = 15 * MINUTE_MS;

/** Every attendee without a test login picks the Seeker, so the Seeker's picks become matches. */
function createSamplePicks(context: AppContext, event: EventRecord): void {
  const targetId = findNamedUserId(context, 'seeker');
  const holderId = findNamedUserId(context, 'holder');
  if (!targetId) return;
  for (const { userId: pickerId } of listArrivedRsvps(context, event.id)) {
    if (pickerId === targetId || pickerId === holderId) continue;
    try {
      createPick(context, event, { pickerId, targetId });
    } catch (error) {
      // An ApiError means that a developer has blocked this user or finished the Seeker's search.
      if (!(error instanceof ApiError)) throw error;
    }
  }
}

/** Replaces the live event, so that a long-running server does not accumulate past events. */
export function resetLiveEvent(context: AppContext): void {
  const { database, clock } = context;
  const firstRoundStartsAt = clock.now() - (INITIAL_ROUND_NUMBER - 1) * ROUND_INTERVAL_MS;
  const startsAt = firstRoundStartsAt - (firstRoundStartsAt % START_TIME_STEP_MS);

  database.delete(events).where(eq(events.id, LIVE_EVENT_ID)).run();
  const occurrence = { ...LIVE_TEMPLATE, id: LIVE_EVENT_ID, startsAt };
  // The event has already started, so its newEvent notifications are neither sent nor kept.
  const silentContext = { ...context, sockets: new SocketRegistry<StreamMessage>() };
  const event = publishSampleEvent(
    createFixedClockContext(silentContext, startsAt - DAY_MS),
    occurrence,
  );
  database.delete(notifications).where(eq(notifications.refId, LIVE_EVENT_ID)).run();
  checkInAttendees(context, event, ABSENT_COUNT);
  startRounds(createFixedClockContext(context, firstRoundStartsAt), event, INITIAL_ROUND_NUMBER);
  createSamplePicks(context, event);
  for (const walkIn of WALK_INS) {
    database
      .delete(users)
      .where(eq(users.id, getWalkInUserId(walkIn.id)))
      .run();
    addWalkIn(context, event, walkIn);
  }
  const doorUserId = findNamedUserId(context, 'sofia');
  if (doorUserId) createDoorRequest(context, event, doorUserId);
}

/**
 * Keeps an event live with a round running. After a round ends, whoever is signed in as the Host
 * has idleTimeoutMs to start the next one.
 */
export function ensureLiveEvent(context: AppContext, idleTimeoutMs: number): void {
  const now = context.clock.now();
  const event = findEvent(context, LIVE_EVENT_ID);
  const round = findCurrentRound(context, LIVE_EVENT_ID);
  if (!event || !round || getEventStatus(event, now) !== 'live') return resetLiveEvent(context);
  if (round.pausedAt !== null || now < round.endsAt + idleTimeoutMs) return;
  if (round.isFinished) return resetLiveEvent(context);

  try {
    startRound(context, event, { roundNumber: round.roundNumber + 1 });
  } catch (error) {
    // An ApiError means that no round or no new pair remains.
    if (!(error instanceof ApiError)) throw error;
    resetLiveEvent(context);
  }
}
