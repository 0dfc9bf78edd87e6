import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { blocks } from '../../database/schema/connections';
import { rsvps } from '../../database/schema/events';
import type { ProfileFields, VisibleProfileFields } from '../../shared/profile-fields';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';
import { getPublicFields } from '../profiles/profile-view';
import { loadBlockedIds } from '../relationships/relationships';
import { findAttendeeRecord } from './attendee-records';
import type { PairingAttendee, PairingFields, PairingHistory } from './planner/candidate-pairs';
import { getRoundNumbersByPartnerId, listRoundTables } from './round-records';

function selectPresentIds(database: Database) {
  const isForEvent = eq(rsvps.eventId, sql.placeholder('eventId'));
  return database
    .select({ userId: rsvps.userId })
    .from(rsvps)
    .innerJoin(users, eq(users.id, rsvps.userId))
    .where(and(isForEvent, eq(rsvps.state, 'checkedIn'), IS_ACTIVE_USER));
}

const selectPresentUsers = definePreparedQuery((database) =>
  selectPresentIds(database).orderBy(rsvps.userId),
);

const selectBlocksByPresentUsers = definePreparedQuery((database) =>
  database
    .select()
    .from(blocks)
    .where(inArray(blocks.blockerId, selectPresentIds(database))),
);

export function listPresentUserIds({ database }: AppContext, eventId: string): string[] {
  return selectPresentUsers(database)
    .all({ eventId })
    .map((row) => row.userId);
}

/** Lists each blocked pair among presentIds once, in an order that hides who blocked whom. */
export function listBlockedPairKeys(
  { database }: AppContext,
  eventId: string,
  presentIds: string[],
): string[] {
  const pairKeys = selectBlocksByPresentUsers(database)
    .all({ eventId })
    .filter((block) => presentIds.includes(block.targetId))
    .map((block) => [block.blockerId, block.targetId].sort().join());
  return [...new Set(pairKeys)].sort();
}

export function listPairingHistories(context: AppContext, eventId: string): PairingHistory[] {
  const tables = listRoundTables(context, eventId);
  const unpairedGroups = tables.filter((table) => table.tableNumber === null);
  return listPresentUserIds(context, eventId).map((userId) => ({
    userId,
    partnerIds: new Set(getRoundNumbersByPartnerId(tables, userId).keys()),
    blockedIds: loadBlockedIds(context, userId),
    unpairedRoundCount: unpairedGroups.filter((group) => group.userIds.includes(userId)).length,
  }));
}

/** A guest without a profile has no ownFields, and so no requirement. */
export function createPairingFields(
  publicFields: VisibleProfileFields,
  ownFields: Partial<ProfileFields> = {},
): PairingFields {
  const { acceptedGenders = [], requiresNonSmoker = false } = ownFields;
  return { ...publicFields, acceptedGenders, requiresNonSmoker, restrictedFields: [] };
}

export function listPairingAttendees(context: AppContext, eventId: string): PairingAttendee[] {
  return listPairingHistories(context, eventId).flatMap((history) => {
    const record = findAttendeeRecord(context, history.userId);
    if (!record) return [];
    const { firstName, role, profile } = record;
    const publicFields = profile ? getPublicFields(profile) : { firstName, role };
    return { ...history, fields: createPairingFields(publicFields, profile?.fields) };
  });
}
