import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatBudget, formatRent } from '@/utils/profiles/format-profile';
import { formatCalendarDay, formatCalendarMonth } from '@/utils/time/calendar-date';

const DATE_FORMATTERS = { day: formatCalendarDay, month: formatCalendarMonth };

type DatePrecision = keyof typeof DATE_FORMATTERS;

/** When a holder's room is free, or a seeker's window starts. Undefined when that is hidden. */
export function formatStartDate(
  profile: VisibleProfileFields,
  precision: DatePrecision,
): string | undefined {
  const startDate = profile.role === 'holder' ? profile.roomAvailable : profile.moveInFrom;
  return startDate ? DATE_FORMATTERS[precision](startDate) : undefined;
}

export function formatRentWithBills(profile: VisibleProfileFields): string | undefined {
  const rent = formatRent(profile);
  return rent && profile.roomBills ? `${rent} + bills` : rent;
}

/**
 * "$1,350 · from Feb 1" for a holder, and "$1,100–1,400 · from Feb 1" for a seeker. It omits a
 * hidden part, and returns undefined when both are hidden.
 */
export function formatHousingTerms(
  profile: VisibleProfileFields,
  datePrecision: DatePrecision = 'day',
): string | undefined {
  const amount = profile.role === 'holder' ? formatRent(profile) : formatBudget(profile);
  const date = formatStartDate(profile, datePrecision);
  if (!date) return amount;
  return amount ? `${amount} · from ${date}` : `From ${date}`;
}
