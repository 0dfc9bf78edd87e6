import { MINUTE_MS } from './durations';

/** Times are milliseconds since the Unix epoch, by the server's clock. */
export type RoundTimer = {
  roundNumber: number;
  durationMs: number;
  endsAt: number;
  pausedAt: number | null;
  /** True when the host ended the rounds with this one. */
  isFinished: boolean;
};

export type RoundPhase = 'notStarted' | 'running' | 'paused' | 'expired' | 'finished';

export function startTimer(roundNumber: number, roundMinutes: number, now: number): RoundTimer {
  const durationMs = roundMinutes * MINUTE_MS;
  return { roundNumber, durationMs, endsAt: now + durationMs, pausedAt: null, isFinished: false };
}

export function getTimerRemainingMs(timer: RoundTimer, now: number): number {
  return Math.min(Math.max(timer.endsAt - (timer.pausedAt ?? now), 0), timer.durationMs);
}

/** A timer that is already paused or has expired is returned unchanged. */
export function pauseTimer(timer: RoundTimer, now: number): RoundTimer {
  return timer.pausedAt === null && now < timer.endsAt ? { ...timer, pausedAt: now } : timer;
}

export function resumeTimer(timer: RoundTimer, now: number): RoundTimer {
  if (timer.pausedAt === null) return timer;
  return { ...timer, pausedAt: null, endsAt: now + getTimerRemainingMs(timer, now) };
}

export function finishTimer(timer: RoundTimer, now: number): RoundTimer {
  return { ...timer, isFinished: true, pausedAt: null, endsAt: Math.min(timer.endsAt, now) };
}

/** timer is undefined before the first round. */
export function getRoundPhase(
  event: { endsAt: number; roundCount: number; isCancelled: boolean },
  timer: RoundTimer | undefined,
  now: number,
): RoundPhase {
  if (event.isCancelled || now >= event.endsAt || timer?.isFinished) return 'finished';
  if (!timer) return 'notStarted';
  if (timer.pausedAt !== null) return 'paused';
  if (now < timer.endsAt) return 'running';
  return timer.roundNumber < event.roundCount ? 'expired' : 'finished';
}
