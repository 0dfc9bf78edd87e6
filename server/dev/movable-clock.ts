import type { Clock } from '../src/lib/clock';

/** Runs at the rate of the system clock, from an adjustable offset. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(epochMs: number): void {
    this.offsetMs = epochMs - Date.now();
  }
}
