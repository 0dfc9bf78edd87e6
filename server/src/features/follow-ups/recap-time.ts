import { HOUR_MS, MINUTE_MS } from '../../shared/durations';

const RECAP_LOCAL_TIME = '09:00';
const MIN_RECAP_DELAY_MS = 3 * HOUR_MS;
// Every UTC offset is a multiple of this.
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Returns the first RECAP_LOCAL_TIME in timeZone that is MIN_RECAP_DELAY_MS or more after endsAt. */
export function getRecapTime({ endsAt, timeZone }: { endsAt: number; timeZone: string }): number {
  const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  let time = Math.ceil((endsAt + MIN_RECAP_DELAY_MS) / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  while (timeFormat.format(time) !== RECAP_LOCAL_TIME) time += OFFSET_STEP_MS;
  return time;
}
