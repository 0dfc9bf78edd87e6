import { formatTimestamp } from '../../lib/clock';
import { MINUTE_MS } from '../../shared/durations';
import { deriveRoundPairs } from '../../shared/round-pairs';
import { getTimerRemainingMs } from '../../shared/round-timer';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { getAdmissions } from '../rsvps/rsvp-records';
import {
  areRoundsFinished,
  findCurrentRound,
  listRoundTables,
  selectRoundPairs,
} from './round-records';

/** The timer and every table. Before the first round, roundNumber is 0 and endsAt is null. */
export function getRoundState(
  context: AppContext,
  event: EventRecord,
  tables = listRoundTables(context, event.id),
) {
  const now = context.clock.now();
  const round = findCurrentRound(context, event.id);
  const roundNumber = round?.roundNumber ?? 0;
  const durationMs = round?.durationMs ?? event.roundMinutes * MINUTE_MS;
  const recordedPairs = selectRoundPairs(tables, roundNumber);
  return {
    roundNumber,
    roundCount: event.roundCount,
    serverTime: formatTimestamp(now),
    endsAt: round ? formatTimestamp(round.endsAt) : null,
    durationMs,
    remainingMs: round ? getTimerRemainingMs(round, now) : durationMs,
    isPaused: typeof round?.pausedAt === 'number',
    isFinished: areRoundsFinished(context, event),
    // An attendee counts as unpaired once the partner's RSVP is cancelled or purged.
    ...deriveRoundPairs(recordedPairs, new Set(getAdmissions(context, event.id).admittedIds)),
  };
}

export type RoundState = ReturnType<typeof getRoundState>;
