import { formatTimestamp } from '../../lib/clock';
import { calculateDistanceKm, getDistanceBand } from '../../shared/distance';
import { getEventStatus, isCheckInOpen } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { getInvitationUrl } from '../events/event-links';
import { type EventRecord, getVisibleEvent, isEventActive } from '../events/event-records';
import { createEventSummary } from '../events/event-summary';
import { listHostMessages } from '../events/host-message-records';
import { areRoundsFinished } from '../live-events/round-records';
import { findFirstName } from '../profiles/first-name';
import type { Viewer } from '../profiles/viewer';
import { findRsvpView, getAdmissions } from '../rsvps/rsvp-records';
import { summarizeAttendees } from './attendee-summary';

export function createEventView(context: AppContext, viewer: Viewer, event: EventRecord) {
  const { admittedIds, waitlistCount } = getAdmissions(context, event.id);
  const isHostOrAdmitted = event.hostId === viewer.userId || admittedIds.includes(viewer.userId);
  const status = getEventStatus(event, context.clock.now());
  const canRunRounds = isEventActive(context, event) && isCheckInOpen(event, context.clock.now());
  return {
    confirmedCount: admittedIds.length,
    waitlistCount,
    ...event,
    ...createEventSummary(context, event),
    ...summarizeAttendees(context, viewer, admittedIds),
    publicUrl: getInvitationUrl(context, event),
    hostFirstName: viewer.blockedIds.has(event.hostId)
      ? null
      : (findFirstName(context, event.hostId) ?? null),
    endsAt: formatTimestamp(event.endsAt),
    createdAt: formatTimestamp(event.createdAt),
    status,
    areRoundsFinished: canRunRounds ? areRoundsFinished(context, event) : undefined,
    distanceBand: getDistanceBand(calculateDistanceKm(viewer.searchArea, event)),
    rsvp: findRsvpView(context, event, viewer.userId) ?? null,
    hostMessages: isHostOrAdmitted ? listHostMessages(context, event.id, viewer.userId) : undefined,
  };
}

export type EventView = ReturnType<typeof createEventView>;

export function getEventView(context: AppContext, viewer: Viewer, eventId: string): EventView {
  return createEventView(context, viewer, getVisibleEvent(context, viewer.userId, eventId));
}
