import { and, eq } from 'drizzle-orm';

import { events } from '../../database/schema/events';
import { rounds, tableAssignments } from '../../database/schema/live-events';
import { ApiError } from '../../lib/api-error';
import { deriveRoundPairs } from '../../shared/round-pairs';
import {
  finishTimer,
  pauseTimer,
  resumeTimer,
  type RoundTimer,
  startTimer,
} from '../../shared/round-timer';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { resolveTimeBeforeEnd } from './action-time';
import { listArrivedRsvps } from './attendance';
import { ensurePlanId, getCurrentPlan } from './current-plan';
import { listPlannedRounds, supersedeOtherPlans } from './plan-records';
import { findCurrentRound, getNextRoundNumber, listAssignments, listRounds } from './round-records';
import { sendRoundUpdates } from './round-updates';

/** planId and startedAt describe a round that the host has already run. */
type RoundStart = { roundNumber: number; planId?: string; startedAt?: number };
/** roundNumber is the round that the host saw. */
type TimerAction = { roundNumber?: number; occurredAt?: number };

/** Includes those whom another phone marked as departed after time. */
function listUserIdsPresentAt(context: AppContext, eventId: string, time: number): string[] {
  return listArrivedRsvps(context, eventId)
    .filter((rsvp) => rsvp.state === 'checkedIn' || (rsvp.attendanceChangedAt ?? 0) > time)
    .map((rsvp) => rsvp.userId);
}

function createUnplannedRoundError(event: EventRecord, start: RoundStart, presentCount: number) {
  if (start.roundNumber > event.roundCount) {
    const message = 'That was the last round. Add a round to keep going.';
    return new ApiError(409, 'ROUND_COUNT_REACHED', message);
  }
  if (start.planId) {
    return new ApiError(409, 'ROUND_NOT_PLANNED', `That plan has no round ${start.roundNumber}.`);
  }
  return presentCount < 2
    ? new ApiError(409, 'TOO_FEW_ATTENDEES', 'Check in at least two people first.')
    : new ApiError(409, 'NO_PAIRS_REMAINING', 'There are no new pairs left among the people here.');
}

function broadcastRound(context: AppContext, event: EventRecord): void {
  sendRoundUpdates(context, event, getCurrentPlan(context, event).rounds);
}

/** Repeating the request for a round that has already started changes nothing. */
export function startRound(context: AppContext, event: EventRecord, start: RoundStart): void {
  const { database } = context;
  const { roundNumber } = start;
  const startedAt = resolveTimeBeforeEnd(context, event, start.startedAt);
  const startedRound = listRounds(context, event.id).find(
    (round) => round.roundNumber === roundNumber,
  );
  if (startedRound) {
    if (!start.planId || start.planId === startedRound.planId) return;
    const message = `Round ${roundNumber} had already started with other tables.`;
    throw new ApiError(409, 'ROUND_ALREADY_STARTED', message);
  }
  const nextRoundNumber = getNextRoundNumber(context, event.id);
  if (roundNumber !== nextRoundNumber) {
    throw new ApiError(409, 'ROUND_OUT_OF_ORDER', `Round ${nextRoundNumber} comes next.`);
  }

  const plan = { eventId: event.id, planId: start.planId ?? ensurePlanId(context, event) };
  const [plannedRound] = listPlannedRounds(context, { ...plan, minRoundNumber: roundNumber });
  const presentIds = listUserIdsPresentAt(context, event.id, startedAt);
  if (plannedRound?.roundNumber !== roundNumber) {
    throw createUnplannedRoundError(event, start, presentIds.length);
  }

  database
    .insert(rounds)
    .values({ ...plan, ...startTimer(roundNumber, event.roundMinutes, startedAt) })
    .run();
  const assignments = listAssignments(deriveRoundPairs(plannedRound, new Set(presentIds))).map(
    (assignment) => ({ eventId: event.id, roundNumber, ...assignment }),
  );
  if (assignments.length > 0) database.insert(tableAssignments).values(assignments).run();
  supersedeOtherPlans(context, event.id, plan.planId);
  // Another phone lowered roundCount after this plan was fetched, but the round ran.
  if (roundNumber > event.roundCount) {
    database.update(events).set({ roundCount: roundNumber }).where(eq(events.id, event.id)).run();
  }
  broadcastRound(context, { ...event, roundCount: Math.max(event.roundCount, roundNumber) });
}

function saveTimer(context: AppContext, event: EventRecord, timer: RoundTimer): void {
  const { roundNumber, endsAt, pausedAt, isFinished } = timer;
  context.database
    .update(rounds)
    .set({ endsAt, pausedAt, isFinished })
    .where(and(eq(rounds.eventId, event.id), eq(rounds.roundNumber, roundNumber)))
    .run();
  broadcastRound(context, event);
}

/** An action on a round that a later one has replaced changes nothing. */
function changeTimer(
  context: AppContext,
  event: EventRecord,
  action: TimerAction,
  applyChange: (timer: RoundTimer, now: number) => RoundTimer,
): void {
  const actionTime = resolveTimeBeforeEnd(context, event, action.occurredAt);
  const round = findCurrentRound(context, event.id);
  if (!round) throw new ApiError(409, 'ROUND_NOT_STARTED', 'Start the first round first.');
  if (action.roundNumber !== undefined && action.roundNumber < round.roundNumber) return;
  const timer = applyChange(round, actionTime);
  if (timer !== round) saveTimer(context, event, timer);
}

export function setRoundPaused(
  context: AppContext,
  event: EventRecord,
  action: TimerAction & { isPaused: boolean },
): void {
  changeTimer(context, event, action, action.isPaused ? pauseTimer : resumeTimer);
}

/** Ends the current round and opens "People I met". The host can still start another round. */
export function finishRounds(context: AppContext, event: EventRecord, action: TimerAction = {}) {
  changeTimer(context, event, action, finishTimer);
}

/** Restarts the countdown if the clock has stepped back to before the running round began. */
export function correctClockStep(context: AppContext, event: EventRecord): void {
  const round = findCurrentRound(context, event.id);
  if (!round || round.pausedAt !== null || round.isFinished) return;
  const maxEndsAt = context.clock.now() + round.durationMs;
  if (round.endsAt > maxEndsAt) {
    context.transactions.run(() => saveTimer(context, event, { ...round, endsAt: maxEndsAt }));
  }
}
