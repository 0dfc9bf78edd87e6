import { MINUTE_MS, SECOND_MS } from '@/server/src/shared/durations';
import { isCheckInOpen } from '@/server/src/shared/event-status';
import { getTimerRemainingMs, type RoundTimer } from '@/server/src/shared/round-timer';
import type { Event, Round } from '@/types/api.generated';
import { getSchedule } from '@/utils/events/event-state';

export const WARNING_THRESHOLD_MS = 30 * SECOND_MS;
const ROUND_START_DEBOUNCE_MS = 2 * SECOND_MS;

// In this file, now is by the server's clock.

type ScheduledEvent = Pick<Event, 'status' | 'startsAt' | 'endsAt'>;
/** 'correctable' lasts from endsAt until attendance becomes read-only. */
export type CheckInPhase = 'draft' | 'cancelled' | 'notOpen' | 'open' | 'correctable' | 'closed';

/** Returns undefined before the first round. */
export function findRoundTimer(round: Round): RoundTimer | undefined {
  if (round.endsAt === null) return undefined;
  const { roundNumber, durationMs, isFinished } = round;
  const endsAt = Date.parse(round.endsAt);
  const pausedAt = round.isPaused ? endsAt - round.remainingMs : null;
  return { roundNumber, durationMs, endsAt, pausedAt, isFinished };
}

export function getRemainingMs(round: Round, now: number): number {
  const timer = findRoundTimer(round);
  return timer ? getTimerRemainingMs(timer, now) : round.durationMs;
}

export function getCheckInPhase(event: ScheduledEvent, now: number): CheckInPhase {
  if (event.status === 'draft' || event.status === 'cancelled') return event.status;
  const schedule = getSchedule(event);
  const isOpen = isCheckInOpen(schedule, now);
  if (event.status === 'ended' || now >= schedule.endsAt) return isOpen ? 'correctable' : 'closed';
  return isOpen || event.status === 'live' ? 'open' : 'notOpen';
}

export function hasEventEnded(checkInPhase: CheckInPhase): boolean {
  return checkInPhase === 'correctable' || checkInPhase === 'closed';
}

export function canEditAttendance(checkInPhase: CheckInPhase): boolean {
  return checkInPhase === 'open' || checkInPhase === 'correctable';
}

export function isRoundEnding(round: Round, now: number): boolean {
  const remainingMs = getRemainingMs(round, now);
  return !round.isFinished && remainingMs > 0 && remainingMs <= WARNING_THRESHOLD_MS;
}

/** True while the second tap of a double tap can still follow the one that started the round. */
export function isWithinRoundStartDebounce(round: Round, now: number): boolean {
  const runTimeMs = round.durationMs - getRemainingMs(round, now);
  return round.roundNumber > 0 && !round.isPaused && runTimeMs < ROUND_START_DEBOUNCE_MS;
}

/** True if the remaining rounds cannot all run before the event's endsAt. */
export function doRoundsExceedEndTime(
  event: ScheduledEvent & { roundMinutes: number },
  round: Round,
  now: number,
): boolean {
  const currentRoundMs = round.roundNumber > 0 ? getRemainingMs(round, now) : 0;
  const laterRoundsMs = (round.roundCount - round.roundNumber) * event.roundMinutes * MINUTE_MS;
  return now + currentRoundMs + laterRoundsMs > Date.parse(event.endsAt);
}
