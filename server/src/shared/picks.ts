import { DAY_MS } from './durations';

export const PICK_WINDOW_DAYS = 7;
export const PICK_WINDOW_MS = PICK_WINDOW_DAYS * DAY_MS;

export function arePicksOpen(event: { endsAt: number }, now: number): boolean {
  return now < event.endsAt + PICK_WINDOW_MS;
}
