import { calculateHmac } from '../../lib/hashing';
import { isCheckInOpen } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { type EventRecord, isEventActive } from '../events/event-records';
import { listBlockedPairKeys, listPairingAttendees, listPresentUserIds } from './pairing-input';
import {
  findPlanByInput,
  insertPlan,
  listPlannedRounds,
  markPlanSentToHost,
  type PlannedRound,
} from './plan-records';
import { planRounds } from './planner/plan-rounds';
import { getNextRoundNumber } from './round-records';
import { sendRoundUpdates } from './round-updates';

type PlanOptions = { isSentToHost?: boolean };

/** Plans again only if the present attendees, their blocks or roundCount have changed. */
export function ensurePlanId(
  context: AppContext,
  event: EventRecord,
  { isSentToHost = false }: PlanOptions = {},
): string {
  const { transactions, hmacSecret } = context;
  const presentIds = listPresentUserIds(context, event.id);
  const input = [presentIds, listBlockedPairKeys(context, event.id, presentIds), event.roundCount];
  const inputHmac = calculateHmac(hmacSecret, JSON.stringify(input));

  const storedPlan = findPlanByInput(context, event.id, inputHmac);
  if (storedPlan) {
    if (isSentToHost && !storedPlan.isSentToHost) {
      transactions.run(() => markPlanSentToHost(context, storedPlan.id));
    }
    return storedPlan.id;
  }

  const nextRoundNumber = getNextRoundNumber(context, event.id);
  const rounds = planRounds(
    listPairingAttendees(context, event.id),
    event.roundCount - nextRoundNumber + 1,
  ).map((roundPairs, index) => ({ roundNumber: nextRoundNumber + index, ...roundPairs }));
  return transactions.run(() => {
    sendRoundUpdates(context, event, rounds, presentIds);
    return insertPlan(context, { eventId: event.id, inputHmac, isSentToHost }, rounds).id;
  });
}

/** Returns the rounds that have not started. There is no plan unless a round can start now. */
export function getCurrentPlan(
  context: AppContext,
  event: EventRecord,
  options?: PlanOptions,
): { planId?: string; rounds: PlannedRound[] } {
  if (!isEventActive(context, event) || !isCheckInOpen(event, context.clock.now())) {
    return { rounds: [] };
  }
  const planId = ensurePlanId(context, event, options);
  const minRoundNumber = getNextRoundNumber(context, event.id);
  const rounds = listPlannedRounds(context, { eventId: event.id, planId, minRoundNumber });
  return { planId, rounds };
}
