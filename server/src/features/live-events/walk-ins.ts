import { randomUUID } from 'node:crypto';

import { and, eq, exists, isNotNull, lte } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { events } from '../../database/schema/events';
import { guests } from '../../database/schema/live-events';
import { ApiError } from '../../lib/api-error';
import { calculateHmac } from '../../lib/hashing';
import { getWalkInUserId, WALK_IN_RETENTION_DAYS } from '../../shared/attendance';
import { DAY_MS } from '../../shared/durations';
import type { ProfileFields } from '../../shared/profile-fields';
import { findUser } from '../accounts/users';
import { scheduleVacuum } from '../accounts/vacuum-schedule';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { updateRsvp } from '../rsvps/door-records';
import { sendEventUpdate } from '../rsvps/event-updates';
import { findRsvp, setRsvpState } from '../rsvps/rsvp-records';
import { resolveActionTime } from './action-time';
import { type AdmissionOptions, ensureRemainingCapacity } from './attendance';

type WalkInInput = Pick<ProfileFields, 'firstName' | 'role'> & AdmissionOptions & { id?: string };

/**
 * Adds a checked-in user who has no email address, and so cannot sign in. Returns the user id.
 * Repeating an id changes nothing.
 */
export function addWalkIn(
  context: AppContext,
  event: EventRecord,
  { id = randomUUID(), firstName, role, occurredAt, confirmsCapacityIncrease }: WalkInInput,
): string {
  const { database, hmacSecret } = context;
  const createdAt = resolveActionTime(context, event, occurredAt);
  const userId = getWalkInUserId(id);
  if (findRsvp(context, event.id, userId)) return userId;
  if (findUser(context, userId)) {
    throw new ApiError(409, 'WALK_IN_ID_REUSED', 'That didn’t go through. Add them again.');
  }
  ensureRemainingCapacity(context, event, confirmsCapacityIncrease);

  // A report identifies its target by emailHmac, so each walk-in needs a distinct one.
  const emailHmac = calculateHmac(hmacSecret, userId);
  database.insert(users).values({ id: userId, authProvider: 'walkIn', emailHmac, createdAt }).run();
  database.insert(guests).values({ userId, firstName, role, walkInEventId: event.id }).run();
  setRsvpState(context, event.id, userId, 'checkedIn');
  updateRsvp(context, { eventId: event.id, userId }, { checkedInAt: createdAt });
  sendEventUpdate(context, event.id, [event.hostId]);
  return userId;
}

export function anonymizeWalkIns(context: AppContext): void {
  const { database, clock } = context;
  const maxEndsAt = clock.now() - WALK_IN_RETENTION_DAYS * DAY_MS;
  const expiredEvent = database
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.id, guests.walkInEventId), lte(events.endsAt, maxEndsAt)));
  const { changes } = database
    .update(guests)
    .set({ firstName: null })
    .where(and(isNotNull(guests.firstName), isNotNull(guests.walkInEventId), exists(expiredEvent)))
    .run();
  if (changes > 0) scheduleVacuum(context);
}
