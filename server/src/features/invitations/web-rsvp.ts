import { guests } from '../../database/schema/live-events';
import { ApiError } from '../../lib/api-error';
import type { ProfileFields } from '../../shared/profile-fields';
import type { AppContext } from '../app-context';
import { type CodeRequest, runWithCode } from '../auth/email-verification';
import { resolveVerifiedUser } from '../auth/sign-in';
import { type OwnRsvpPage, readRsvpToken, type RsvpKey } from '../events/event-links';
import {
  type EventRecord,
  findEvent,
  isEventActive,
  listJoinedEvents,
} from '../events/event-records';
import { findAttendeeRecord } from '../live-events/attendee-records';
import { hasProfile } from '../profiles/profile-records';
import { createRsvp } from '../rsvps/rsvp-changes';
import { findRsvp } from '../rsvps/rsvp-records';
import type { OwnRsvp } from './rsvp-stage';

type GuestFields = Pick<ProfileFields, 'firstName' | 'role'>;

export function saveGuest({ database }: AppContext, userId: string, fields: GuestFields): void {
  database
    .insert(guests)
    .values({ userId, ...fields })
    .onConflictDoUpdate({ target: guests.userId, set: fields })
    .run();
}

export function createWebRsvp(
  context: AppContext,
  event: EventRecord,
  { firstName, role, ...codeRequest }: CodeRequest & GuestFields,
): RsvpKey {
  return runWithCode(context, codeRequest, () => {
    const user = resolveVerifiedUser(context, codeRequest.email);
    if (user instanceof ApiError) return user;

    if (!hasProfile(context, user.id)) saveGuest(context, user.id, { firstName, role });
    createRsvp(context, event, user.id);
    return { eventId: event.id, userId: user.id };
  });
}

/** Returns undefined for an invalid token, and once its user is deleted or banned. */
export function findOwnRsvp(
  context: AppContext,
  page: OwnRsvpPage,
  token?: string,
): OwnRsvp | undefined {
  const rsvpKey = readRsvpToken(context, page, token);
  if (!rsvpKey) return undefined;
  const event = findEvent(context, rsvpKey.eventId);
  const rsvp = findRsvp(context, rsvpKey.eventId, rsvpKey.userId);
  const attendee = findAttendeeRecord(context, rsvpKey.userId);
  return event && rsvp && attendee && { event, rsvp, firstName: attendee.firstName };
}

/** What onboarding needs of a user whose only data comes from web RSVPs. */
export function findWebGuest(context: AppContext, userId: string) {
  const guest = hasProfile(context, userId) ? undefined : findAttendeeRecord(context, userId);
  if (!guest) return undefined;

  const [nextEvent] = listJoinedEvents(context, userId)
    .filter((event) => isEventActive(context, event))
    .sort((first, second) => first.startsAt - second.startsAt);
  return {
    firstName: guest.firstName,
    role: guest.role,
    nextRsvp: nextEvent && {
      eventTitle: nextEvent.title,
      isWaitlisted: findRsvp(context, nextEvent.id, userId)?.state === 'waitlisted',
    },
  };
}
