import { and, eq } from 'drizzle-orm';

import { rounds, tableAssignments } from '../../database/schema/live-events';
import { ApiError } from '../../lib/api-error';
import { MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import { assertNotEnded, type EventRecord } from '../events/event-records';
import { findProfileRecord } from '../profiles/profile-records';
import { getPublicFields } from '../profiles/profile-view';
import { loadBlockedIds } from '../relationships/relationships';
import { broadcastEventUpdate } from '../rsvps/event-updates';
import { listAdmittedRsvps } from '../rsvps/rsvp-records';
import { assertCheckInOpen } from './attendance';
import { createRoundPairs, type PairingAttendee } from './round-pairing';
import {
  findCurrentRound,
  getRoundNumbersByPartnerId,
  listRoundTables,
  type RoundRecord,
} from './round-records';

/** Lists the attendees who are present now, with their pairing history at this event. */
export function listPairingAttendees(context: AppContext, eventId: string): PairingAttendee[] {
  const tables = listRoundTables(context, eventId);
  const unpairedGroups = tables.filter((table) => table.tableNumber === null);
  return listAdmittedRsvps(context, eventId)
    .filter((rsvp) => rsvp.state === 'checkedIn')
    .flatMap((rsvp) => findProfileRecord(context, rsvp.userId) ?? [])
    .map((record) => {
      const { userId } = record;
      const partnerIds = [...getRoundNumbersByPartnerId(tables, userId).keys()];
      return {
        userId,
        fields: getPublicFields(record),
        excludedUserIds: new Set([...partnerIds, ...loadBlockedIds(context, userId)]),
        pairedRoundCount: partnerIds.length,
        unpairedRoundCount: unpairedGroups.filter((group) => group.userIds.includes(userId)).length,
      };
    });
}

function assertRoundsOpen(context: AppContext, event: EventRecord): void {
  assertNotEnded(context, event);
  assertCheckInOpen(context, event);
}

/** Repeating the request for a round that has already started changes nothing. */
export function startRound(context: AppContext, event: EventRecord, roundNumber: number): void {
  const { database, clock } = context;
  assertRoundsOpen(context, event);
  const nextRoundNumber = (findCurrentRound(context, event.id)?.roundNumber ?? 0) + 1;
  if (roundNumber < nextRoundNumber) return;
  if (roundNumber > nextRoundNumber) {
    throw new ApiError(409, 'ROUND_OUT_OF_ORDER', `Round ${nextRoundNumber} comes next.`);
  }
  if (roundNumber > event.roundCount) {
    throw new ApiError(
      409,
      'ROUND_COUNT_REACHED',
      'That was the last round. Add a round to keep going.',
    );
  }

  const attendees = listPairingAttendees(context, event.id);
  if (attendees.length < 2) {
    throw new ApiError(409, 'TOO_FEW_ATTENDEES', 'Check in at least two people first.');
  }
  const { pairs, unpairedUserIds } = createRoundPairs(attendees);
  if (pairs.length === 0) {
    throw new ApiError(
      409,
      'NO_PAIRS_REMAINING',
      'There are no new pairs left among the people here.',
    );
  }

  const roundKey = { eventId: event.id, roundNumber };
  const durationMs = event.roundMinutes * MINUTE_MS;
  database
    .insert(rounds)
    .values({ ...roundKey, durationMs, endsAt: clock.now() + durationMs })
    .run();
  database
    .insert(tableAssignments)
    .values([
      ...pairs.flatMap((userIds, index) =>
        userIds.map((userId) => ({ ...roundKey, userId, tableNumber: index + 1 })),
      ),
      ...unpairedUserIds.map((userId) => ({ ...roundKey, userId, tableNumber: null })),
    ])
    .run();
  broadcastEventUpdate(context, event);
}

function getOpenRound(context: AppContext, event: EventRecord): RoundRecord {
  assertRoundsOpen(context, event);
  const round = findCurrentRound(context, event.id);
  if (!round) throw new ApiError(409, 'ROUND_NOT_STARTED', 'Start the first round first.');
  return round;
}

function updateRound(
  context: AppContext,
  event: EventRecord,
  round: RoundRecord,
  changes: Partial<RoundRecord>,
): void {
  context.database
    .update(rounds)
    .set(changes)
    .where(and(eq(rounds.eventId, event.id), eq(rounds.roundNumber, round.roundNumber)))
    .run();
  broadcastEventUpdate(context, event);
}

export function setRoundPaused(context: AppContext, event: EventRecord, isPaused: boolean): void {
  const now = context.clock.now();
  const round = getOpenRound(context, event);
  if (isPaused && round.pausedAt === null && now < round.endsAt) {
    updateRound(context, event, round, { pausedAt: now });
  }
  if (!isPaused && round.pausedAt !== null) {
    updateRound(context, event, round, {
      pausedAt: null,
      endsAt: round.endsAt + (now - round.pausedAt),
    });
  }
}

/** Ends the current round and opens "People I met". The host can still start another round. */
export function finishRounds(context: AppContext, event: EventRecord): void {
  const round = getOpenRound(context, event);
  const endsAt = Math.min(round.endsAt, context.clock.now());
  updateRound(context, event, round, { isFinished: true, pausedAt: null, endsAt });
}
