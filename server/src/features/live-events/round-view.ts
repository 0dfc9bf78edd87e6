import { ApiError } from '../../lib/api-error';
import { formatTimestamp } from '../../lib/clock';
import { MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { findProfileRecord } from '../profiles/profile-records';
import { createProfileView } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { findRsvp, listAdmittedRsvps } from '../rsvps/rsvp-records';
import { listPairingAttendees } from './round-control';
import { hasPossiblePair } from './round-pairing';
import { areRoundsFinished, findCurrentRound, listRoundTables } from './round-records';

/** An attendee counts as unpaired once the partner's RSVP is cancelled or purged. */
function createPairsView(context: AppContext, eventId: string, roundNumber: number) {
  const admittedIds = new Set(listAdmittedRsvps(context, eventId).map((rsvp) => rsvp.userId));
  const pairs: { tableNumber: number; userIds: string[] }[] = [];
  const unpairedUserIds: string[] = [];
  for (const table of listRoundTables(context, eventId)) {
    if (table.roundNumber !== roundNumber) continue;
    const { tableNumber } = table;
    const userIds = table.userIds.filter((userId) => admittedIds.has(userId));
    if (tableNumber !== null && userIds.length === 2) pairs.push({ tableNumber, userIds });
    else unpairedUserIds.push(...userIds);
  }
  return { pairs, unpairedUserIds };
}

/** Before the first round, roundNumber is 0 and endsAt is null. */
function createRoundView(context: AppContext, event: EventRecord) {
  const now = context.clock.now();
  const round = findCurrentRound(context, event.id);
  const roundNumber = round?.roundNumber ?? 0;
  const durationMs = round?.durationMs ?? event.roundMinutes * MINUTE_MS;
  return {
    roundNumber,
    roundCount: event.roundCount,
    serverTime: formatTimestamp(now),
    endsAt: round ? formatTimestamp(round.endsAt) : null,
    durationMs,
    remainingMs: round ? Math.max(0, round.endsAt - (round.pausedAt ?? now)) : durationMs,
    isPaused: typeof round?.pausedAt === 'number',
    isFinished: areRoundsFinished(context, event),
    ...createPairsView(context, event.id, roundNumber),
  };
}

export function getHostRoundView(context: AppContext, event: EventRecord) {
  return {
    ...createRoundView(context, event),
    hasRemainingPairs: hasPossiblePair(listPairingAttendees(context, event.id)),
  };
}

/** Holds the viewer's own pair only. A partner who is now blocked, banned or deleted is omitted. */
export function getAttendeeRoundView(context: AppContext, viewer: Viewer, event: EventRecord) {
  if ((findRsvp(context, event.id, viewer.userId)?.state ?? 'cancelled') === 'cancelled') {
    throw new ApiError(403, 'NOT_ATTENDING', 'Rounds are only for people at this event.');
  }

  const roundView = createRoundView(context, event);
  const ownPair = roundView.pairs.find((pair) => pair.userIds.includes(viewer.userId));
  const partnerId = ownPair?.userIds.find(
    (userId) => userId !== viewer.userId && !viewer.blockedIds.has(userId),
  );
  const partnerRecord = partnerId ? findProfileRecord(context, partnerId) : undefined;
  if (ownPair && partnerRecord) {
    const partner = createProfileView(context, viewer, partnerRecord);
    return { ...roundView, pairs: [ownPair], unpairedUserIds: [], partner };
  }
  const isUnpaired = ownPair !== undefined || roundView.unpairedUserIds.includes(viewer.userId);
  return { ...roundView, pairs: [], unpairedUserIds: isUnpaired ? [viewer.userId] : [] };
}
