import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { loadRoundSnapshot, selectOwnAssignment } from '../live-events/attendee-round-view';
import { loadBlockedIds } from '../relationships/relationships';

/** Needs no profile and writes nothing. Returns undefined outside the rounds. */
export function findCurrentAssignment(context: AppContext, event: EventRecord, userId: string) {
  const snapshot = loadRoundSnapshot(context, event, []);
  const { roundNumber, isFinished } = snapshot.state;
  if (roundNumber === 0 || isFinished) return undefined;

  const viewer = { userId, blockedIds: loadBlockedIds(context, userId) };
  const { roundPairs, partner } = selectOwnAssignment(snapshot, viewer, snapshot.state);
  const [pair] = roundPairs.pairs;
  if (!pair || !partner) return { roundNumber };
  return { roundNumber, table: { tableNumber: pair.tableNumber, partnerName: partner.firstName } };
}

export type CurrentAssignment = ReturnType<typeof findCurrentAssignment>;
