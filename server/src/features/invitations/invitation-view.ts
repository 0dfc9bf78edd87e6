import { eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { events } from '../../database/schema/events';
import { calculateSha256 } from '../../lib/hashing';
import { getCoverIndex } from '../../shared/event-cover';
import { getEventStatus } from '../../shared/event-status';
import { getStateAfterRsvp } from '../../shared/rsvp-transitions';
import type { AppContext } from '../app-context';
import { getInvitationUrl } from '../events/event-links';
import { createEventNotFoundError, type EventRecord } from '../events/event-records';
import { createEventSummary } from '../events/event-summary';
import { findFirstName } from '../profiles/first-name';
import { getOccupancy } from '../rsvps/rsvp-records';

const DETAILS_HASH_LENGTH = 8;

const selectEventByCode = definePreparedQuery((database) =>
  database
    .select()
    .from(events)
    .where(eq(events.publicCode, sql.placeholder('publicCode'))),
);

/** Accepts a code in upper case, or with the punctuation that followed it in a message. */
export function getEventByPublicCode({ database }: AppContext, typedCode = ''): EventRecord {
  const publicCode = typedCode.toLowerCase().replace(/[^a-z\d]/g, '');
  const event = selectEventByCode(database).get({ publicCode });
  if (!event || event.publishedAt === null) throw createEventNotFoundError();
  return event;
}

/** Everything that a holder of the link may see. It has no attendee, address or coordinates. */
export function createInvitation(context: AppContext, event: EventRecord) {
  const now = context.clock.now();
  const occupancy = getOccupancy(context, event);
  return {
    eventId: event.id,
    publicCode: event.publicCode,
    url: getInvitationUrl(context, event),
    coverIndex: getCoverIndex(event.id),
    title: event.title,
    description: event.description,
    hostFirstName: event.isHostNamePublic ? findFirstName(context, event.hostId) : undefined,
    venueName: event.venueName,
    neighborhoodLabel: createEventSummary(context, event).neighborhoodLabel,
    endsAt: event.endsAt,
    timeZone: event.timeZone,
    roundCount: event.roundCount,
    roundMinutes: event.roundMinutes,
    status: getEventStatus(event, now),
    isFull: getStateAfterRsvp('cancelled', occupancy, now) === 'waitlisted',
    // A leading spread would allocate new hidden classes on every call; see docs/performance.md.
    ...occupancy,
  };
}

export type Invitation = ReturnType<typeof createInvitation>;

export function getInvitation(context: AppContext, typedCode?: string): Invitation {
  return createInvitation(context, getEventByPublicCode(context, typedCode));
}

export function acceptsRsvps({ status }: Invitation): boolean {
  return status === 'published' || status === 'live';
}

/** Identifies the time and venue that a visitor saw. */
export function calculateDetailsHash(invitation: Invitation): string {
  const { startsAt, endsAt, venueName, neighborhoodLabel } = invitation;
  const details = JSON.stringify([startsAt, endsAt, venueName, neighborhoodLabel]);
  return calculateSha256(details).slice(0, DETAILS_HASH_LENGTH);
}
