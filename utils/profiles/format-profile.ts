import type { DistanceBand } from '@/server/src/shared/distance';
import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatMoney, formatMoneyRange } from '@/utils/text/format-number';
import { formatCalendarDay, formatCalendarRange } from '@/utils/time/calendar-date';

// Each profile formatter returns undefined when its fields are hidden.

export function formatBudget({
  budgetMin,
  budgetMax,
  currency,
}: VisibleProfileFields): string | undefined {
  if (budgetMin === undefined || budgetMax === undefined || !currency) return undefined;
  return formatMoneyRange(budgetMin, budgetMax, currency);
}

export function formatRent({ roomRent, currency }: VisibleProfileFields): string | undefined {
  return typeof roomRent === 'number' && currency ? formatMoney(roomRent, currency) : undefined;
}

export function formatRoomDate({ roomAvailable }: VisibleProfileFields): string | undefined {
  return roomAvailable ? formatCalendarDay(roomAvailable) : undefined;
}

export function formatMoveInWindow({
  moveInFrom,
  moveInTo,
}: VisibleProfileFields): string | undefined {
  return moveInFrom && moveInTo && formatCalendarRange(moveInFrom, moveInTo);
}

export function formatDistanceBand(distanceBand: DistanceBand): string {
  return `${distanceBand} km`;
}
