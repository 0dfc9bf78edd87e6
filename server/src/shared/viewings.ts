import { DAY_MS, MINUTE_MS } from './durations';
import type { FieldErrors } from './field-errors';
import type { ProfileRole } from './profile-fields';

/** The states that a user sets. Each one adds a message to the conversation. */
export const VIEWING_ACTIONS = ['suggested', 'accepted', 'declined', 'cancelled'] as const;
export const VIEWING_STATES = [...VIEWING_ACTIONS, 'replaced'] as const;

export type ViewingAction = (typeof VIEWING_ACTIONS)[number];

/** The length of a viewing's calendar entry. */
export const VIEWING_DURATION_MS = 30 * MINUTE_MS;
const MAX_VIEWING_LEAD_MS = 365 * DAY_MS;

// The host excludes "@", since https://zoom.us@example.com opens example.com.
const HTTPS_URL = /^https:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d{1,5})?([/?#]\S*)?$/i;

type ViewingFields = { startsAt: number; address?: string | null; videoUrl?: string | null };

export function areBothSeekers(
  first: { role: ProfileRole },
  second: { role: ProfileRole },
): boolean {
  return first.role === 'seeker' && second.role === 'seeker';
}

export function getViewingNoun({ isMeetUp }: { isMeetUp: boolean }): string {
  return isMeetUp ? 'meet-up' : 'viewing';
}

export function validateViewing(
  { startsAt, address, videoUrl }: ViewingFields,
  now: number,
): FieldErrors {
  const fieldErrors: FieldErrors = {};
  if (startsAt <= now) fieldErrors.startsAt = 'Choose a time in the future.';
  if (startsAt > now + MAX_VIEWING_LEAD_MS) fieldErrors.startsAt = 'Choose a time within a year.';
  if (Boolean(address) === Boolean(videoUrl)) {
    fieldErrors.address = 'Add either an address or a video link.';
  }
  if (videoUrl && !HTTPS_URL.test(videoUrl)) {
    fieldErrors.videoUrl = 'Use a full link that starts with https://.';
  }
  return fieldErrors;
}
