import { randomUUID } from 'node:crypto';

import { and, eq, exists, gte, lte, ne, sql } from 'drizzle-orm';

import { aggregateIds } from '../../database/aggregate-ids';
import { definePreparedQuery } from '../../database/prepared-query';
import { events } from '../../database/schema/events';
import { pairingPlans, plannedAssignments } from '../../database/schema/live-events';
import { ATTENDANCE_CORRECTION_MS } from '../../shared/event-status';
import type { RoundPairs } from '../../shared/round-pairs';
import type { AppContext } from '../app-context';
import { listAssignments, selectRoundPairs } from './round-records';

export type PlannedRound = RoundPairs & { roundNumber: number };

const selectPlanByInput = definePreparedQuery((database) =>
  database
    .select()
    .from(pairingPlans)
    .where(
      and(
        eq(pairingPlans.eventId, sql.placeholder('eventId')),
        eq(pairingPlans.inputHmac, sql.placeholder('inputHmac')),
      ),
    ),
);

const selectPlannedTables = definePreparedQuery((database) => {
  const { planId, roundNumber, tableNumber, userId } = plannedAssignments;
  return database
    .select({ roundNumber, tableNumber, userIds: aggregateIds(userId) })
    .from(plannedAssignments)
    .innerJoin(pairingPlans, eq(pairingPlans.id, planId))
    .where(
      and(
        eq(planId, sql.placeholder('planId')),
        eq(pairingPlans.eventId, sql.placeholder('eventId')),
        gte(roundNumber, sql.placeholder('minRoundNumber')),
      ),
    )
    .groupBy(roundNumber, tableNumber)
    .orderBy(roundNumber, tableNumber);
});

const insertAssignment = definePreparedQuery((database) =>
  database.insert(plannedAssignments).values({
    planId: sql.placeholder('planId'),
    roundNumber: sql.placeholder('roundNumber'),
    userId: sql.placeholder('userId'),
    tableNumber: sql.placeholder('tableNumber'),
  }),
);

export function findPlanByInput({ database }: AppContext, eventId: string, inputHmac: string) {
  return selectPlanByInput(database).get({ eventId, inputHmac });
}

/** Returns no round for a planId that is unknown or belongs to another event. */
export function listPlannedRounds(
  { database }: AppContext,
  query: { eventId: string; planId: string; minRoundNumber: number },
): PlannedRound[] {
  const tables = selectPlannedTables(database).all(query);
  return [...new Set(tables.map((table) => table.roundNumber))].map((roundNumber) => ({
    roundNumber,
    ...selectRoundPairs(tables, roundNumber),
  }));
}

/** Makes every other plan of the event obsolete, and deletes those that no phone can run. */
export function supersedeOtherPlans({ database }: AppContext, eventId: string, planId: string) {
  const isOtherPlan = and(eq(pairingPlans.eventId, eventId), ne(pairingPlans.id, planId));
  database
    .delete(pairingPlans)
    .where(and(isOtherPlan, eq(pairingPlans.isSentToHost, false)))
    .run();
  database.update(pairingPlans).set({ inputHmac: null }).where(isOtherPlan).run();
}

export function insertPlan(
  context: AppContext,
  fields: { eventId: string; inputHmac: string; isSentToHost: boolean },
  rounds: PlannedRound[],
) {
  const { database } = context;
  const plan = { id: randomUUID(), ...fields };
  supersedeOtherPlans(context, plan.eventId, plan.id);
  database.insert(pairingPlans).values(plan).run();
  for (const { roundNumber, ...roundPairs } of rounds) {
    for (const assignment of listAssignments(roundPairs)) {
      insertAssignment(database).run({ planId: plan.id, roundNumber, ...assignment });
    }
  }
  return plan;
}

export function markPlanSentToHost({ database }: AppContext, planId: string): void {
  database
    .update(pairingPlans)
    .set({ isSentToHost: true })
    .where(eq(pairingPlans.id, planId))
    .run();
}

/** Deletes the plans of events that no longer accept a host's queued rounds. */
export function deleteExpiredPlans({ database, clock }: AppContext): void {
  const maxEndsAt = clock.now() - ATTENDANCE_CORRECTION_MS;
  const closedEvent = database
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.id, pairingPlans.eventId), lte(events.endsAt, maxEndsAt)));
  database.delete(pairingPlans).where(exists(closedEvent)).run();
}
