import { or } from 'drizzle-orm';

import { picks } from '../../database/schema/connections';
import { arePicksOpen } from '../../shared/picks';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { hasAttended } from '../live-events/attendance';
import { areRoundsFinished } from '../live-events/round-records';
import { findProfileRecord } from '../profiles/profile-records';
import { createMutualFollow } from './follows';
import { listReciprocalPicks, matchPick, type PickKey } from './pick-records';

function canBeMatched(context: AppContext, event: EventRecord, userId: string): boolean {
  return findProfileRecord(context, userId) !== undefined && hasAttended(context, event, userId);
}

function createMatch(context: AppContext, pick: PickKey): void {
  const { eventId, pickerId, targetId } = pick;
  const reversePick = { eventId, pickerId: targetId, targetId: pickerId };
  context.database
    .update(picks)
    .set({ matchedAt: context.clock.now() })
    .where(or(matchPick(pick), matchPick(reversePick)))
    .run();
  createMutualFollow(context, [pickerId, targetId], eventId);
}

/**
 * Turns each pending pair of picks into a mutual follow, if the rounds are finished. The clock alone
 * can finish them, so a job calls this, as does each route whose response shows the result.
 */
export function resolvePicks(context: AppContext, event: EventRecord): void {
  if (!arePicksOpen(event, context.clock.now()) || !areRoundsFinished(context, event)) return;
  const duePicks = listReciprocalPicks(context, event.id).filter(({ pickerId, targetId }) =>
    [pickerId, targetId].every((userId) => canBeMatched(context, event, userId)),
  );
  if (duePicks.length === 0) return;
  context.transactions.run(() => {
    for (const pick of duePicks) createMatch(context, pick);
  });
}
