import { DAY_MS } from '@/server/src/shared/durations';
import { parseAmount } from '@/utils/profile-form/number-input';
import { formatNumber } from '@/utils/text/format-number';
import { shiftDateTime } from '@/utils/time/zoned-time';

const DEFAULT_WINDOW_MS = 30 * DAY_MS;

/** Both ends are the rent, which scores full points with every budget that includes it. */
export function getDefaultBudget(rentText: string, currency: string) {
  const rent = parseAmount(rentText, currency).value;
  const text = rent === undefined ? '' : formatNumber(rent);
  return { budgetMin: text, budgetMax: text };
}

export function getDefaultWindow(roomAvailable: string | null) {
  const moveInTo =
    roomAvailable && shiftDateTime(`${roomAvailable}T00:00`, DEFAULT_WINDOW_MS).slice(0, 10);
  return { moveInFrom: roomAvailable, moveInTo };
}
