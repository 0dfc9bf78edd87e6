import { randomInt } from 'node:crypto';

import { defineLinkToken, type TokenContext } from '../../lib/link-tokens';
import { DAY_MS } from '../../shared/durations';
import { MAX_EVENT_LEAD_YEARS } from '../../shared/event-limits';
import { INVITATION_PATH_PREFIX } from '../../shared/invitation-paths';
import type { AppContext } from '../app-context';
import type { MailContent } from '../mail/mail-content';
import type { EventRecord } from './event-records';

// The alphabet omits 0, o, 1, i and l, which a reader of a poster confuses. A code has 49 bits.
const PUBLIC_CODE_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const PUBLIC_CODE_LENGTH = 10;
// A token must outlast a postponement, so its lifetime does not depend on endsAt.
const RSVP_TOKEN_LIFETIME_MS = (MAX_EVENT_LEAD_YEARS + 1) * 365 * DAY_MS;

export const OWN_RSVP_PATHS = {
  status: '/my-rsvp',
  cancellation: '/my-rsvp/cancel',
  calendarFile: '/my-rsvp/invite.ics',
};
export const OPEN_APP_PATH = '/open';

export type RsvpKey = { eventId: string; userId: string };

export type OwnRsvpPage = keyof typeof OWN_RSVP_PATHS;

const rsvpManagementToken = defineLinkToken<RsvpKey>('rsvp');
// The status and cancellation pages link to each other, so they have one purpose.
const RSVP_TOKENS = {
  status: rsvpManagementToken,
  cancellation: rsvpManagementToken,
  calendarFile: defineLinkToken<RsvpKey>('rsvpCalendar'),
};

export function createPublicCode(): string {
  return Array.from({ length: PUBLIC_CODE_LENGTH }, () =>
    PUBLIC_CODE_ALPHABET.charAt(randomInt(PUBLIC_CODE_ALPHABET.length)),
  ).join('');
}

export function getInvitationPath({ publicCode }: Pick<EventRecord, 'publicCode'>): string {
  return INVITATION_PATH_PREFIX + publicCode;
}

export function getInvitationUrl({ publicUrl }: AppContext, event: EventRecord): string {
  return publicUrl + getInvitationPath(event);
}

export function readRsvpToken(
  context: TokenContext,
  page: OwnRsvpPage,
  token?: string,
): RsvpKey | undefined {
  return RSVP_TOKENS[page].readToken(context, token);
}

export function createOwnRsvpPath(
  context: TokenContext,
  page: OwnRsvpPage,
  { eventId, userId }: RsvpKey,
): string {
  const token = RSVP_TOKENS[page].createToken(context, { eventId, userId }, RSVP_TOKEN_LIFETIME_MS);
  return `${OWN_RSVP_PATHS[page]}?token=${token}`;
}

export function createOwnRsvpUrl(context: AppContext, page: OwnRsvpPage, rsvpKey: RsvpKey): string {
  return context.publicUrl + createOwnRsvpPath(context, page, rsvpKey);
}

/** The footerLink of a mail to a confirmed or waitlisted user. */
export function createCancellationLink(
  context: AppContext,
  rsvpKey: RsvpKey,
): MailContent['footerLink'] {
  return {
    label: 'Can’t make it?',
    detail: 'Cancel to make room for someone else.',
    url: createOwnRsvpUrl(context, 'cancellation', rsvpKey),
  };
}

/** Mail apps drop links with the app's scheme, so this page has that link and the store links. */
export function createOpenAppUrl({ publicUrl }: AppContext, appPath: string): string {
  return `${publicUrl}${OPEN_APP_PATH}?${new URLSearchParams({ path: appPath }).toString()}`;
}
