import { desc, eq, sql } from 'drizzle-orm';

import { aggregateIds } from '../../database/aggregate-ids';
import { definePreparedQuery } from '../../database/prepared-query';
import { rounds, tableAssignments } from '../../database/schema/live-events';
import type { RoundPairs } from '../../shared/round-pairs';
import { getRoundPhase } from '../../shared/round-timer';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';

type RoundRecord = typeof rounds.$inferSelect;

/** One table in one round. A null tableNumber groups the round's unpaired attendees. */
type RoundTable = { roundNumber: number; tableNumber: number | null; userIds: string[] };

const selectRounds = definePreparedQuery((database) =>
  database
    .select()
    .from(rounds)
    .where(eq(rounds.eventId, sql.placeholder('eventId')))
    .orderBy(desc(rounds.roundNumber)),
);

const selectTables = definePreparedQuery((database) => {
  const { eventId, roundNumber, tableNumber, userId } = tableAssignments;
  return database
    .select({ roundNumber, tableNumber, userIds: aggregateIds(userId) })
    .from(tableAssignments)
    .where(eq(eventId, sql.placeholder('eventId')))
    .groupBy(roundNumber, tableNumber)
    .orderBy(roundNumber, tableNumber);
});

export function listRounds({ database }: AppContext, eventId: string): RoundRecord[] {
  return selectRounds(database).all({ eventId });
}

export function findCurrentRound(
  { database }: AppContext,
  eventId: string,
): RoundRecord | undefined {
  return selectRounds(database).get({ eventId });
}

export function getNextRoundNumber(context: AppContext, eventId: string): number {
  return (findCurrentRound(context, eventId)?.roundNumber ?? 0) + 1;
}

export function listRoundTables({ database }: AppContext, eventId: string): RoundTable[] {
  return selectTables(database).all({ eventId });
}

export function listUserTables(tables: RoundTable[], userId: string): RoundTable[] {
  return tables.filter((table) => table.tableNumber !== null && table.userIds.includes(userId));
}

/** Maps each partner of userId to the number of the round in which the two met. */
export function getRoundNumbersByPartnerId(
  tables: RoundTable[],
  userId: string,
): Map<string, number> {
  const roundNumbers = new Map<string, number>();
  for (const { roundNumber, userIds } of listUserTables(tables, userId)) {
    const partnerId = userIds.find((tableUserId) => tableUserId !== userId);
    if (partnerId) roundNumbers.set(partnerId, roundNumber);
  }
  return roundNumbers;
}

/** A pair has one user id if the other user has been purged. */
export function selectRoundPairs(tables: RoundTable[], roundNumber: number): RoundPairs {
  const roundPairs: RoundPairs = { pairs: [], unpairedUserIds: [] };
  for (const table of tables) {
    if (table.roundNumber !== roundNumber) continue;
    const { tableNumber, userIds } = table;
    if (tableNumber === null) roundPairs.unpairedUserIds = userIds;
    else roundPairs.pairs.push({ tableNumber, userIds });
  }
  return roundPairs;
}

export function listAssignments({ pairs, unpairedUserIds }: RoundPairs) {
  return [
    ...pairs.flatMap(({ tableNumber, userIds }) =>
      userIds.map((userId) => ({ userId, tableNumber })),
    ),
    ...unpairedUserIds.map((userId) => ({ userId, tableNumber: null })),
  ];
}

export function areRoundsFinished(context: AppContext, event: EventRecord): boolean {
  const schedule = { ...event, isCancelled: event.publicationState === 'cancelled' };
  const round = findCurrentRound(context, event.id);
  return getRoundPhase(schedule, round, context.clock.now()) === 'finished';
}
