import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatBudget, formatRent } from '@/utils/profiles/format-profile';
import { formatCalendarDay, formatCalendarMonth } from '@/utils/time/calendar-date';

const DATE_FORMATTERS = { day: formatCalendarDay, month: formatCalendarMonth };

/**
 * "$1,350 · from Feb 1" for a holder, and "$1,100–1,400 · from Feb 1" for a seeker. It omits a
 * hidden part, and returns undefined when both are hidden.
 */
export function formatHousingTerms(
  profile: VisibleProfileFields,
  datePrecision: keyof typeof DATE_FORMATTERS = 'day',
): string | undefined {
  const isHolder = profile.role === 'holder';
  const amount = isHolder ? formatRent(profile) : formatBudget(profile);
  const startDate = isHolder ? profile.roomAvailable : profile.moveInFrom;
  if (!startDate) return amount;
  const date = DATE_FORMATTERS[datePrecision](startDate);
  return amount ? `${amount} · from ${date}` : `From ${date}`;
}
