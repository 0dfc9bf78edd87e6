import { and, count, eq, gte, sql } from 'drizzle-orm';

import { rsvps } from '../../database/schema/events';
import { hasArrived } from '../../shared/attendance';
import type { StoredRsvpState } from '../../shared/rsvp-transitions';
import type { AppContext } from '../app-context';
import type { RsvpKey } from '../events/event-links';
import { sendWaitlistPositions } from './event-updates';
import { type RsvpRecord, setRsvpState } from './rsvp-records';

function matchRsvp({ eventId, userId }: RsvpKey) {
  return and(eq(rsvps.eventId, eventId), eq(rsvps.userId, userId));
}

export function updateRsvp(
  { database }: AppContext,
  key: RsvpKey,
  changes: Partial<Omit<RsvpRecord, 'state'>>,
): void {
  database.update(rsvps).set(changes).where(matchRsvp(key)).run();
}

export function wasAdmittedFromWaitlist(rsvp: RsvpRecord): boolean {
  return hasArrived(rsvp.state) && rsvp.waitlistedAt !== null;
}

/**
 * Moves the last RSVP of the waitlist behind those that joined before waitlistedAt. The updatedAt
 * of a waitlisted RSVP is when it joined, and rowid orders those of one millisecond.
 */
function restoreWaitlistPosition(context: AppContext, key: RsvpKey, waitlistedAt: number): void {
  const { database } = context;
  updateRsvp(context, key, { updatedAt: waitlistedAt });
  const isWaitlisted = and(eq(rsvps.eventId, key.eventId), eq(rsvps.state, 'waitlisted'));
  const ownRowId = sql`(SELECT rowid FROM ${rsvps} WHERE ${matchRsvp(key)})`;
  const earlierRsvps = database
    .select({ count: count() })
    .from(rsvps)
    .where(and(isWaitlisted, sql`(${rsvps.updatedAt}, rowid) < (${waitlistedAt}, ${ownRowId})`))
    .get();
  const waitlistPos = (earlierRsvps?.count ?? 0) + 1;

  database
    .update(rsvps)
    .set({ waitlistPos: sql`${rsvps.waitlistPos} + 1` })
    .where(and(isWaitlisted, gte(rsvps.waitlistPos, waitlistPos)))
    .run();
  updateRsvp(context, key, { waitlistPos });
  sendWaitlistPositions(context, key.eventId, waitlistPos + 1);
}

function getWaitlistedAt(rsvp: RsvpRecord): number | null {
  if (rsvp.state === 'waitlisted') return rsvp.updatedAt;
  return hasArrived(rsvp.state) ? rsvp.waitlistedAt : null;
}

/** Applies a host's change of state. Undoing an admission restores the waitlist position. */
export function setAttendanceState(
  context: AppContext,
  rsvp: RsvpRecord,
  state: StoredRsvpState,
  changedAt: number,
): void {
  const waitlistedAt = getWaitlistedAt(rsvp);
  setRsvpState(context, rsvp.eventId, rsvp.userId, state);
  updateRsvp(context, rsvp, {
    waitlistedAt,
    checkedInAt: hasArrived(state) ? (rsvp.checkedInAt ?? changedAt) : null,
    attendanceChangedAt: changedAt,
  });

  if (rsvp.waitlistPos !== null) sendWaitlistPositions(context, rsvp.eventId, rsvp.waitlistPos);
  if (state === 'waitlisted' && waitlistedAt !== null) {
    restoreWaitlistPosition(context, rsvp, waitlistedAt);
  }
}
