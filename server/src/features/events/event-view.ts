import { formatTimestamp } from '../../lib/clock';
import { calculateDistanceKm, getDistanceBand } from '../../shared/distance';
import { getEventStatus } from '../../shared/event-status';
import { isStrongMatch } from '../../shared/strong-match';
import type { AppContext } from '../app-context';
import { findProfileRecord } from '../profiles/profile-records';
import { createProfileSummary, getVisibleFields } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { findRsvpView, getOccupancy, listAdmittedRsvps } from '../rsvps/rsvp-records';
import { type EventRecord, getVisibleEvent } from './event-records';
import { createEventSummary } from './event-summary';

// A smaller count could identify an attendee.
const MIN_VISIBLE_STRONG_MATCH_COUNT = 3;

/** Blocks do not apply: a count that changed with a block would reveal who is attending. */
function summarizeAttendees(context: AppContext, viewer: Viewer, eventId: string) {
  const records = listAdmittedRsvps(context, eventId)
    .filter(({ userId }) => userId !== viewer.userId)
    .flatMap(({ userId }) => findProfileRecord(context, userId) ?? []);
  const strongMatchCount = records.filter((record) =>
    isStrongMatch(viewer.fields, getVisibleFields(viewer, record)),
  ).length;

  return {
    strongMatchCount: strongMatchCount >= MIN_VISIBLE_STRONG_MATCH_COUNT ? strongMatchCount : null,
    mutualAttendees: records
      .filter((record) => viewer.mutualIds.has(record.userId))
      .map((record) => createProfileSummary(viewer, record)),
  };
}

export function createEventView(context: AppContext, viewer: Viewer, event: EventRecord) {
  const { confirmedCount, waitlistCount } = getOccupancy(context, event);
  return {
    ...event,
    ...createEventSummary(context, event),
    ...summarizeAttendees(context, viewer, event.id),
    endsAt: formatTimestamp(event.endsAt),
    createdAt: formatTimestamp(event.createdAt),
    status: getEventStatus(event, context.clock.now()),
    distanceBand: getDistanceBand(calculateDistanceKm(viewer.searchArea, event)),
    confirmedCount,
    waitlistCount,
    rsvp: findRsvpView(context, event, viewer.userId) ?? null,
  };
}

export type EventView = ReturnType<typeof createEventView>;

export function getEventView(context: AppContext, viewer: Viewer, eventId: string): EventView {
  return createEventView(context, viewer, getVisibleEvent(context, viewer.userId, eventId));
}
