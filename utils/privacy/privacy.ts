import type { Privacy, PrivacyInput } from '@/types/api.generated';
import { formatCount } from '@/utils/text/format-number';

export function applyPrivacyChanges<Settings extends PrivacyInput>(
  settings: Settings,
  changes: PrivacyInput,
): Settings {
  const fieldVisibility = { ...settings.fieldVisibility, ...changes.fieldVisibility };
  return { ...settings, ...changes, fieldVisibility };
}

/** "On the map · 3 fields limited" */
export function summarizePrivacy({ showOnMap, isPaused, fieldVisibility }: Privacy): string {
  const mapStatus = showOnMap && !isPaused ? 'On the map' : 'Off the map';
  const limitedCount = Object.values(fieldVisibility).filter(
    (level) => level !== 'everyone',
  ).length;
  const fieldStatus =
    limitedCount === 0 ? 'All fields visible' : `${formatCount(limitedCount, 'field')} limited`;
  return `${mapStatus} · ${fieldStatus}`;
}
