import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { events, rsvps } from '../../database/schema/events';
import { ApiError } from '../../lib/api-error';
import { getEventStatus } from '../../shared/event-status';
import type { AppContext } from '../app-context';

export type EventRecord = typeof events.$inferSelect;

const selectEvent = definePreparedQuery((database) =>
  database
    .select()
    .from(events)
    .where(eq(events.id, sql.placeholder('eventId'))),
);

const selectHostedEvents = definePreparedQuery((database) =>
  database
    .select()
    .from(events)
    .where(eq(events.hostId, sql.placeholder('hostId'))),
);

const selectJoinedEvents = definePreparedQuery((database) =>
  database
    .select(getTableColumns(events))
    .from(rsvps)
    .innerJoin(events, eq(events.id, rsvps.eventId))
    .where(and(eq(rsvps.userId, sql.placeholder('userId')), ne(rsvps.state, 'cancelled'))),
);

export function findEvent({ database }: AppContext, eventId: string): EventRecord | undefined {
  return selectEvent(database).get({ eventId });
}

export function createEventNotFoundError(): ApiError {
  return new ApiError(404, 'EVENT_NOT_FOUND', 'This event isn’t available.');
}

/** An event that was never published is visible to its host only. */
export function getVisibleEvent(
  context: AppContext,
  viewerId: string,
  eventId: string,
): EventRecord {
  const event = findEvent(context, eventId);
  if (!event || (event.publishedAt === null && event.hostId !== viewerId)) {
    throw createEventNotFoundError();
  }
  return event;
}

export function getHostedEvent(context: AppContext, hostId: string, eventId: string): EventRecord {
  const event = getVisibleEvent(context, hostId, eventId);
  if (event.hostId !== hostId) {
    throw new ApiError(403, 'NOT_EVENT_HOST', 'Only this event’s host can do that.');
  }
  return event;
}

/** False for the event's creator once the host role is revoked. */
export function isEventHost(
  event: EventRecord,
  user: { userId: string; isHost: boolean },
): boolean {
  return user.isHost && event.hostId === user.userId;
}

export function listHostedEvents({ database }: AppContext, hostId: string): EventRecord[] {
  return selectHostedEvents(database).all({ hostId });
}

export function listJoinedEvents({ database }: AppContext, userId: string): EventRecord[] {
  return selectJoinedEvents(database).all({ userId });
}

/** True while the status is 'published' or 'live'. */
export function isEventActive({ clock }: AppContext, event: EventRecord): boolean {
  const status = getEventStatus(event, clock.now());
  return status === 'published' || status === 'live';
}

export function assertNotCancelled(event: EventRecord): void {
  if (event.publicationState === 'cancelled') {
    throw new ApiError(409, 'EVENT_CANCELLED', 'This event was cancelled.');
  }
}

export function assertPublished(event: EventRecord): void {
  assertNotCancelled(event);
  if (event.publicationState === 'draft') {
    throw new ApiError(409, 'EVENT_NOT_PUBLISHED', 'Publish this event first.');
  }
}

export function assertNotEnded({ clock }: AppContext, event: EventRecord): void {
  if (getEventStatus(event, clock.now()) === 'ended') {
    throw new ApiError(409, 'EVENT_ENDED', 'This event has ended.');
  }
}
