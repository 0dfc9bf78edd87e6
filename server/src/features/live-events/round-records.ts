import { desc, eq, sql } from 'drizzle-orm';

import { aggregateIds } from '../../database/aggregate-ids';
import { definePreparedQuery } from '../../database/prepared-query';
import { rounds, tableAssignments } from '../../database/schema/live-events';
import { getEventStatus } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';

export type RoundRecord = typeof rounds.$inferSelect;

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

export function findCurrentRound(
  { database }: AppContext,
  eventId: string,
): RoundRecord | undefined {
  return selectRounds(database).get({ eventId });
}

export function listRoundTables({ database }: AppContext, eventId: string): RoundTable[] {
  return selectTables(database).all({ eventId });
}

/** Maps each partner of userId to the number of the round in which the two met. */
export function getRoundNumbersByPartnerId(
  tables: RoundTable[],
  userId: string,
): Map<string, number> {
  const roundNumbers = new Map<string, number>();
  for (const { roundNumber, tableNumber, userIds } of tables) {
    if (tableNumber === null || !userIds.includes(userId)) continue;
    const partnerId = userIds.find((tableUserId) => tableUserId !== userId);
    if (partnerId) roundNumbers.set(partnerId, roundNumber);
  }
  return roundNumbers;
}

/** True after the last round, after finishRounds, and once the event has ended or is cancelled. */
export function areRoundsFinished(context: AppContext, event: EventRecord): boolean {
  const now = context.clock.now();
  const round = findCurrentRound(context, event.id);
  const status = getEventStatus(event, now);
  if (status === 'ended' || status === 'cancelled' || round?.isFinished) return true;
  return round?.roundNumber === event.roundCount && round.pausedAt === null && now >= round.endsAt;
}
