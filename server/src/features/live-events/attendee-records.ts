import { and, eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { guests } from '../../database/schema/live-events';
import type { ProfileFields } from '../../shared/profile-fields';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';
import { findProfileRecord, type ProfileRecord } from '../profiles/profile-records';

const ANONYMOUS_FIRST_NAME = 'Guest';

export type AttendeeRecord = Pick<ProfileFields, 'firstName' | 'role'> & {
  userId: string;
  isWalkIn: boolean;
  /** Undefined for a guest without a profile. */
  profile?: ProfileRecord;
};

const selectGuest = definePreparedQuery((database) =>
  database
    .select({ firstName: guests.firstName, role: guests.role, eventId: guests.walkInEventId })
    .from(guests)
    .innerJoin(users, eq(users.id, guests.userId))
    .where(and(eq(guests.userId, sql.placeholder('userId')), IS_ACTIVE_USER)),
);

/** A profile takes precedence over a guests row. Returns undefined for a deleted or banned user. */
export function findAttendeeRecord(
  context: AppContext,
  userId: string,
): AttendeeRecord | undefined {
  const profile = findProfileRecord(context, userId);
  if (profile) {
    const { firstName, role } = profile.fields;
    return { userId, firstName, role, isWalkIn: false, profile };
  }

  const guest = selectGuest(context.database).get({ userId });
  if (!guest) return undefined;
  const firstName = guest.firstName ?? ANONYMOUS_FIRST_NAME;
  return { userId, firstName, role: guest.role, isWalkIn: guest.eventId !== null };
}

export function createGuestView({ userId, firstName, role, isWalkIn }: AttendeeRecord) {
  return { userId, firstName, role, isWalkIn };
}
