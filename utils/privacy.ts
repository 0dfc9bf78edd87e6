import type { FieldVisibility } from '@/server/src/shared/redaction';
import { formatCount } from '@/utils/format-number';

type PrivacySettings = { showOnMap: boolean; isPaused: boolean; fieldVisibility: FieldVisibility };

/** "On the map · 3 fields limited" */
export function summarizePrivacy({
  showOnMap,
  isPaused,
  fieldVisibility,
}: PrivacySettings): string {
  const mapStatus = showOnMap ? 'On the map' : 'Off the map';
  const limitedCount = Object.values(fieldVisibility).filter(
    (level) => level !== 'everyone',
  ).length;
  const fieldStatus =
    limitedCount === 0 ? 'All fields visible' : `${formatCount(limitedCount, 'field')} limited`;
  return `${isPaused ? 'Paused' : mapStatus} · ${fieldStatus}`;
}
