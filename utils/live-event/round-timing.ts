import { MINUTE_MS, SECOND_MS } from '@/server/src/shared/durations';
import { isCheckInOpen } from '@/server/src/shared/event-status';
import type { Event, Round } from '@/types/api.generated';
import { getSchedule } from '@/utils/events/event-state';

export const WARNING_THRESHOLD_MS = 30 * SECOND_MS;
const ROUND_START_DEBOUNCE_MS = 2 * SECOND_MS;

// In this file, now and receivedAt are read from the phone's clock. Only their difference is used,
// so an offset between that clock and the server's cancels out.

export type RoundTiming = Round & { receivedAt: number };

type ScheduledEvent = Pick<Event, 'status' | 'startsAt' | 'endsAt'>;
export type RoundPhase = 'notStarted' | 'running' | 'paused' | 'expired' | 'finished';
/** 'correctable' lasts from endsAt until attendance becomes read-only. */
export type CheckInPhase = 'draft' | 'cancelled' | 'notOpen' | 'open' | 'correctable' | 'closed';

function getElapsedMs({ receivedAt }: RoundTiming, now: number): number {
  return Math.max(now - receivedAt, 0);
}

export function getServerTime(round: RoundTiming, now: number): number {
  return Date.parse(round.serverTime) + getElapsedMs(round, now);
}

export function getRemainingMs(round: RoundTiming, now: number): number {
  if (round.isPaused || round.roundNumber === 0) return round.remainingMs;
  return Math.max(round.remainingMs - getElapsedMs(round, now), 0);
}

export function getCheckInPhase(event: ScheduledEvent, serverTime: number): CheckInPhase {
  if (event.status === 'draft' || event.status === 'cancelled') return event.status;
  const schedule = getSchedule(event);
  const isOpen = isCheckInOpen(schedule, serverTime);
  if (event.status === 'ended' || serverTime >= schedule.endsAt)
    return isOpen ? 'correctable' : 'closed';
  return isOpen || event.status === 'live' ? 'open' : 'notOpen';
}

export function hasEventEnded(checkInPhase: CheckInPhase): boolean {
  return checkInPhase === 'correctable' || checkInPhase === 'closed';
}

export function canEditAttendance(checkInPhase: CheckInPhase): boolean {
  return checkInPhase === 'open' || checkInPhase === 'correctable';
}

/** The server sends no message when the last round or the event ends, so both are derived here. */
export function getRoundPhase(event: ScheduledEvent, round: RoundTiming, now: number): RoundPhase {
  if (round.isFinished || getServerTime(round, now) >= Date.parse(event.endsAt)) return 'finished';
  if (round.roundNumber === 0) return 'notStarted';
  if (round.isPaused) return 'paused';
  if (getRemainingMs(round, now) > 0) return 'running';
  return round.roundNumber < round.roundCount ? 'expired' : 'finished';
}

export function isRoundEnding(round: RoundTiming, now: number): boolean {
  const remainingMs = getRemainingMs(round, now);
  return !round.isFinished && remainingMs > 0 && remainingMs <= WARNING_THRESHOLD_MS;
}

/** True while the second tap of a double tap can still follow the one that started the round. */
export function isWithinRoundStartDebounce(round: RoundTiming, now: number): boolean {
  const runTimeMs = round.durationMs - getRemainingMs(round, now);
  return round.roundNumber > 0 && !round.isPaused && runTimeMs < ROUND_START_DEBOUNCE_MS;
}

/** True if the remaining rounds cannot all run before the event's endsAt. */
export function doRoundsExceedEndTime(
  event: ScheduledEvent & { roundMinutes: number },
  round: RoundTiming,
  now: number,
): boolean {
  const currentRoundMs = round.roundNumber > 0 ? getRemainingMs(round, now) : 0;
  const laterRoundsMs = (round.roundCount - round.roundNumber) * event.roundMinutes * MINUTE_MS;
  return getServerTime(round, now) + currentRoundMs + laterRoundsMs > Date.parse(event.endsAt);
}
